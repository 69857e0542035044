import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  CURRENCIES,
  formatAmount,
  largestAmount,
  parseAmount,
  toDecimal,
  toMinor,
} from '@dallal/rules/money';
import fc from 'fast-check';
import {holds} from '../support/property.js';

const currency = fc.constantFrom(...Object.keys(CURRENCIES));
const money = currency.chain(code =>
  fc.tuple(
    fc.bigInt({min: 1n, max: BigInt(largestAmount(code))}).map(Number),
    fc.constant(code),
  ),
);
const read = (typed, code = 'KWD') => {
  const {minor, problem} = parseAmount(typed, code);
  return problem ?? toDecimal(minor, code);
};

test('an amount is read as people type it', () => {
  const cases = {
    '12.500': [
      '12.5',
      '12,5',
      ' 12.500 ',
      '١٢٫٥',
      '١٢،٥',
      12.5,
      '12.50000',
      '\u200f12.5 د.ك',
      'kwd 12.5',
    ],
    '105.000': ['۱۰۵', '105.', '0105'],
    '1050.000': ['١٬٠٥٠', '1 050', '1\u00a0050'],
    '1250.500': ['1,250.500', '1.250,5', '1250,500'],
    '0.250': ['.25', '0,250'],
    '1250000.000': ['1,250,000'],
    '999999999.000': ['999,999,999'],
  };
  for (const [expected, typings] of Object.entries(cases)) {
    typings.forEach(typed => assert.equal(read(typed), expected, `${typed}`));
  }
});

test('1,250 is a question in KWD and a thousand in SAR', () => {
  assert.deepEqual(parseAmount('1,250', 'KWD'), {
    problem: 'amount_ambiguous',
    readings: [1250, 1_250_000],
  });
  assert.equal(read('1,250', 'SAR'), '1250.00');
  assert.equal(read('1,25', 'SAR'), '1.25');
});

test('a refused amount names its cause, and is never rounded', () => {
  const cases = {
    amount_too_precise: ['3.1255', 0.1 + 0.2, '0.0001'],
    amount_not_positive: ['0', '-5', -5, '0.000'],
    amount_not_a_number: [
      '1e3',
      'NaN',
      1e21,
      '.',
      '1.2.3',
      '12 5',
      '1,25,0',
      '5 SAR',
      '9'.repeat(100),
    ],
    amount_required: ['', '  ', null, undefined, '\u200f'],
    amount_too_large: ['999999999.001', '1,000,000,000'],
  };
  for (const [problem, typings] of Object.entries(cases)) {
    typings.forEach(typed => assert.equal(read(typed), problem, `${typed}`));
  }
  assert.equal(read('3.125', 'SAR'), 'amount_too_precise');
});

test("an amount shows Latin digits and its currency's decimals in both languages", () => {
  assert.equal(formatAmount('100.000', 'KWD', 'en'), '100.000 KWD');
  assert.equal(formatAmount('1234567.000', 'KWD', 'ar'), '1,234,567.000 د.ك');
  assert.deepEqual(
    Object.fromEntries(
      Object.keys(CURRENCIES).map(code => [code, read('1', code)]),
    ),
    {
      KWD: '1.000',
      OMR: '1.000',
      BHD: '1.000',
      SAR: '1.00',
      AED: '1.00',
      QAR: '1.00',
      USD: '1.00',
    },
  );
});

test('every amount survives the wire, and being shown and pasted back', () => {
  holds(money, fc.constantFrom('en', 'ar'), ([minor, code], locale) => {
    const decimal = toDecimal(minor, code);
    assert.equal(toMinor(decimal, code), minor);
    assert.deepEqual(parseAmount(Number(decimal), code), {minor});
    assert.deepEqual(parseAmount(formatAmount(decimal, code, locale), code), {
      minor,
    });
  });
});

test('any input gives a whole amount within the limit, or a named problem', () => {
  const figureLike = fc.string({
    unit: fc.constantFrom(...'0019٠٥۷.,٫٬، -e\u200f'),
  });
  holds(
    fc.oneof(figureLike, fc.string({unit: 'binary'}), fc.double()),
    currency,
    (typed, code) => {
      const {minor, problem} = parseAmount(typed, code);
      assert.ok(
        problem
          ? /^amount_/.test(problem)
          : Number.isSafeInteger(minor) &&
              minor > 0 &&
              minor <= largestAmount(code),
      );
    },
  );
});
