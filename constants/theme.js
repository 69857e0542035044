import {rgba, shade, tint} from 'polished';

const shared = {
  accent: '#E91E63',
  star: '#FFD700',
  starEdge: '#CA8A04',
  live: '#DC2626',
  white: '#FFFFFF',
  onBar: '#FFFFFF',
  stage: '#000000',
  glass: 'rgba(0, 0, 0, 0.65)',
  scrim: 'rgba(2, 6, 23, 0.6)',
  haze: 'rgba(148, 163, 184, 0.14)',
};

const LIGHT = {
  ...shared,
  brand: '#2563EB',
  bar: '#2563EB',
  page: '#F5F7FA',
  card: '#FFFFFF',
  sunken: '#F3F4F6',
  border: '#E5E7EB',
  outline: '#CBD5E1',
  text: '#1E293B',
  muted: '#475569',
  placeholder: '#5F6E84',
  success: '#047857',
  danger: '#DC2626',
  warning: '#B45309',
  onFill: '#FFFFFF',
  tabs: {home: '#2563EB', won: '#047857', shows: '#B45309', account: '#7C3AED'},
};

const DARK = {
  ...shared,
  brand: '#60A5FA',
  bar: '#0F172A',
  page: '#121212',
  card: '#1E293B',
  sunken: '#0F172A',
  border: '#334155',
  outline: '#475569',
  text: '#F1F5F9',
  muted: '#94A3B8',
  placeholder: '#8593A8',
  success: '#34D399',
  danger: '#F87171',
  warning: '#FBBF24',
  onFill: '#0F172A',
  tabs: {home: '#60A5FA', won: '#34D399', shows: '#FBBF24', account: '#C4B5FD'},
};

const FONTS = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
};

const TYPE = {
  caption: {points: 12, weight: 'regular'},
  label: {points: 14, weight: 'medium'},
  body: {points: 15, weight: 'regular'},
  heading: {points: 17, weight: 'semibold'},
  title: {points: 22, weight: 'bold'},
  display: {points: 30, weight: 'bold'},
};

// The font's own, which keeps Arabic's marks clear of the line above.
const LEADING = 1.5;

const LARGE_TEXT = 1.4;
const NARROW = 360;
const TABLET = 600;
const WIDE_TABLET = 900;

const columnsFor = (width, textScale) => {
  const columns = width >= WIDE_TABLET ? 5 : width >= TABLET ? 4 : 2;
  return textScale > LARGE_TEXT ? Math.ceil(columns / 2) : columns;
};

export const paletteFor = dark => {
  const colors = dark ? DARK : LIGHT;
  const tone = name => colors[name] ?? name;
  return {
    dark,
    colors,
    tone,
    tint: name => rgba(tone(name), dark ? 0.16 : 0.12),
    // A tone moved away from its own tint, so that it reads as text on it.
    ink: name => (dark ? tint : shade)(0.2, tone(name)),
  };
};

export const buildTheme = ({dark, isRtl, width, textScale}) => {
  const scale = Math.min(1.25, Math.max(0.9, width / 375));
  const size = points => Math.round(points * scale);
  return {
    ...paletteFor(dark),
    isRtl,
    direction: isRtl ? 'rtl' : 'ltr',
    width,
    maxWidth: 720,
    target: 44,
    barHeight: Math.max(56, size(58)),
    textScale,
    isLargeText: textScale > LARGE_TEXT,
    isNarrow: width / textScale < NARROW,
    isBroad: width >= TABLET,
    columns: columnsFor(width, textScale),
    radius: {sm: 8, md: 12, lg: 16, xl: 24, pill: 999},
    fonts: FONTS,
    size,
    space: steps => size(steps * 4),
    type: (variant, maxScale = Infinity) => {
      const {points, weight} = TYPE[variant];
      const fontSize = Math.round(
        Math.max(TYPE.caption.points, size(points)) *
          Math.min(textScale, maxScale),
      );
      return {
        fontFamily: FONTS[weight],
        fontSize,
        lineHeight: Math.round(fontSize * LEADING),
      };
    },
  };
};
