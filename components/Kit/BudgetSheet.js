import {toDecimal, toMinor} from '@dallal/rules/money';
import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import {useSetBudgetMutation} from '../../store/api/browse';
import CeilingForm from './CeilingForm';
import Figures from './Figures';
import Sheet from './Sheet';

const Spending = ({show: {budget, spent, currency}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const won = toMinor(spent, currency);
  const left = budget && Math.max(0, toMinor(budget, currency) - won);
  return (
    won > 0 && (
      <Figures
        figures={[
          {label: t('kit.budget.won'), value: format.money(spent, currency)},
          budget && {
            label: t('kit.budget.left'),
            value: format.money(toDecimal(left, currency), currency),
          },
        ]}
      />
    )
  );
};

const BudgetSheet = ({visible, onClose, show}) => {
  const {t} = useTranslation();
  const [setBudget] = useSetBudgetMutation();
  return (
    <Sheet
      visible={visible}
      scroll={false}
      title={t('kit.budget.title')}
      onClose={onClose}>
      <CeilingForm
        key={show.currency}
        wording={(key, values) => t(`kit.budget.${key}`, values)}
        current={show.budget}
        currency={show.currency}
        save={amount => setBudget({showId: show.id, amount})}
        onDone={onClose}>
        <Spending show={show} />
      </CeilingForm>
    </Sheet>
  );
};

export default BudgetSheet;
