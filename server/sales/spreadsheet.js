import {LOCALES} from '@dallal/rules/catalogue';
import {formatAmount} from '@dallal/rules/money';
import {stringify} from 'csv-stringify/sync';
import {t} from './wording.js';

// Excel reads +965… as a sum. Behind this invisible mark it is text, and its plus stays on the left in Arabic.
const LEFT_TO_RIGHT = '\u200e';

const FORMULA_SIGN = '[=+\\-@＝＋－＠]';
const STARTS_A_FORMULA = new RegExp(`^${FORMULA_SIGN}`);
// In some regions Excel also starts a cell at each semicolon, where `escape_formulas` does not look.
const SPLITS_OFF_A_FORMULA = new RegExp(`;(?=[\\s"]*${FORMULA_SIGN})`, 'g');

const monthNames = (locale, month) =>
  Array.from({length: 12}, (_, index) =>
    new Date(2000, index, 15).toLocaleString(locale, {month}).toLowerCase(),
  );

/** The words that can be part of a number, a time, a date or a truth value. */
const VALUE_WORDS = new Set([
  'e',
  'am',
  'pm',
  'true',
  'false',
  ...LOCALES.flatMap(locale => [
    ...monthNames(locale, 'short'),
    ...monthNames(locale, 'long'),
  ]),
]);

/** Whether a spreadsheet might turn it into something else: the plate 00123 into 123, or the size 1/2 into a date. */
const readsAsValue = text =>
  !STARTS_A_FORMULA.test(text) &&
  (text.toLowerCase().match(/\p{L}+/gu) ?? []).every(word =>
    VALUE_WORDS.has(word),
  );

const asText = typed =>
  typed &&
  (readsAsValue(typed) ? LEFT_TO_RIGHT : '') +
    typed.replace(SPLITS_OFF_A_FORMULA, ";'");

const outcomeOf = ({status, completedAt, fellThroughAt}) =>
  (completedAt && 'completed') || (fellThroughAt && 'fellThrough') || status;

const saleCells = ({finalPrice, winner}, currency, locale) => ({
  // Excel drops a number's last zeros, so the price stands once to be read and once to be summed.
  price: formatAmount(finalPrice, currency, locale),
  amount: finalPrice,
  buyer: winner.deleted ? t(locale, 'deletedUser') : asText(winner.displayName),
  phone: winner.phone && LEFT_TO_RIGHT + winner.phone,
  email: asText(winner.contactEmail),
});

/** A show's results as CSV for Excel, which needs the byte order mark to read Arabic. */
export const toSpreadsheet = (items, {currency, locale}) =>
  stringify(
    items.map(item => ({
      lot: item.position,
      title: asText(item.title),
      outcome: t(locale, `outcomes.${outcomeOf(item)}`),
      ...(item.winner &&
        !item.fellThroughAt &&
        saleCells(item, currency, locale)),
    })),
    {
      bom: true,
      header: true,
      columns: t(locale, 'columns'),
      record_delimiter: 'windows',
      escape_formulas: true,
    },
  );
