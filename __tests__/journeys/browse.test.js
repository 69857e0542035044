import {after, afterEach, before, test} from 'node:test';
import {LIMITS} from '@dallal/rules/limits';
import {links} from '@dallal/rules/links';
import {liveShow} from '../../dev/shows.js';
import {until} from '../../dev/waiting.js';
import {expect, startApp} from '../support/browser.js';
import {scrollTo} from '../support/browserScroll.js';
import {HOUR, scheduledShow} from '../support/sales.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePhones());
after(() => app.stop());

test('Home learns by itself that a show went live and that it ended', async () => {
  const seller = await app.person('Faisal');
  const show = await scheduledShow(app, seller, {title: 'Thursday divers'});
  const phone = await app.phone({user: await app.person('Noor')});
  const card = phone.button(/^Thursday divers/);

  await expect(phone.text('No shows yet')).toBeVisible();
  await phone.button("See what's coming").click();
  await expect(card).toContainText('Scheduled');

  await seller.post(`/shows/${show.id}/start`);
  await expect(card).toBeHidden();
  await phone.tab('Live Now').click();
  await expect(card).toContainText('Live');

  await (await seller.connect()).ask('show:end', {showId: show.id});
  await expect(phone.text('No shows yet')).toBeVisible();
});

test('a category lists only its own shows, and learns that one was cancelled', async () => {
  const seller = await app.person('Bader');
  const cars = await scheduledShow(app, seller, {
    title: 'Desert classics',
    categories: ['Cars'],
  });
  await scheduledShow(app, seller, {
    title: 'Gulf rupees',
    categories: ['Coins'],
  });
  const phone = await app.phone({user: await app.person('Noor')});

  await phone.tab('Upcoming').click();
  await expect(phone.button(/^Gulf rupees/)).toBeVisible();
  await phone.button('Cars').click();

  await expect(phone.role('heading', 'Cars')).toBeVisible();
  await expect(phone.button(/^Desert classics/)).toBeVisible();
  await expect(phone.button(/^Gulf rupees/)).toBeHidden();

  await seller.delete(`/shows/${cars.id}`);
  await expect(phone.text('No shows yet')).toBeVisible();
});

test('a list brings its second page when it is scrolled to the end, on a phone that is never idle', async () => {
  const seller = await app.person('Fahad');
  for (let n = 1; n <= LIMITS.pageRows + 1; n += 1) {
    const choices = {title: `Handsets ${n}`, categories: ['Phones'], items: []};
    await scheduledShow(app, seller, choices);
  }
  const phone = await app.phone({user: await app.person('Noor')});
  await phone.page.addInitScript(() => {
    window.requestIdleCallback = (task, options) =>
      options?.timeout ? setTimeout(task, options.timeout) : 1;
  });
  await phone.page.reload();

  await phone.tab('Upcoming').click();
  await phone.button('Phones').click();
  await expect(phone.role('heading', 'Phones')).toBeVisible();
  await scrollTo(phone, `Handsets ${LIMITS.pageRows + 1}`);
});

test('a list whose end is reached during a refresh still brings its second page', async () => {
  const seller = await app.person('Talal');
  const add = n =>
    scheduledShow(app, seller, {
      title: `Chests ${n}`,
      categories: ['Antiques'],
      items: [],
    });
  for (let n = 1; n <= LIMITS.pageRows + 1; n += 1) {
    await add(n);
  }
  const phone = await app.phone({
    user: await app.person('Noor'),
    size: 'small',
  });
  await phone.tab('Upcoming').click();
  await phone.button('Antiques').click();
  await expect(phone.role('heading', 'Antiques')).toBeVisible();
  await phone.text('Chests 1').hover();

  const {sent, release} = await phone.hold(/category=Antiques/);
  await add(LIMITS.pageRows + 2);
  await until(() => sent.length);
  await scrollTo(phone, `Chests ${LIMITS.pageRows}`);
  release();

  await expect(phone.text(`Chests ${LIMITS.pageRows + 1}`)).toBeVisible();
});

test('search finds a lot under another Arabic spelling, and opens it', async () => {
  await scheduledShow(app, await app.person('بو خالد'), {
    items: [{}, {title: 'ساعة أوميغا 15', description: 'مع العلبة والأوراق'}],
  });
  const user = await app.person('نورة', {locale: 'ar'});
  const phone = await app.phone({user, language: 'ar'});

  await phone.button('بحث').click();
  await phone.field('بحث').fill('ساعه اوميغا ١٥');
  await phone.button(/ساعة أوميغا 15/).click();

  await expect(phone.text('القطعة 2 من 2')).toBeVisible();
  await expect(phone.text('مع العلبة والأوراق')).toBeVisible();
});

test('a new search starts at its best match, however far the last was scrolled', async () => {
  const items = Array.from({length: 20}, (_, n) => ({
    title: `Silver dagger ${n + 1}`,
  }));
  await scheduledShow(app, await app.person('Saud'), {items});
  const user = await app.person('Noor');
  const found = async q =>
    (await user.get(`/search?kind=items&q=${q}`)).rows.map(row => row.title);
  const phone = await app.phone({user});

  await phone.button('Search').click();
  await phone.field('Search').fill('silver');
  await scrollTo(phone, (await found('silver')).at(-1));
  await phone.field('Search').fill('dagger');

  await expect(phone.text((await found('dagger'))[0])).toBeInViewport();
});

test("blocking a seller who was found by search hides that seller's shows", async () => {
  await liveShow(await app.person('Qattan Gallery'), {title: 'Old brass'});
  const phone = await app.phone({user: await app.person('Noor')});

  await phone.button('Search').click();
  await phone.field('Search').fill('qattan');
  await phone.tab('Sellers (1)').click();
  await phone.button(/^Qattan Gallery/).click();
  await expect(phone.button(/^Old brass/)).toBeVisible();

  await phone.button('More options').click();
  await phone.button('Block seller').click();
  await phone.button('Block').click();
  await expect(phone.text('No upcoming shows')).toBeVisible();

  await phone.button('Unblock').click();
  await expect(phone.button(/^Old brass/)).toBeVisible();
});

test('a show past its time reads "Running late" until its seller starts it', async () => {
  const seller = await app.person('Waleed');
  const show = await scheduledShow(app, seller, {title: 'Old maps'});
  const user = await app.person('Noor');
  await user.put(`/sellers/${seller.id}/follow`);
  await app.advance(HOUR);
  const phone = await app.phone({user});

  await phone.tab('Following').click();
  await expect(phone.button(/^Old maps/)).toContainText('Running late');
  await phone.button(/^Old maps/).click();
  await expect(phone.role('heading', 'Old maps')).toBeVisible();
  await expect(phone.text('Running late')).toBeVisible();

  await seller.post(`/shows/${show.id}/start`);
  await expect(phone.button('Join live')).toBeVisible();
  await expect(phone.text('Running late')).toBeHidden();
});

test('an alert tapped while the app is closed opens its room, with Home behind it', async () => {
  const show = await liveShow(await app.person('Saud'), {
    title: 'Silver rings',
  });
  const phone = await app.phone({
    user: await app.person('Noor'),
    alertLink: links.room(show.id),
  });

  await phone.button('Leave room').click();

  await expect(phone.button(/^Silver rings/)).toContainText('Live');
});
