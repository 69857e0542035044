import {createSessions} from '../../server/accounts/sessions.js';
import {createClient} from '../client.js';
import {createCrowd} from './bidders.js';
import {BIDDERS, SHOWS} from './catalogue.js';
import {createHost} from './host.js';

const TURN_MS = 1500;

/** Scripted sellers and bidders, who use the public API. They carry on from whatever an earlier run left. */
export const runSample = async server => {
  const keepTakingTurns = takeTurn =>
    takeTurn()
      .catch(
        error =>
          server.http.server.listening &&
          console.error(`Sample: ${error.message}`),
      )
      .finally(() => setTimeout(keepTakingTurns, TURN_MS, takeTurn));

  // Sessions are begun directly, since a restart on each change would soon use up the hour's codes.
  const sessions = createSessions({...server, jobs: {every() {}}});
  const enrol = async ({name, locale}, index) => {
    const {id} = await server.db.row(
      `INSERT INTO users (auth_subject, locale, created_at) VALUES ($1, $2, now())
       ON CONFLICT (auth_subject) DO UPDATE SET locale = $2 RETURNING id`,
      [`sample${index + 1}@dallal.example`, locale],
    );
    const client = createClient(server.url, await sessions.begin(id));
    await client.request('PATCH', '/me', {
      displayName: name,
      phone: `+965${55_500_001 + index}`,
    });
    return {...client, id, line: client.socket().connect()};
  };

  const cast = await Promise.all(
    [...SHOWS.map(show => show.seller), ...BIDDERS].map(enrol),
  );
  const bidders = BIDDERS.map((part, index) => ({
    ...part,
    ...cast[SHOWS.length + index],
  }));
  await Promise.all(
    SHOWS.map((show, index) => keepTakingTurns(createHost(cast[index], show))),
  );
  await keepTakingTurns(createCrowd(bidders));
};
