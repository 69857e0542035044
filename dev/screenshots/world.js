import {LIMITS} from '@dallal/rules/limits';
import {enter} from '../../__tests__/support/auction.js';
import {BIDDERS, SHOWS, watchShow} from '../sample/catalogue.js';
import {stockShow} from '../sample/stock.js';

const WORDS = {
  en: {
    names: ['Faisal Watches', 'Noor', 'Daniel', 'Huda'],
    praise: 'Exactly as shown, and ready the next morning.',
    complaint: 'The dial does not look original.',
    titles: [
      'Thursday night watches',
      'Gold watches of the seventies',
      'Chronographs only',
      'Weekend collectors’ sale',
    ],
    search: 'watches',
  },
  ar: {
    names: ['ساعات فيصل', 'نورة', 'بو خالد', 'هدى'],
    praise: 'مطابقة للوصف، واستلمتها في اليوم التالي.',
    complaint: 'الميناء لا يبدو أصليًا.',
    titles: [
      'سهرة الساعات النادرة',
      'الساعات الذهبية من السبعينات',
      'ليلة الكرونوغراف',
      'مزاد نهاية الأسبوع',
    ],
    search: 'الساعات',
  },
};
const HIGHEST_PRICE = '999999.999';

/**
 * An evening in full swing, with something on every screen. An `extreme` one has the longest
 * names and titles, and the widest prices.
 */
export const buildWorld = async (app, {language, extreme}) => {
  const words = WORDS[language];
  const fit = (text, limit) =>
    extreme ? `${text.padEnd(limit - 1, ` ${text}`)}!` : text;
  const [seller, buyer, rival, operator] = await Promise.all(
    words.names.map((name, index) =>
      app.person(fit(name, LIMITS.name), {
        locale: language,
        identifier: index === 3 ? 'operator@dallal.example' : undefined,
      }),
    ),
  );

  const plan = watchShow(language);
  const lots = plan.lots.map(lot => ({
    ...lot,
    title: fit(lot.title, LIMITS.title),
  }));
  const stock = (turn, more) =>
    stockShow(seller, {
      ...plan,
      title: fit(words.titles[turn], LIMITS.title),
      lots: [...lots.slice(turn), ...lots.slice(0, turn)],
      ...more,
    });
  const goLive = async turn => {
    const show = await stock(turn);
    await seller.post(`/shows/${show.id}/start`);
    const [host, ...guests] = await Promise.all(
      [seller, buyer, rival].map(user => enter(app, user, show)),
    );
    const bidOn = async ({id: itemId, startPrice}, [first, second]) => {
      await host.does('lot:open', {itemId, timerSec: LIMITS.timerMax});
      await first.does('bid:place', {itemId, amount: startPrice});
      await second.does('bid:place', {
        itemId,
        amount: extreme ? HIGHEST_PRICE : Number(startPrice) + 65,
      });
    };
    return {...show, host, guests, bidOn};
  };

  const past = await goLive(3);
  for (const [index, item] of past.items.slice(0, 3).entries()) {
    await past.bidOn(item, index < 2 ? past.guests.toReversed() : past.guests);
    await past.host.does('lot:close', {itemId: item.id});
  }
  await past.host.does('show:end', {showId: past.id});
  const [rated, unrated, abandoned] = past.items.map(
    item => `/items/${item.id}`,
  );
  await seller.post(`${rated}/complete`);
  await seller.post(`${unrated}/complete`);
  await buyer.post(`${rated}/rating`, {stars: 5, comment: words.praise});
  await seller.post(`${abandoned}/fall-through`);
  await seller.post(`${abandoned}/offer`);

  for (const other of extreme ? [] : SHOWS.slice(1, 4)) {
    const owner = await app.person(other.seller.name);
    const show = await stockShow(owner, {
      ...other,
      lots: other.lots.slice(0, 1),
    });
    await owner.post(`/shows/${show.id}/start`);
    await enter(app, rival, show);
  }

  const draft = await stock(2);
  const upcoming = await stock(1, {inHours: 23});
  if (extreme) {
    for (const {items} of [draft, upcoming]) {
      await seller.patch(`/items/${items[0].id}`, {
        startPrice: HIGHEST_PRICE,
        reservePrice: HIGHEST_PRICE,
      });
    }
  }
  const live = await goLive(0);
  await live.bidOn(live.items[0], live.guests);
  const talkers = BIDDERS.filter(({locale}) => locale === language);
  for (const round of [0, 1]) {
    for (const [index, guest] of live.guests.entries()) {
      await guest.say(talkers[index].lines[round]);
    }
  }

  await buyer.put(`/sellers/${seller.id}/follow`);
  await buyer.put(`/shows/${upcoming.id}/reminder`);
  await seller.put(`/users/${operator.id}/block`);
  await seller.put('/me/muted-words', {words: ['replica', 'تقليد']});
  await rival.post('/reports', {
    targetType: 'show',
    targetId: upcoming.id,
    reason: words.complaint,
  });

  return {
    app,
    language,
    words,
    seller,
    buyer,
    operator,
    past,
    draft,
    upcoming,
    live,
  };
};
