import {formatAmount} from '@dallal/rules/money';
import {stringify} from 'csv-stringify/sync';
import {t} from './wording.js';

// Excel reads +965… as a sum. Behind this invisible mark it is text, and its plus stays on the left in Arabic.
const LEFT_TO_RIGHT = '\u200e';

// In some regions Excel also starts a cell at each semicolon, where `escape_formulas` does not look.
const asText = typed => typed?.replace(/;(?=[\s"]*[=+\-@＝＋－＠])/g, ";'");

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
