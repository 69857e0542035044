import {useTranslation} from 'react-i18next';
import {RowMain} from '../../assets/css/Browse.styles';
import {Link} from '../../assets/css/Kit/Controls.styles';
import useFormat from '../../hooks/useFormat';
import useOpenShow from '../../hooks/useOpenShow';
import useRunningLate from '../../hooks/useRunningLate';
import useToast from '../../hooks/useToast';
import {useSetReminderMutation} from '../../store/api/browse';
import Card from '../Kit/Card';
import IconButton from '../Kit/IconButton';
import Photo from '../Kit/Photo';
import Stack from '../Kit/Stack';
import StatusPill from '../Kit/StatusPill';
import Text from '../Kit/Text';

const ReminderRow = ({show}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const openShow = useOpenShow();
  const onTime = !useRunningLate(show) && show.status === 'scheduled';
  const [setReminder, {isLoading}] = useSetReminderMutation();

  const remove = () =>
    setReminder({showId: show.id, on: false})
      .unwrap()
      .then(() => toast.success(t('browse.reminders.removed')), toast.refusal);

  return (
    <Card flush>
      <Stack row gap={1} pad={2.5}>
        <RowMain>
          <Link onPress={() => openShow(show)}>
            <Photo url={show.posterUrl} size={72} />
            <Stack grow gap={0.5}>
              <Text variant="label" weight="semibold" numberOfLines={2}>
                {show.title}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {format.name(show.seller)}
              </Text>
              {onTime ? (
                <Text variant="caption" weight="medium" tone="brand">
                  {format.showTime(show)}
                </Text>
              ) : (
                <StatusPill
                  status={show.status}
                  scheduledAt={show.scheduledAt}
                />
              )}
            </Stack>
          </Link>
        </RowMain>
        <IconButton
          icon="notifications-off-outline"
          tone="muted"
          label={t('browse.reminders.remove', {title: show.title})}
          disabled={isLoading}
          onPress={remove}
        />
      </Stack>
    </Card>
  );
};

export default ReminderRow;
