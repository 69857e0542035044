import {LIMITS} from './limits.js';
import {cleanFigure} from './text.js';

export const CURRENCIES = {
  KWD: {decimals: 3, arabic: 'د.ك'},
  SAR: {decimals: 2, arabic: 'ر.س'},
  AED: {decimals: 2, arabic: 'د.إ'},
  QAR: {decimals: 2, arabic: 'ر.ق'},
  OMR: {decimals: 3, arabic: 'ر.ع'},
  BHD: {decimals: 3, arabic: 'د.ب'},
  USD: {decimals: 2, arabic: 'دولار'},
};

const LONGEST_TYPED = 64;
const PLAIN = /^(\d+)(?:\.(\d+))?$/;
/** The ways people write a number. Each captures the whole part and the fraction. */
const NOTATIONS = [
  /^(\d*)(?:[.,٫](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:[.٫](\d*))?$/,
  /^([1-9]\d{0,2}(?:[٬\s]\d{3})+)(?:[.,٫](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/,
];

/** How many of a currency's smallest unit make one whole. */
export const unitOf = currency => 10 ** CURRENCIES[currency].decimals;

export const largestAmount = currency => LIMITS.amount * unitOf(currency);

const minorFrom = (whole, fraction, decimals) =>
  Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));

/** Reads a decimal string that came from the server or the database. */
export const toMinor = (decimal, currency) => {
  const [whole, fraction = ''] = decimal.split('.');
  return minorFrom(whole, fraction, CURRENCIES[currency].decimals);
};

export const toDecimal = (minor, currency) => {
  const {decimals} = CURRENCIES[currency];
  const digits = String(minor).padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
};

const readMatch = ([, whole, fraction = ''], currency) => {
  const {decimals} = CURRENCIES[currency];
  if (Number(fraction.slice(decimals)) > 0) {
    return {problem: 'amount_too_precise'};
  }
  const minor = minorFrom(whole.replace(/\D/g, ''), fraction, decimals);
  if (minor > largestAmount(currency)) {
    return {problem: 'amount_too_large'};
  }
  return minor > 0 ? {minor} : {problem: 'amount_not_positive'};
};

const readTyped = (typed, currency) => {
  const {arabic, decimals} = CURRENCIES[currency];
  const text = cleanFigure(
    typed.toUpperCase().replace(currency, '').replace(arabic, ''),
  ).replace(/،/g, ',');
  if (text === '') {
    return {problem: 'amount_required'};
  }
  if (/^[-−][\d.,٫٬\s]+$/.test(text)) {
    return {problem: 'amount_not_positive'};
  }
  const readings = NOTATIONS.map(notation => notation.exec(text))
    .filter(Boolean)
    .map(match => readMatch(match, currency));
  if (readings.length === 0 || !/\d/.test(text)) {
    return {problem: 'amount_not_a_number'};
  }
  // Only "1,250" fits two notations, and only a currency of three decimals can mean both.
  if (readings.length > 1 && decimals === 3) {
    return {
      problem: 'amount_ambiguous',
      readings: readings.map(({minor}) => minor),
    };
  }
  return readings[readings.length - 1];
};

/**
 * Reads an amount as a person typed it or a program sent it, and never rounds.
 * Gives `{minor}`, or `{problem}` with both `readings` when it is ambiguous.
 */
export const parseAmount = (input, currency) => {
  const typed = String(input ?? '');
  if (typed.length > LONGEST_TYPED) {
    return {problem: 'amount_not_a_number'};
  }
  const plain = PLAIN.exec(typed);
  return plain ? readMatch(plain, currency) : readTyped(typed, currency);
};

export const groupDigits = decimal =>
  decimal.replace(/^\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));

export const currencyLabel = (currency, locale) =>
  locale === 'ar' ? CURRENCIES[currency].arabic : currency;

export const formatAmount = (decimal, currency, locale) =>
  `${groupDigits(decimal)} ${currencyLabel(currency, locale)}`;
