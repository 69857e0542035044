import countries from 'i18n-iso-countries';
import ar from 'i18n-iso-countries/langs/ar.json';
import en from 'i18n-iso-countries/langs/en.json';
import {getCountries} from 'libphonenumber-js/max';
import {diallingCode, leftToRight} from './phone';

[ar, en].forEach(names => countries.registerLocale(names));

const GULF = ['KW', 'SA', 'AE', 'QA', 'BH', 'OM'];

export const [HOME_COUNTRY] = GULF;

/** Every country that can be dialled, the Gulf first, found by its name in either language. */
export const countryOptions = language => {
  const {compare} = new Intl.Collator(language);
  const optionFor = code => ({
    value: code,
    label: countries.getName(code, language),
    hint: leftToRight(diallingCode(code)),
    keywords: [ar.countries[code], en.countries[code]].join(),
  });
  const others = getCountries()
    .filter(code => !GULF.includes(code) && countries.isValid(code))
    .map(optionFor)
    .sort((one, other) => compare(one.label, other.label));
  return [...GULF.map(optionFor), ...others];
};
