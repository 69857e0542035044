import {amount as amountSchema} from '@dallal/rules/fields';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {z} from 'zod';
import useFormat from '../../../hooks/useFormat';
import {selectControls} from '../../../store/room/selectors';
import AmountField from '../../Kit/AmountField';
import Button from '../../Kit/Button';
import OfflineBanner from '../../Kit/OfflineBanner';
import Sheet from '../../Kit/Sheet';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';
import Countdown from '../Countdown';
import LivePrice from '../LivePrice';
import useRoom from '../useRoom';
import Position from './Position';
import useBid from './useBid';

const Minimum = ({currency}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const minimum = useRoom(room => room.lot?.minimum);
  return (
    <Text variant="label" tone="muted" maxScale={1.2}>
      {t('room.bid.minimum', {amount: format.money(minimum, currency)})}
    </Text>
  );
};

const TypedBidSheet = ({show, itemId, onClose}) => {
  const {t} = useTranslation();
  const {currency} = show;
  const bid = useBid(show);
  const canType = useSelector(state => selectControls(state, show)?.canType);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(z.object({amount: amountSchema(currency)})),
    defaultValues: {amount: ''},
  });

  const send = handleSubmit(async ({amount}) => {
    if (await bid({itemId, amount, typed: true})) {
      onClose();
    }
  });

  return (
    <Sheet
      visible
      title={t('room.bid.customTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('room.bid.place')}
          loading={formState.isSubmitting}
          disabled={!canType}
          onPress={send}
        />
      }>
      <OfflineBanner />
      <Stack row>
        <Stack grow gap={0}>
          <LivePrice currency={currency} />
          <Minimum currency={currency} />
        </Stack>
        <Countdown />
      </Stack>
      <AmountField
        autoFocus
        control={control}
        name="amount"
        currency={currency}
        label={t('room.bid.field')}
        onSubmitEditing={send}
      />
      <Position show={show} />
    </Sheet>
  );
};

export default TypedBidSheet;
