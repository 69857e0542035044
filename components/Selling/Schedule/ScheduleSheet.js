import {LIMITS} from '@dallal/rules/limits';
import {scheduleProblem} from '@dallal/rules/shows';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConnection} from '../../../context/ConnectionContext';
import useFormat from '../../../hooks/useFormat';
import useToast from '../../../hooks/useToast';
import {useScheduleShowMutation} from '../../../store/api/selling';
import Button from '../../Kit/Button';
import Sheet from '../../Kit/Sheet';
import Text from '../../Kit/Text';
import useAttempt from '../useAttempt';
import Calendar from './Calendar';
import TimeOfDay, {MINUTE_STEP} from './TimeOfDay';

const anHourAfter = now =>
  now
    .clone()
    .startOf('hour')
    .add(60 + Math.ceil(now.minute() / MINUTE_STEP) * MINUTE_STEP, 'minutes');

const ScheduleSheet = ({show, onClose, onScheduled}) => {
  const {t, i18n} = useTranslation();
  const connection = useConnection();
  const format = useFormat();
  const toast = useToast();
  const {attempt, running} = useAttempt();
  const [scheduleShow] = useScheduleShowMutation();
  const local = time => moment(time).locale(i18n.language);
  const now = local(connection.serverNow());
  const earliest = now.clone().add(LIMITS.scheduleLeadMinutes, 'minutes');
  const latest = now.clone().add(LIMITS.scheduleAheadDays, 'days');
  const [time, setTime] = useState(() =>
    show.scheduledAt && earliest.isBefore(show.scheduledAt)
      ? local(show.scheduledAt)
      : anHourAfter(now),
  );
  const problem = scheduleProblem(time.valueOf(), now.valueOf());
  const when = format.when(time);

  const schedule = async () => {
    await scheduleShow({
      showId: show.id,
      scheduledAt: time.toISOString(),
    }).unwrap();
    onClose();
    toast.success(t('selling.schedule.done', {when}));
    onScheduled?.();
  };

  return (
    <Sheet
      visible
      flush
      title={t('selling.schedule.title')}
      onClose={onClose}
      footer={
        <>
          <TimeOfDay value={time} onChange={setTime} />
          <Text
            role={problem ? 'alert' : 'status'}
            aria-live="polite"
            variant="label"
            align="center"
            maxScale={1.3}
            tone={problem ? 'danger' : 'muted'}>
            {problem
              ? t(`fields.${problem}`)
              : t('selling.schedule.summary', {when})}
          </Text>
          <Button
            label={t('selling.schedule.confirm')}
            disabled={Boolean(problem)}
            loading={running.length > 0}
            onPress={() => attempt(show.id, schedule)}
          />
        </>
      }>
      <Calendar
        value={time}
        today={now}
        earliest={earliest}
        latest={latest}
        onPick={day =>
          setTime(day.clone().set({hour: time.hour(), minute: time.minute()}))
        }
      />
    </Sheet>
  );
};

export default ScheduleSheet;
