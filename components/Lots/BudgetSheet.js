import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import {useSetBudgetMutation} from '../../store/api/browse';
import {budgetLeft} from '../../utils/budget';
import Figures from '../Kit/Figures';
import Sheet from '../Kit/Sheet';
import CeilingForm from './CeilingForm';

const Spending = ({show}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {budget, spent, currency} = show;
  return (
    Number(spent) > 0 && (
      <Figures
        figures={[
          {label: t('kit.budget.won'), value: format.money(spent, currency)},
          budget && {
            label: t('kit.budget.left'),
            value: format.money(budgetLeft(show), currency),
          },
        ]}
      />
    )
  );
};

const BudgetSheet = ({visible, onClose, show}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [setBudget] = useSetBudgetMutation();
  return (
    <Sheet
      visible={visible}
      scroll={false}
      title={t('kit.budget.title')}
      onClose={onClose}>
      <CeilingForm
        key={show.currency}
        wording={key => t(`kit.budget.${key}`)}
        describeSaved={amount =>
          t('kit.budget.saved', {amount: format.money(amount, show.currency)})
        }
        show={show}
        heldIn={({budget}) => budget}
        save={amount => setBudget({showId: show.id, amount})}
        onDone={onClose}>
        <Spending show={show} />
      </CeilingForm>
    </Sheet>
  );
};

export default BudgetSheet;
