import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {links} from '@dallal/rules/links';
import {reminderTime} from '@dallal/rules/shows';
import {draftShow} from '../../dev/shows.js';
import {expect, startApp} from '../support/browser.js';

const HOUR = 3_600_000;

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

const askForCode = async (phone, address) => {
  await phone.field('E-mail').fill(address);
  await phone.button('Send code').click();
  await phone.field('Code').waitFor();
};
const openSettings = async phone => {
  await phone.tab('Account').click();
  await phone.button('Settings').click();
};
const schedule = (seller, {id}, hoursAhead) =>
  seller.post(`/shows/${id}/schedule`, {
    scheduledAt: new Date(app.clock.now() + hoursAhead * HOUR).toISOString(),
  });
const upcomingShow = async () => {
  const seller = await app.person('Faisal');
  return {seller, show: await schedule(seller, await draftShow(seller), 1)};
};
const scheduledOn = async phone => (await phone.record()).scheduled;

test('a newcomer gets past a wrong code, sets up a profile and stays signed in', async () => {
  const phone = await app.phone();
  await askForCode(phone, ' Buyer@Example.COM ');
  const code = app.inbox.codeFor('buyer@example.com');
  await phone.field('Code').fill(code === '000000' ? '111111' : '000000');
  await expect(phone.text(/wrong or has expired/)).toBeVisible();
  await phone.field('Code').pressSequentially('7');
  await expect(phone.field('Code')).toHaveValue('7');
  await phone.button('Retry').click();
  await phone.field('Code').fill(code);

  await phone.field('Display name').fill('N');
  await phone.field('Phone number').fill('123');
  await phone.button('Save and continue').click();
  await expect(phone.text(/2 to 40 characters/)).toBeVisible();
  await expect(phone.text(/valid phone number/)).toBeVisible();

  await phone.field('Display name').fill('Noor');
  await phone.button(/Country code/).click();
  await phone.field('Search').fill('المانيا');
  await phone.role('radio', /Germany/).click();
  await phone.field('Phone number').fill('0151 2345 6789');
  await expect(
    phone.text(/Seen only by a seller whose lot you win/),
  ).toBeVisible();
  await phone.role('link', 'Privacy notice').click();
  assert.match((await phone.record()).opened[0], /\/privacy\?lang=en$/);
  await phone.button('Save and continue').click();
  await phone.tab('Account').click();
  await expect(phone.text('Noor')).toBeVisible();
  await expect(phone.text(/49 151/)).toBeVisible();

  await phone.page.reload();
  await expect(phone.tab('Home')).toBeVisible();
});

test('two addresses send nothing, and an unreachable server offers Retry', async () => {
  const phone = await app.phone();
  await phone.field('E-mail').fill('a@example.com, b@example.com');
  await phone.button('Send code').click();
  await expect(phone.text(/Enter one e-mail address/)).toBeVisible();
  assert.equal(app.inbox.codeFor('a@example.com'), undefined);

  await phone.line.cut();
  await phone.field('E-mail').fill('a@example.com');
  await phone.button('Send code').click();
  await expect(phone.text(/couldn't reach Dallal/)).toBeVisible();
  await phone.line.mend();
  await phone.button('Retry').click();
  await expect(phone.field('Code')).toBeVisible();
});

test('a link waits through a sign-in by phone, typed in Arabic digits', async () => {
  const {show} = await upcomingShow();
  const phone = await app.phone({link: links.show(show.id)});
  await phone.button('العربية').click();
  await phone.tab('بالهاتف').click();
  await phone.field('رقم الهاتف').fill('٠٠٩٦٥٥٠٠٠٩٠٠١');
  await phone.button('أرسل الرمز').click();
  await phone.field('الرمز').waitFor();
  const code = app.inbox.codeFor('+96550009001');
  await phone
    .field('الرمز')
    .fill(code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]));
  await phone.field('الاسم الظاهر').fill('نور');
  await phone.button('احفظ وتابع').click();

  await expect(phone.text('Watch 1')).toBeVisible();
  await phone.button('رجوع').click();
  await expect(phone.tab('الرئيسية')).toBeVisible();
});

test('a malformed link opens nothing', async () => {
  const phone = await app.phone({user: await app.person('Noor')});
  await openSettings(phone);
  for (const id of ['..%2Fme', '%E0%A4%A', '-'.repeat(36), '']) {
    await phone.openLink(links.show(id));
  }
  await phone.button('Back').click();
  await expect(phone.button('Edit profile')).toBeVisible();
});

test('settings apply at once, reach the server and survive a restart', async () => {
  const user = await app.person('Noor');
  const phone = await app.phone({user});
  await openSettings(phone);
  await phone.button(/Default currency/).click();
  await phone.text('Omani rial').click();
  await phone.role('switch', /Sellers I follow/).click();
  await phone.role('radio', 'Dark').click();
  await phone.role('radio', 'العربية').click();

  const back = await phone.button('رجوع').boundingBox();
  assert.ok(back.x > phone.page.viewportSize().width / 2);
  await expect
    .poll(() => user.get('/me'))
    .toMatchObject({
      locale: 'ar',
      currency: 'OMR',
      alerts: {following: false, wins: true},
    });

  await phone.page.reload();
  await phone.tab('حسابي').click();
  await phone.button('الإعدادات').click();
  await expect(phone.role('radio', 'داكن')).toBeChecked();
});

test('a failed save keeps what was typed, and a failed switch moves back', async () => {
  const phone = await app.phone({user: await app.person('Noor')});
  await openSettings(phone);
  await phone.goOffline();
  await phone.role('switch', /Starred lots/).click();
  await expect(phone.text(/couldn't reach Dallal/)).toBeVisible();
  await expect(phone.role('switch', /Starred lots/)).toBeChecked();

  await phone.button('Back').click();
  await phone.button('Edit profile').click();
  await phone.field('Display name').fill('Noor Al-Otaibi');
  await phone.button('Save').click();
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.goOnline();
  await phone.button('Save').click();
  await expect(phone.text('Noor Al-Otaibi')).toBeVisible();
});

test("the phone's own reminder follows the show's time and the switch, and says when it cannot sound", async () => {
  const {seller, show} = await upcomingShow();
  const user = await app.person('Noor');
  await user.put(`/shows/${show.id}/reminder`);
  const phone = await app.phone({user});
  const minutesOff = expected => async () =>
    (await scheduledOn(phone)).map(({atMs}) =>
      Math.round(Math.abs(atMs - reminderTime(expected)) / 60_000),
    );
  await expect.poll(minutesOff(show)).toEqual([0]);

  const moved = await schedule(seller, show, 3);
  await expect.poll(minutesOff(moved)).toEqual([0]);

  await phone.set({notifications: 'blocked'});
  await phone.button('Reminders').click();
  await expect(phone.text(/^Notifications are off/)).toBeVisible();
  await phone.set({notifications: 'granted'});
  await phone.button('Back').click();

  await openSettings(phone);
  await phone.role('switch', /Show reminders/).click();
  await expect.poll(minutesOff(moved)).toEqual([]);
  await phone.openLink(links.show(show.id));
  await phone.button('Reminder set').click();
  await phone.button('Remind me').click();
  await expect(phone.text(/turn on “Show reminders”/)).toBeVisible();
  await phone.button('Back').click();
  await phone.role('switch', /Show reminders/).click();
  await expect.poll(minutesOff(moved)).toEqual([0]);

  await seller.delete(`/shows/${show.id}`);
  await expect.poll(minutesOff(moved)).toEqual([]);
});

test('signing out, even offline, leaves nothing for the next user of the phone', async () => {
  const {show} = await upcomingShow();
  const user = await app.person('Noor');
  await user.put(`/shows/${show.id}/reminder`);
  await draftShow(user, {title: 'Private draft'});
  const phone = await app.phone({user});
  await phone.tab('My Shows').click();
  await expect(phone.text('Private draft')).toBeVisible();
  await expect.poll(() => scheduledOn(phone)).toHaveLength(1);

  await openSettings(phone);
  await phone.button('Sign out').click();
  await expect(phone.text('Sign out?')).toBeVisible();
  await phone.goOffline();
  await phone.button('Sign out').click();
  await expect.poll(() => scheduledOn(phone)).toEqual([]);
  await phone.goOnline();
  await expect
    .poll(() => user.request('GET', '/me'))
    .toMatchObject({status: 401});
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Noor|${user.token}`));

  await askForCode(phone, 'next@example.com');
  await phone.field('Code').fill(app.inbox.codeFor('next@example.com'));
  await phone.field('Display name').fill('Salem');
  await phone.field('Phone number').fill('50009002');
  await phone.button('Save and continue').click();
  await phone.tab('Home').waitFor();
  await phone.goOffline();
  await phone.tab('My Shows').click();
  await expect(phone.button('Retry')).toBeVisible();
  await expect(phone.text('Private draft')).toBeHidden();
});

test('a session ended while the phone was away returns it to Sign-in', async () => {
  const user = await app.person('Noor');
  const phone = await app.phone({user});
  await openSettings(phone);
  await phone.goOffline();
  await user.post('/auth/sign-out');
  await phone.goOnline();
  await expect(phone.text(/Your session has ended/)).toBeVisible();
  await expect(phone.field('E-mail')).toBeVisible();
});

test('deleting the account asks first, and then erases it', async () => {
  const user = await app.person('Noor');
  const phone = await app.phone({user});
  await openSettings(phone);
  await phone.button('Delete account').click();
  await phone.button('Cancel').click();
  assert.equal((await user.get('/me')).displayName, 'Noor');

  await phone.button('Delete account').click();
  await phone.button('Delete my account').click();
  await expect(phone.text('Your account has been deleted.')).toBeVisible();
  assert.equal((await user.request('GET', '/me')).status, 401);
});
