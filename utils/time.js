import {isRunningLate} from '@dallal/rules/shows';
import moment from 'moment';
import 'moment/locale/ar';

// Dallal writes Latin digits in both languages. Loading a locale also makes it
// moment's default, which must stay English for times that go to the server.
moment.updateLocale('ar', {
  postformat: text => text,
  weekdaysShort: moment.localeData('ar').weekdays(),
});
moment.locale('en');

const NEAR_DAYS = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

export const timeFormats = ({t, language, now}) => {
  const local = time => moment(time).locale(language);
  const clock = time => local(time).format('h:mm\u00A0A');
  const day = time => {
    const near =
      NEAR_DAYS[
        local(time).startOf('day').diff(moment(now()).startOf('day'), 'days')
      ];
    return near
      ? t(`kit.time.${near}`)
      : local(time).format(
          local(time).isSame(now(), 'year') ? 'ddd D MMM' : 'D MMM YYYY',
        );
  };
  const when = time => t('kit.time.when', {day: day(time), clock: clock(time)});

  const showTime = ({status, scheduledAt, startedAt}) => {
    if (status === 'live') {
      return t('kit.time.started', {clock: clock(startedAt)});
    }
    if (isRunningLate({status, scheduledAt}, now())) {
      return t('kit.status.late');
    }
    const time = startedAt ?? scheduledAt;
    return time ? when(time) : t('kit.time.unscheduled');
  };

  // For text that may be read in another time zone than it was written in.
  const zonedClock = time => {
    const offset = local(time)
      .format('Z')
      .replace(/^(.)0|:00$/g, '$1');
    return `${clock(time)} (GMT${offset})`;
  };

  return {
    clock,
    zonedClock,
    day,
    when,
    showTime,
    month: time => local(time).format('MMMM YYYY'),
  };
};
