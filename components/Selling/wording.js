export const timerText = (t, seconds) => {
  if (seconds === null) {
    return t('selling.timer.manual');
  }
  return seconds % 60 === 0
    ? t('selling.timer.inMinutes', {count: seconds / 60})
    : t('selling.timer.inSeconds', {seconds});
};

/** An amount as a person would type it: 12.5 for "12.500", and '' for none. */
export const typedAmount = decimal => decimal?.replace(/\.?0+$/, '') ?? '';
