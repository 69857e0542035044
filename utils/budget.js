import {toDecimal, toMinor} from '@dallal/rules/money';

export const budgetLeft = ({budget, spent, currency}) =>
  toDecimal(
    Math.max(0, toMinor(budget, currency) - toMinor(spent, currency)),
    currency,
  );

export const passesBudget = (amount, show) =>
  Boolean(show.budget) &&
  toMinor(amount, show.currency) > toMinor(budgetLeft(show), show.currency);
