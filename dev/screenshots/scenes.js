import {randomInt} from 'node:crypto';
import {links} from '@dallal/rules/links';

/**
 * Every screen and main sheet, as walks through the app. `scene(name)` marks what is on screen,
 * `tap(key)` presses the control named by that string, and `visit(key, name)` does both and
 * comes back. A walk is taken `as` a person of world.js. The rooms come first, while
 * their lot is still open.
 */
export const WALKS = [
  {
    as: 'buyer',
    link: ({live}) => links.room(live.id),
    async walk({phone, scene, visit, named}) {
      await phone
        .role('button', named('room.bid.quick'), {disabled: false})
        .first()
        .waitFor();
      await scene('room');
      await visit('room.bid.custom', 'custom-bid');
      await visit('room.rail.lots', 'room-lots');
      await visit('room.rail.maximum', 'secret-maximum');
      await visit('room.rail.budget', 'budget');
      await phone.goOffline();
      await scene('room-offline');
    },
  },
  {
    as: 'seller',
    link: ({live}) => links.room(live.id),
    async walk({phone, scene, tap, visit, named}) {
      await phone
        .role('button', named('room.host.close'), {disabled: false})
        .waitFor();
      await scene('host-room');
      await visit('room.rail.lots', 'host-queue');
      await visit('room.rail.bids', 'host-bids');
      await tap('room.end.action');
      await scene('end-show');
    },
  },
  {
    async walk({phone, scene, tap, field}, {app}) {
      const email = `noor${randomInt(10_000)}@example.com`;
      await field('entry.email').fill(email);
      await scene('sign-in');
      await tap('entry.sendCode');
      await field('entry.code').waitFor();
      await scene('sign-in-code');
      await field('entry.code').fill(app.inbox.codeFor(email));
      await field('entry.profile.name').waitFor();
      await scene('profile-setup');
      await phone.button(/965/).click();
      await scene('country-codes');
    },
  },
  {
    as: 'buyer',
    async walk(
      {phone, scene, tap, tapText, visit, back},
      {words, upcoming, seller},
    ) {
      await scene('home');
      await visit('kit.categories.Watches', 'category');
      await tap('kit.search');
      await phone.onTop(phone.page.locator('input')).fill(words.search);
      await phone.text(upcoming.title).first().waitFor();
      await scene('search');
      await back();
      await tap('browse.feed.upcoming.tab');
      await scene('upcoming');
      await tapText(upcoming.title);
      await scene('show-detail');
      await visit('browse.show.report', 'report');
      await tapText(upcoming.items[0].title);
      await scene('lot');
      await back();
      await tapText(seller.displayName);
      await scene('seller-profile');
      await back();
      await back();
      await tap('shell.tabs.Won');
      await scene('won');
      await visit('kit.contact.messagePerson', 'message-seller');
      await visit('wins.rating.open', 'rate-seller');
      await tap('shell.tabs.Account');
      await visit('me.rows.Reminders.title', 'reminders');
      await visit('me.rows.Following.title', 'following');
    },
  },
  {
    as: 'seller',
    link: ({past}) => links.results(past.id),
    async walk({phone, scene, tap, tapText, visit, back, named}, {draft}) {
      await scene('results');
      await visit('selling.results.byBuyer.name', 'results-by-buyer');
      await tap('shell.tabs.Account');
      await scene('account');
      await visit('me.editProfile', 'edit-profile');
      await tap('me.rows.Settings.title');
      await scene('settings');
      await visit('me.blocked.title', 'blocked-users');
      await visit('me.muted.title', 'muted-words');
      await visit('me.delete.row', 'delete-account');
      await back();
      await tap('shell.tabs.MyShows');
      await scene('my-shows');
      await visit('selling.optionsFor', 'show-actions');
      await visit('selling.myShows.create', 'show-editor');
      await phone.text(named('selling.myShows.private')).click();
      await tap('selling.show.items');
      await scene('show-items');
      await visit('selling.actions.schedule', 'schedule');
      await tapText(draft.items[0].title);
      await scene('item-editor');
    },
  },
  {
    as: 'operator',
    async walk({scene, tap}) {
      await tap('shell.tabs.Account');
      await tap('me.rows.Reports.title');
      await scene('reports');
      await tap('operator.decide');
      await scene('report-actions');
    },
  },
];
