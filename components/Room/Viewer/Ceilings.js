import {useTranslation} from 'react-i18next';
import useFormat from '../../../hooks/useFormat';
import {budgetLeft} from '../../../utils/budget';
import Badge from '../../Kit/Badge';

/** The buyer's own limits, shown only once they have set them. */
const Ceilings = ({show, item}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const money = amount => format.money(amount, show.currency);
  return (
    <>
      {item?.myMaximum && (
        <Badge
          glass
          icon="lock-closed"
          label={t('kit.maximum.badge', {amount: money(item.myMaximum)})}
        />
      )}
      {show.budget && (
        <Badge
          glass
          icon="wallet"
          label={t('room.budget.left', {amount: money(budgetLeft(show))})}
        />
      )}
      {Number(show.spent) > 0 && (
        <Badge
          glass
          icon="trophy"
          label={t('room.budget.won', {amount: money(show.spent)})}
        />
      )}
    </>
  );
};

export default Ceilings;
