import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {z} from 'zod';
import {cleanFigure} from './text.js';

const emailAddress = z.email().max(254);

/** Gives `{value}` in E.164, or `{problem}`. A national number needs its `country`, such as 'KW'. */
export const parsePhone = (typed, country) => {
  const text = cleanFigure(typed)
    .replace(/[\s()]/g, '')
    .replace(/^00/, '+');
  if (text === '') {
    return {problem: 'required'};
  }
  if (!country && /^\d[\d-]+$/.test(text)) {
    return {problem: 'phone_needs_country'};
  }
  const phone = parsePhoneNumberFromString(text, {
    defaultCountry: country,
    extract: false,
  });
  return phone?.isValid() && !phone.ext
    ? {value: phone.number}
    : {problem: 'phone_invalid'};
};

/** Gives `{value}`, one address in lower case, or `{problem}`. */
export const parseEmail = typed => {
  const value = cleanFigure(typed).toLowerCase();
  if (value === '') {
    return {problem: 'required'};
  }
  return emailAddress.safeParse(value).success
    ? {value}
    : {problem: 'email_invalid'};
};

export const isEmail = identifier => /[@a-z]/i.test(identifier);

/** What someone signs in with: an e-mail address or a phone number. */
export const parseIdentifier = (typed, country) =>
  isEmail(typed) ? parseEmail(typed) : parsePhone(typed, country);
