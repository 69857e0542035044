import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import {useCompleteSalesMutation} from '../../store/api/selling';
import Button from '../Kit/Button';
import Sheet from '../Kit/Sheet';
import Text from '../Kit/Text';
import {isUnsettled} from './sales';
import useAttempt from './useAttempt';

/** Asks before sales are completed. A buyer mostly pays for all their lots at once, so it offers that too. */
const CompleteSheet = ({show, buyer, items, onClose}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {attempt, running} = useAttempt();
  const [completeSales] = useCompleteSalesMutation();
  const owed = show.items.filter(
    item => item.winnerId === buyer.id && isUnsettled(item),
  );

  const answer = (name, lots) => ({
    label: t(`selling.complete.${name}`, {total: lots.length}),
    loading: running.includes(name),
    disabled: running.length > 0,
    onPress: () =>
      attempt(name, async () => {
        await completeSales(lots.map(({id}) => id)).unwrap();
        onClose();
      }),
  });

  return (
    <Sheet
      visible
      title={t('selling.complete.title', {count: items.length})}
      onClose={onClose}
      footer={
        <>
          <Button {...answer('confirm', items)} />
          {owed.length > items.length && (
            <Button variant="secondary" {...answer('confirmAll', owed)} />
          )}
          <Button
            variant="outline"
            tone="text"
            label={t('kit.cancel')}
            onPress={onClose}
          />
        </>
      }>
      <Text tone="muted">
        {t('selling.complete.message', {name: format.name(buyer)})}
      </Text>
    </Sheet>
  );
};

export default CompleteSheet;
