/** A lot's timer in words: "30 s", "2 min", or "Manual" for null. */
export const timerText = (t, seconds) => {
  if (seconds === null) {
    return t('selling.timer.manual');
  }
  return seconds % 60 === 0
    ? t('selling.timer.inMinutes', {count: seconds / 60})
    : t('selling.timer.inSeconds', {seconds});
};
