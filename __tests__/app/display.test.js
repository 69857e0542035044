import moment from 'moment';
import {getContrast, mix, parseToRgb} from 'polished';
import {paletteFor} from '../../constants/theme';
import {joinPhone, splitPhone} from '../../utils/phone';
import {directionOf} from '../../utils/script';
import {timeFormats} from '../../utils/time';

const READABLE = 4.5;
const TONES = ['text', 'muted', 'brand', 'success', 'danger', 'warning'];

describe.each(['light', 'dark'])('the %s theme', name => {
  const {colors, ink, tint} = paletteFor(name === 'dark');

  test.each(TONES)(
    '%s reads on a page, on a card, on its tint and as a fill',
    tone => {
      const pairs = [colors.page, colors.card].flatMap(ground => [
        [colors[tone], ground],
        [ink(tone), mix(parseToRgb(tint(tone)).alpha, colors[tone], ground)],
      ]);
      const faint = [...pairs, [colors.onFill, colors[tone]]].filter(
        pair => getContrast(...pair) < READABLE,
      );
      expect(faint).toEqual([]);
    },
  );

  test('the bars and the glass over a white photo can be read', () => {
    const glass = mix(
      parseToRgb(colors.glass).alpha,
      colors.stage,
      colors.white,
    );
    const pairs = [
      ...Object.values(colors.tabs).map(hue => [hue, colors.card]),
      ...['text', 'muted', 'brand'].map(tone => [colors[tone], colors.sunken]),
      [colors.onBar, colors.bar],
      [colors.white, colors.live],
      [colors.white, glass],
    ];
    expect(pairs.filter(pair => getContrast(...pair) < READABLE)).toEqual([]);
  });

  test('a placeholder reads in its field', () => {
    expect(
      getContrast(colors.placeholder, colors.sunken),
    ).toBeGreaterThanOrEqual(READABLE);
  });
});

test.each([
  ['5000 0001', 'KW', '+96550000001'],
  ['0501234567', 'SA', '+966501234567'],
  ['0501234567', 'AE', '+971501234567'],
  ['96550000001', 'KW', '+96550000001'],
  ['\u202a+965 5000 0001\u202c', 'SA', '+96550000001'],
  ['٠٠٩٦٥٥٠٠٠٠٠٠١', 'SA', '+96550000001'],
  ['', 'KW', ''],
])(
  'the phone field reads "%s" with %s picked as "%s"',
  (typed, country, number) => {
    expect(joinPhone(splitPhone(typed, country))).toBe(number);
  },
);

describe('show times', () => {
  const now = new Date(2027, 2, 1, 23, 30).getTime();
  const formatsIn = language =>
    timeFormats({t: key => key, language, now: () => now});

  test('Arabic keeps Latin digits, and leaves the default language alone', () => {
    expect(formatsIn('ar').clock(now)).toBe('11:30\u00a0م');
    expect(moment.locale()).toBe('en');
  });

  test('a time just past midnight is tomorrow', () => {
    expect(formatsIn('en').day(now + 3_600_000)).toBe('kit.time.tomorrow');
  });

  test('a scheduled show past its time is running late', () => {
    const show = {
      status: 'scheduled',
      scheduledAt: new Date(now - 1).toISOString(),
    };
    expect(formatsIn('en').showTime(show)).toBe('kit.status.late');
  });
});

test.each([
  ['Steel diver, 41 mm.', 'rtl', 'ltr'],
  ['ساعة ذهب من Rolex', 'ltr', 'rtl'],
  ['Rolex ذهب بحالة ممتازة', 'rtl', 'rtl'],
  ['Message عبدالله بن خالد', 'ltr', 'ltr'],
  ['\u2068عبدالله بن خالد\u2069 leads', 'ltr', 'ltr'],
  ['1969', 'rtl', 'rtl'],
])('%j, on a screen that runs %s, runs %s', (text, screen, expected) => {
  expect(directionOf(text, screen)).toBe(expected);
});
