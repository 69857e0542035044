import {useTranslation} from 'react-i18next';
import useFormat from '../../../hooks/useFormat';
import Badge from '../../Kit/Badge';
import {nextItem, openItem} from '../lots';
import useRoom from '../useRoom';
import LatestBids from './LatestBids';

/** What only the host sees over the stage: the reserve still to be reached, and the latest bids. */
const Prompter = ({show, onChoose}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const reached = useRoom(
    ({lot}) => lot?.status === 'open' && lot.reserve === 'met',
  );
  const open = openItem(show);
  const reserve = (open ?? nextItem(show))?.reservePrice;
  return (
    <>
      {reserve && !reached && (
        <Badge
          glass
          icon="lock-closed"
          label={t('selling.items.reserve', {
            amount: format.money(reserve, show.currency),
          })}
        />
      )}
      {open && <LatestBids onChoose={onChoose} />}
    </>
  );
};

export default Prompter;
