import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {links} from '@dallal/rules/links';
import {expect, startApp} from '../support/browser.js';
import {addItem, beginShow, signUp} from '../support/browserSteps.js';
import {
  HOUR,
  MINUTE,
  people,
  playedShow,
  scheduledShow,
} from '../support/sales.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

const onlyShowOf = async seller =>
  seller.get(`/shows/${(await seller.get('/me/shows')).rows[0].id}`);

test('Empty start', async () => {
  const phone = await signUp(app, {
    name: 'Noor',
    email: 'noor@example.com',
    number: '+965 6000 0001',
  });
  await expect(phone.text('No shows yet')).toBeVisible();
  await phone.tab('My Shows').click();
  await expect(phone.text('You have no shows yet')).toBeVisible();
});

test('Show setup', async () => {
  const [seller, buyer] = await people(app, 'Faisal', 'Noor');
  const phone = await app.phone({user: seller});
  await beginShow(phone, 'Friday watches');
  await addItem(phone, {
    Title: 'Diver',
    'Start price': '100',
    'Reserve price': '500',
  });
  await addItem(phone, {Title: 'Chronograph', 'Start price': '80'});
  await phone.button('Schedule').click();
  await phone.button('Confirm time').click();
  await expect(phone.role('heading', 'Upcoming')).toBeVisible();

  const other = await app.phone({user: buyer});
  await other.tab('Upcoming').click();
  await expect(other.button(/Friday watches/)).toBeVisible();

  const {quickBids, items, scheduledAt} = await onlyShowOf(seller);
  assert.deepEqual(quickBids, ['5.000', '10.000', '50.000']);
  assert.deepEqual(
    items.map(item => [item.title, item.reservePrice]),
    [
      ['Diver', '500.000'],
      ['Chronograph', null],
    ],
  );
  assert.ok(
    Math.abs(Date.parse(scheduledAt) - app.clock.now() - HOUR) <= 5 * MINUTE,
  );
});

test('Timer validation', async () => {
  const seller = await app.person('Faisal');
  const phone = await app.phone({user: seller});
  await beginShow(phone, 'Quick lots');
  await addItem(phone, {
    Title: 'Diver',
    'Start price': '100',
    'Timer in seconds': '10',
  });
  await expect(
    phone.text('The timer must be a whole number from 15 to 180 seconds.'),
  ).toBeVisible();
  assert.deepEqual((await onlyShowOf(seller)).items, []);
});

test('Rating', async () => {
  const [seller, buyer] = await people(app, 'Faisal', 'Noor');
  const show = await playedShow(app, seller, [{bids: [[buyer, 100]]}]);
  const winner = await app.phone({user: buyer, link: links.won()});
  await expect(winner.role('article', 'Watch 1')).toBeVisible();
  await expect(winner.button('Rate seller')).toBeHidden();

  const host = await app.phone({user: seller, link: links.results(show.id)});
  await host.button(/^Mark completed/).click();
  await host.button('Yes, completed').click();
  await winner.button('Rate seller').click();
  await winner.role('radio', '4 stars').click();
  await winner.button('Send rating').click();
  await expect(winner.text('Your rating')).toBeVisible();

  await host.button('Back').click();
  await host.tab('Account').click();
  await host.button(/My seller profile/).click();
  await expect(host.text('4.0')).toBeVisible();
});

test('Reminder', async () => {
  const [seller, buyer] = await people(app, 'Faisal', 'Noor');
  const show = await scheduledShow(app, seller);
  const phone = await app.phone({user: buyer, link: links.show(show.id)});
  await phone.button('Remind me').click();
  await expect(phone.button(/^Reminder set/)).toBeVisible();
  await expect
    .poll(async () => (await buyer.get('/me/reminders')).rows)
    .toHaveLength(1);

  await seller.post(`/shows/${show.id}/start`);
  await phone.tapAlert(/Faisal.* is live/);
  await expect(phone.button('Leave room')).toBeVisible();
  await expect(phone.field('Message')).toBeVisible();
});

test('Arabic', async () => {
  const [seller, buyer] = await people(app, 'Faisal', 'Noor');
  await playedShow(app, seller, [{bids: [[buyer, '102.5']]}]);
  const phone = await app.phone({user: buyer});
  const leftOf = async tab => (await phone.tab(tab).boundingBox()).x;
  assert.ok((await leftOf('Home')) < (await leftOf('Account')));

  await phone.tab('Account').click();
  await phone.button(/^Settings/).click();
  await phone.role('radio', 'العربية').click();
  await phone.button('رجوع').click();
  assert.ok((await leftOf('الرئيسية')) > (await leftOf('حسابي')));
  await phone.tab('مشترياتي').click();
  await expect(phone.text('102.500 د.ك')).toBeVisible();
});
