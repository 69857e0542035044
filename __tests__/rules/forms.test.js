import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CATEGORIES, TIMER_PRESETS} from '@dallal/rules/catalogue';
import {parsePhone} from '@dallal/rules/contact';
import * as field from '@dallal/rules/fields';
import {itemForm} from '@dallal/rules/forms';

const read = (schema, input) => {
  const {data, error} = schema.safeParse(input);
  return error ? error.issues[0].message : data;
};
const photo = '/media/00000000-0000-4000-8000-000000000000.jpg';
const item = {title: 'Omega', photoUrls: [photo], startPrice: '100'};

test('a phone number is one number however it is written', () => {
  for (const typed of [
    '+965 5000 0001',
    '\u202a+965 5000 0001\u202c',
    '٠٠٩٦٥٥٠٠٠٠٠٠١',
    '(+965) 5000-0001',
  ]) {
    assert.equal(read(field.identifier, typed), '+96550000001');
  }
  assert.equal(read(field.phone, '+965 123'), 'phone_invalid');
});

test('a national number needs its country', () => {
  assert.equal(read(field.phone, '0501234567'), 'phone_needs_country');
  assert.deepEqual(parsePhone('0501234567', 'SA'), {value: '+966501234567'});
  assert.deepEqual(parsePhone('0501234567', 'AE'), {value: '+971501234567'});
});

test('an e-mail field takes one address, in lower case', () => {
  assert.equal(
    read(field.identifier, ' Buyer@Example.COM '),
    'buyer@example.com',
  );
  assert.equal(
    read(field.identifier, 'a@example.com, b@example.com'),
    'email_invalid',
  );
  assert.equal(
    read(field.identifier, 'a@example.com\nbcc: b@example.com'),
    'email_invalid',
  );
  assert.equal(read(field.optionalEmail, ' '), null);
});

test('a code typed in Arabic keeps its leading zero', () => {
  assert.equal(read(field.signInCode, '٠١٢٣٤٥'), '012345');
  assert.equal(read(field.signInCode, '12345'), 'code_format');
});

test('each length is counted in code points, up to its limit', () => {
  const limits = [
    [field.chatText, 300],
    [field.title, 120],
    [field.description, 2000],
    [field.reason, 500],
    [field.comment, 500],
    [field.displayName, 40],
  ];
  for (const [schema, most] of limits) {
    const longest = `${'a'.repeat(most - 1)}😀`;
    assert.equal(read(schema, longest), longest);
    assert.match(read(schema, `${longest}a`), /too_long|name_length/);
  }
  assert.equal(read(field.displayName, 'A'), 'name_length');
  assert.equal(read(field.title, ' \u200f '), 'required');
});

test('a timer is a whole number from 15 to 180 seconds, or none', () => {
  assert.deepEqual(
    [15, '١٨٠', null].map(typed => read(field.timerSec, typed)),
    [15, 180, null],
  );
  for (const typed of [14, 181, 15.5, '', '1e2']) {
    assert.equal(read(field.timerSec, typed), 'timer_range');
  }
});

test('quick bids are up to four distinct amounts, in rising order', () => {
  const steps = field.quickBids('KWD');
  assert.deepEqual(read(steps, [50, '', '٥', '10']), [
    '5.000',
    '10.000',
    '50.000',
  ]);
  assert.equal(read(steps, [5, '5.0']), 'quick_bids_repeated');
  assert.equal(read(steps, [1, 2, 3, 4, 5]), 'quick_bids_too_many');
  assert.equal(read(steps, [0]), 'amount_not_positive');
});

test('a reserve is at least the start price', () => {
  assert.equal(
    read(itemForm('KWD'), {...item, reservePrice: '99.999'}),
    'reserve_below_start',
  );
  assert.equal(
    read(itemForm('KWD'), {...item, reservePrice: 100}).reservePrice,
    '100.000',
  );
  assert.equal(
    read(itemForm('KWD'), {...item, reservePrice: ''}).reservePrice,
    null,
  );
});

test('an item has one to eight photos', () => {
  assert.equal(
    read(itemForm('KWD'), {...item, photoUrls: []}),
    'photos_required',
  );
  assert.equal(
    read(itemForm('KWD'), {...item, photoUrls: Array(9).fill(photo)}),
    'photos_too_many',
  );
});

test('a rating is one to five whole stars', () => {
  assert.deepEqual(
    [1, 5, 0, 6, 4.5].map(stars => read(field.stars, stars)),
    [1, 5, 'stars_range', 'stars_range', 'stars_range'],
  );
});

test('the nine categories and five timer presets are fixed', () => {
  assert.equal(
    CATEGORIES.join(' '),
    'Cars Watches Phones Coins Antiques Electronics Fashion Collectibles Other',
  );
  assert.deepEqual(TIMER_PRESETS, [15, 30, 60, 120, 180]);
});
