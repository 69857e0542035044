import {I18nManager, useWindowDimensions} from 'react-native';

export const display = {
  get language() {
    const {locale} = Intl.DateTimeFormat().resolvedOptions();
    return /^ar\b/.test(locale) ? 'ar' : 'en';
  },
  // Takes hold at the next launch. `allowRTL` is what keeps an English app
  // left to right on an Arabic phone.
  applyDirection: isRtl => {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  useTextScale: () => useWindowDimensions().fontScale,
};
