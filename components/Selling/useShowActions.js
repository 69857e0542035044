import {showAllows} from '@dallal/rules/shows';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConnection} from '../../context/ConnectionContext';
import useConfirm from '../../hooks/useConfirm';
import useFormat from '../../hooks/useFormat';
import useShareAction from '../../hooks/useShareAction';
import useToast from '../../hooks/useToast';
import {
  useCopyShowMutation,
  useDeleteShowMutation,
  useStartShowMutation,
} from '../../store/api/selling';
import useAttempt from './useAttempt';
import useBroadcastPermission from './useBroadcastPermission';

// Starting earlier than this is more likely a slip of the thumb than a plan.
const EARLY_MS = 2 * 60 * 60 * 1000;

/**
 * What a seller can do with a show now, by name, each fit for a button or an
 * action sheet. `enter` is the way to the room or to a copy: navigate or replace.
 */
const useShowActions = (show, {enter, onSchedule, onRemoved}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const connection = useConnection();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToast();
  const share = useShareAction(show);
  const mayBroadcast = useBroadcastPermission();
  const {attempt, running} = useAttempt();
  const [startShow] = useStartShowMutation();
  const [copyShow] = useCopyShowMutation();
  const [deleteShow] = useDeleteShowMutation();
  const {id: showId, status, scheduledAt} = show;
  const draft = status === 'draft';
  const removal = draft ? 'deleteDraft' : 'cancelShow';

  // Going live alerts every follower, and cannot be taken back.
  const meansToStart = () => {
    const early =
      !draft && Date.parse(scheduledAt) - connection.serverNow() >= EARLY_MS;
    const doubt = (early && 'early') || (show.itemCount === 0 && 'empty');
    return (
      !doubt ||
      confirm({
        title: t(`selling.${doubt}.title`),
        message: t(`selling.${doubt}.message`, {
          when: early && format.when(scheduledAt),
        }),
        confirmLabel: t('selling.actions.start'),
      })
    );
  };

  const start = async () => {
    if ((await meansToStart()) && (await mayBroadcast())) {
      await startShow(showId).unwrap();
      enter('LiveRoom', {showId});
    }
  };

  const copy = async id => {
    await copyShow({showId, id}).unwrap();
    toast.success(t('selling.show.copied'));
    enter('ShowEditor', {showId: id, tab: 'details'});
  };

  const remove = async () => {
    const agreed = await confirm({
      title: t(`selling.${removal}.title`, {title: show.title}),
      message: t(`selling.${removal}.message`),
      confirmLabel: t(`selling.actions.${removal}`),
      cancelLabel: t(`selling.${removal}.keep`),
      destructive: true,
    });
    if (agreed) {
      await deleteShow(showId).unwrap();
      toast.success(t(`selling.${removal}.done`));
      onRemoved?.();
    }
  };

  const action = (name, icon, onPress) => ({
    label: t(`selling.actions.${name}`),
    icon,
    onPress,
  });
  const request = (name, icon, work) => ({
    ...action(name, icon, () => attempt(name, work)),
    loading: running.includes(name),
  });

  return {
    resume:
      status === 'live' &&
      action('resume', 'radio', () => enter('LiveRoom', {showId})),
    edit:
      showAllows(show, 'edit') &&
      action('edit', 'create-outline', () =>
        navigation.navigate('ShowEditor', {showId, tab: 'details'}),
      ),
    start: showAllows(show, 'start') && request('start', 'radio', start),
    schedule:
      showAllows(show, 'schedule') &&
      action(draft ? 'schedule' : 'reschedule', 'calendar-outline', onSchedule),
    results:
      Boolean(show.startedAt) &&
      action('results', 'receipt-outline', () =>
        navigation.navigate('Results', {showId}),
      ),
    share: showAllows(show, 'edit') && share,
    copy: request('copy', 'copy-outline', copy),
    remove: showAllows(show, 'delete') && {
      ...request(removal, 'trash-outline', remove),
      destructive: true,
    },
  };
};

export default useShowActions;
