import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Day, DaySlot, Days, Weeks} from '../../../assets/css/ShowEditor.styles';
import useFormat from '../../../hooks/useFormat';
import IconButton from '../../Kit/IconButton';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';

const times = (length, make) => Array.from({length}, (gap, n) => make(n));

const weeksOf = month => {
  const first = month.clone().startOf('week');
  return times(6, week =>
    times(7, day => first.clone().add(week * 7 + day, 'days')),
  ).filter(week => week.some(day => day.isSame(month, 'month')));
};

/** A month of days to pick from. Every time is a moment in the app's language. */
const Calendar = ({value, today, earliest, latest, onPick}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(() => value.clone().startOf('month'));
  const weeks = weeksOf(month);

  const arrow = (way, step, limit) => (
    <IconButton
      icon={`chevron-${way}`}
      tone="brand"
      label={t(`selling.schedule.${way}`)}
      disabled={month.isSame(limit, 'month')}
      onPress={() => setMonth(month.clone().add(step, 'months'))}
    />
  );
  const dayButton = day => {
    const selected = day.isSame(value, 'day');
    return (
      <Day
        role="radio"
        label={day.format('dddd D MMMM YYYY')}
        aria-checked={selected}
        disabled={!day.isBetween(earliest, latest, 'day', '[]')}
        $selected={selected}
        $today={day.isSame(today, 'day')}
        onPress={() => onPick(day)}>
        <Text
          weight={selected ? 'bold' : 'medium'}
          tone={selected ? 'onFill' : 'text'}
          maxScale={1.4}>
          {day.format('D')}
        </Text>
      </Day>
    );
  };

  return (
    <>
      <Days>
        {arrow('back', -1, earliest)}
        <Stack grow justify="center">
          <Text
            weight="semibold"
            align="center"
            maxScale={1.4}
            aria-live="polite">
            {format.month(month)}
          </Text>
        </Stack>
        {arrow('forward', 1, latest)}
      </Days>
      <Days aria-hidden>
        {weeks[0].map(day => (
          <DaySlot key={day.day()}>
            <Text variant="caption" tone="muted" maxScale={1}>
              {day.format('ddd')}
            </Text>
          </DaySlot>
        ))}
      </Days>
      <Weeks role="radiogroup" aria-label={format.month(month)}>
        {weeks.map(week => (
          <Days key={week[0].valueOf()}>
            {week.map(day => (
              <DaySlot key={day.day()}>
                {day.isSame(month, 'month') && dayButton(day)}
              </DaySlot>
            ))}
          </Days>
        ))}
      </Weeks>
    </>
  );
};

export default Calendar;
