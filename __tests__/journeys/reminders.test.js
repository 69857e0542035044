import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {links} from '@dallal/rules/links';
import {stripDirectionMarks} from '@dallal/rules/text';
import {draftShow} from '../../dev/shows.js';
import {until} from '../../dev/waiting.js';
import {expect, startApp} from '../support/browser.js';
import {HOUR, people, scheduledShow} from '../support/sales.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

const exactnessOn = phone => async () =>
  (await phone.record()).scheduled.map(({exact}) => exact);

const allowAlarmsAndReturn = async phone => {
  await until(async () => (await phone.record()).settingsOpened);
  await phone.set({alarms: 'granted'});
  await phone.page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
};

const remindWithoutAlarms = async () => {
  const [seller, user] = await people(app, 'Faisal', 'Noor');
  const show = await scheduledShow(app, seller);
  const phone = await app.phone({
    user,
    link: links.show(show.id),
    alarms: 'blocked',
  });
  await phone.button('Remind me').click();
  await expect(phone.text('Get reminders on time?')).toBeVisible();
  await expect.poll(exactnessOn(phone)).toEqual([false]);
  return phone;
};

test('the first reminder asks for exact alarms, and becomes exact once they are allowed', async () => {
  const phone = await remindWithoutAlarms();
  await phone.button('Open Settings').click();
  await allowAlarmsAndReturn(phone);
  await expect.poll(exactnessOn(phone)).toEqual([true]);
});

test('someone who declines exact alarms is not asked again, and finds them in Settings', async () => {
  const phone = await remindWithoutAlarms();
  await phone.button('Not now').click();
  await phone.button('Reminder set').click();
  await expect.poll(exactnessOn(phone)).toEqual([]);

  await phone.page.reload();
  await phone.button('Remind me').click();
  await expect.poll(exactnessOn(phone)).toEqual([false]);
  await phone.button('Back').click();
  await phone.tab('Account').click();
  await phone.button('Settings').click();
  await phone.button('Turn on').click();
  await allowAlarmsAndReturn(phone);
  await expect(phone.button('Turn on')).toBeHidden();
});

test("the phone's own reminder promises nothing, and opens the show as it now is", async () => {
  const [seller, user] = await people(app, 'Faisal', 'Noor');
  const {id} = await draftShow(seller, {title: 'Pearl night'});
  const day = new Date(app.clock.now() + 72 * HOUR).toISOString().slice(0, 10);
  const moveTo = time =>
    seller.post(`/shows/${id}/schedule`, {scheduledAt: `${day}T${time}+03:00`});
  await moveTo('20:00');
  await user.put(`/shows/${id}/reminder`);
  const phone = await app.phone({user});
  const {title, body, link} = await until(
    async () => (await phone.record()).scheduled[0],
  );
  assert.deepEqual([title, body].map(stripDirectionMarks), [
    'Reminder: Pearl night',
    'Planned for 8:00\u00a0PM (GMT+3) when we last checked. Tap for the latest.',
  ]);

  const tapAfter = async change => {
    await app.closePhones();
    await change();
    return app.phone({user, alertLink: link});
  };
  const moved = await tapAfter(() => moveTo('21:30'));
  await expect(moved.text(/9:30\sPM/)).toBeVisible();
  const cancelled = await tapAfter(() => seller.delete(`/shows/${id}`));
  await expect(cancelled.text('Cancelled')).toBeVisible();
});
