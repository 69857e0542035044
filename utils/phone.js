import {latinDigits} from '@dallal/rules/text';
import {AsYouType, getCountryCallingCode} from 'libphonenumber-js/max';

const read = (typed, country) => {
  const reader = new AsYouType(country);
  reader.input(typed);
  return reader;
};

const dialled = typed =>
  latinDigits(typed)
    .replace(/[^\d+]/g, '')
    .replace(/^00/, '+');

export const leftToRight = text => `\u2066${text}\u2069`;

export const diallingCode = country => `+${getCountryCallingCode(country)}`;

// A whole international number gives up its country; all else stays as typed.
export const splitPhone = (typed, country) => {
  const digits = dialled(typed);
  const number = digits.startsWith('+') && read(digits).getNumber();
  return number && number.country && number.isValid()
    ? {country: number.country, typed: number.nationalNumber}
    : {country, typed};
};

export const joinPhone = ({typed, country}) =>
  read(dialled(typed), country).getNumberValue() ?? typed.trim();

export const spellPhone = number =>
  leftToRight(read(number).getNumber().formatInternational());
