import 'intl-pluralrules';
import {LOCALES} from '@dallal/rules/catalogue';
import {LIMITS} from '@dallal/rules/limits';
import {isolate} from '@dallal/rules/text';
import {createInstance} from 'i18next';
import resources from '../locales';

export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    supportedLngs: LOCALES,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: {escapeValue: false, defaultVariables: {limits: LIMITS}},
  });
  i18n.services.formatter.add('isolate', value => isolate(String(value)));
  return i18n;
};
