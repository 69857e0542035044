import {LIMITS} from '@dallal/rules/limits';
import i18next from 'i18next';

/** Gives `t(locale, key, values)` over a feature's own wording. The result is plain text, not HTML. */
export const createTranslator = ({en, ar}) => {
  const translator = i18next.createInstance();
  translator.init({
    resources: {en: {translation: en}, ar: {translation: ar}},
    initAsync: false,
    returnObjects: true,
    interpolation: {escapeValue: false, defaultVariables: {limits: LIMITS}},
  });
  return (locale, key, values) => translator.t(key, {...values, lng: locale});
};
