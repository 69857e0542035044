import {useTranslation} from 'react-i18next';
import useFormat from '../../../hooks/useFormat';
import {useSettleSalesMutation} from '../../../store/api/selling';
import Button from '../../Kit/Button';
import Sheet from '../../Kit/Sheet';
import Text from '../../Kit/Text';
import useAttempt from '../useAttempt';
import {isUnsettled} from './sales';

/**
 * Asks before sales are settled, which cannot be undone. `act` is 'complete' or
 * 'fallThrough'. A buyer mostly pays for all their lots or none, so it offers that too.
 */
const SettleSheet = ({act, show, buyer, items, onClose}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {attempt, running} = useAttempt();
  const [settleSales] = useSettleSalesMutation();
  const owed = show.items.filter(
    item => item.winnerId === buyer.id && isUnsettled(item),
  );

  const answer = (name, lots) => ({
    label: t(`selling.${act}.${name}`, {total: lots.length}),
    tone: act === 'fallThrough' ? 'danger' : 'brand',
    loading: running.includes(name),
    disabled: running.length > 0,
    onPress: () =>
      attempt(name, async () => {
        await settleSales({act, itemIds: lots.map(({id}) => id)}).unwrap();
        onClose();
      }),
  });

  return (
    <Sheet
      visible
      title={t(`selling.${act}.title`, {count: items.length})}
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
        {t(`selling.${act}.message`, {name: format.name(buyer)})}
      </Text>
    </Sheet>
  );
};

export default SettleSheet;
