import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BandEnd} from '../../../assets/css/Room/LiveRoom.styles';
import useConfirm from '../../../hooks/useConfirm';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import Button from '../../Kit/Button';
import IconButton from '../../Kit/IconButton';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';
import Audience from '../Audience';
import {openItem, waitingItems} from '../lots';
import useRequest from '../useRequest';

const HostBand = ({show}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const ask = useRequest();
  const leave = useLeaveGuard(true, 'room.host.leave');

  const end = async () => {
    const waiting = waitingItems(show).length;
    const agreed = await confirm({
      destructive: true,
      title: t('room.end.title'),
      message: [
        openItem(show) && t('room.end.openLot'),
        waiting > 0 && t('room.end.waiting', {count: waiting}),
        t('room.end.final'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('room.end.confirm'),
    });
    if (agreed && (await ask('show:end', {showId: show.id}))) {
      leave(() => navigation.replace('Results', {showId: show.id}));
    }
  };

  return (
    <>
      <IconButton
        icon="arrow-back"
        tone="white"
        label={t('room.leave')}
        onPress={() => navigation.goBack()}
      />
      <Stack grow gap={0}>
        <Text
          role="heading"
          weight="semibold"
          tone="white"
          numberOfLines={1}
          maxScale={1.3}>
          {show.title}
        </Text>
        <Audience />
      </Stack>
      <BandEnd>
        <Button
          small
          variant="secondary"
          tone="danger"
          label={t('room.end.action')}
          onPress={end}
        />
      </BandEnd>
    </>
  );
};

export default HostBand;
