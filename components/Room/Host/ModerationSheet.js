import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useConfirm from '../../../hooks/useConfirm';
import useMe from '../../../hooks/useMe';
import useToast from '../../../hooks/useToast';
import {selectFeed, selectOpenId} from '../../../store/room/selectors';
import PersonSheet from '../PersonSheet';
import useRequest from '../useRequest';
import useRoom from '../useRoom';

const ModerationSheet = ({showId, person, message, onClose}) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const ask = useRequest();
  const userId = person?.id;
  const name = person?.displayName;
  const other = useMe().id !== userId;
  const itemId = useSelector(selectOpenId);
  const bidding = useSelector(state =>
    selectFeed(state).some(bid => bid.bidderId === userId),
  );
  const muted = useRoom(room => room.mutedPeople.some(({id}) => id === userId));

  const switchMute = async () => {
    if (await ask(muted ? 'user:unmute' : 'user:mute', {showId, userId})) {
      toast.success(
        t(muted ? 'room.moderate.unmuted' : 'room.moderate.muted', {name}),
      );
    }
  };

  const voidBids = async () => {
    const agreed = await confirm({
      destructive: true,
      title: t('room.moderate.voidTitle', {name}),
      message: t('room.moderate.voidMessage'),
      confirmLabel: t('room.moderate.voidConfirm'),
      cancelLabel: t('room.host.keepBids'),
    });
    if (agreed) {
      ask('bid:void', {itemId, userId});
    }
  };

  return (
    <PersonSheet
      person={person}
      message={message}
      onClose={onClose}
      actions={[
        message && {
          icon: 'trash-outline',
          label: t('room.moderate.remove'),
          onPress: () => ask('chat:remove', {messageId: message.id}),
        },
        other && {
          icon: muted ? 'volume-high-outline' : 'volume-mute-outline',
          label: t(muted ? 'room.moderate.unmute' : 'room.moderate.mute'),
          hint: muted ? undefined : t('room.moderate.muteHint'),
          onPress: switchMute,
        },
        bidding &&
          itemId && {
            destructive: true,
            icon: 'close-circle-outline',
            label: t('room.moderate.void'),
            onPress: voidBids,
          },
      ]}
    />
  );
};

export default ModerationSheet;
