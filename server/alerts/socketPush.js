import DataLoader from 'dataloader';
import {stillHolds} from './kinds.js';

// When a whole room rejoins or answers at once, its phones share a few queries.
const IN_BATCHES = {
  cache: false,
  maxBatchSize: 500,
  batchScheduleFn: run => setTimeout(run, 20),
};

// A message that is already held under its id is left alone, so sending it twice shows it once.
const HOLD = `
  INSERT INTO held_alerts AS held (session_id, collapse_key, id, kind, title, body, link, named_id, expires_at)
  SELECT s.id, m."collapseKey", m.id, m.kind, m.title, m.body, m.link, m."namedId", m."expiresAt"
  FROM json_to_recordset($1) m (
    token text, "userId" uuid, "collapseKey" text, id uuid, kind text, title text, body text, link text,
    "namedId" uuid, "expiresAt" timestamptz
  )
  JOIN device_tokens d ON d.token = m.token AND d.user_id = m."userId"
  JOIN sessions s ON s.id = d.session_id
  WHERE m."namedId" IS NULL OR (SELECT deleted_at IS NULL FROM users WHERE id = m."namedId" FOR KEY SHARE)
  FOR KEY SHARE OF s
  ON CONFLICT (session_id, collapse_key) DO UPDATE
    SET (id, kind, title, body, link, named_id, expires_at) =
      (excluded.id, excluded.kind, excluded.title, excluded.body, excluded.link, excluded.named_id, excluded.expires_at),
      held_at = now(), received = false
    WHERE held.id <> excluded.id`;

export const dropAlertsNaming = (tx, userId, whenLocked = '') =>
  tx.rows(
    `DELETE FROM held_alerts WHERE (session_id, collapse_key) IN (
       SELECT session_id, collapse_key FROM held_alerts WHERE named_id = $1 FOR UPDATE ${whenLocked}
     )`,
    [userId],
  );

/**
 * The PushGateway that needs no vendor. It holds each alert in PostgreSQL, and offers it over
 * the app's own socket, on whichever process that is, until the phone acknowledges it, it expires
 * or it is no longer true.
 */
export const createSocketPush = ({db, clock, sockets, peers, jobs, log}) => {
  const report = err => log.warn({err}, 'alerts left for the next connection');

  const waiting = new DataLoader(async sessionIds => {
    const rows = await db.rows(
      `SELECT session_id, id, kind, title, body, link, collapse_key, expires_at FROM held_alerts
       WHERE session_id = ANY($1) AND NOT received AND expires_at > $2 ORDER BY held_at`,
      [sessionIds, new Date(clock.now())],
    );
    const bySession = new Map(sessionIds.map(id => [id, []]));
    const verdicts = new Map();
    for (const {sessionId, ...alert} of rows) {
      if (!verdicts.has(alert.id)) {
        verdicts.set(alert.id, await stillHolds(db, alert));
      }
      if (verdicts.get(alert.id)) {
        bySession.get(sessionId).push(alert);
      }
    }
    return sessionIds.map(id => bySession.get(id));
  }, IN_BATCHES);

  const receipts = new DataLoader(async received => {
    await db.rows(
      `UPDATE held_alerts SET received = true
       WHERE (session_id, id) IN (SELECT * FROM unnest($1::uuid[], $2::uuid[]))`,
      [received.map(({sessionId}) => sessionId), received.map(({id}) => id)],
    );
    return received;
  }, IN_BATCHES);

  const handOver = async (socket, isWanted = () => true) => {
    const {sessionId} = socket.data.user;
    for (const alert of (await waiting.load(sessionId)).filter(isWanted)) {
      socket.emit('alert', alert, () =>
        receipts.load({sessionId, id: alert.id}).catch(report),
      );
    }
  };
  const handOverTo = (open, isWanted) =>
    Promise.all(open.map(socket => handOver(socket, isWanted))).catch(report);
  const handOverNew = ({userIds, alertIds}) =>
    handOverTo(userIds.flatMap(sockets.ofUser), ({id}) =>
      alertIds.includes(id),
    );

  sockets.io.on('connection', socket => handOverTo([socket]));
  peers.on('alerts:held', handOverNew);
  peers.onGap(() => handOverTo([...sockets.io.sockets.sockets.values()]));
  jobs.every('41 * * * *', 'sweep_alerts', () =>
    db.rows('DELETE FROM held_alerts WHERE expires_at <= $1', [
      new Date(clock.now()),
    ]),
  );

  return {
    // The server's own table of tokens is all the registry that this gateway needs.
    async registerToken() {},

    async send(batch) {
      await db.rows(HOLD, [JSON.stringify(batch)]);
      const distinct = name => [
        ...new Set(batch.map(message => message[name])),
      ];
      const news = {userIds: distinct('userId'), alertIds: distinct('id')};
      peers.tell('alerts:held', news);
      await handOverNew(news);
      return batch.map(() => ({status: 'sent'}));
    },
  };
};
