import {LIMITS} from '@dallal/rules/limits';
import {asRefusal, Refusal, refuse} from '../core/refusal.js';
import {hashToken} from './sessions.js';

const RECHECK_EVERY_MS = 60_000;
const RECHECK_SLICE = 200;

/** Lets in only callers with a session: every socket, and every route that is not marked `public`. */
export const addGate = (
  {http, sockets, peers, clock, log, onStart, onStop},
  {sessions},
) => {
  http.decorateRequest('user', null);
  http.addHook('onRequest', async request => {
    const {config} = request.routeOptions;
    if (!config.public && !request.is404) {
      const token =
        /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';
      request.user = await sessions.identify(hashToken(token), config);
    }
  });

  const admit = async socket => {
    const {token} = socket.handshake.auth;
    socket.data.user = await sessions.identify(
      hashToken(typeof token === 'string' ? token : ''),
    );
    // Handshakes answered by one query take turns, so that each counts those before it.
    await new Promise(setImmediate);
    if (sockets.ofUser(socket.data.user.id).length >= LIMITS.socketsPerUser) {
      throw refuse('too_many_sockets');
    }
  };

  sockets.io.use((socket, next) =>
    admit(socket).then(next, error => {
      const {body} = asRefusal(error, log);
      next(Object.assign(new Error(body.error), {data: body}));
    }),
  );

  const recheck = async socket => {
    try {
      socket.data.user = await sessions.identify(socket.data.user.tokenHash);
    } catch (error) {
      if (error instanceof Refusal) {
        socket.emit('session:ended', error.body);
        socket.disconnect(true);
      } else {
        log.debug({err: error}, 'session left for the next round of checks');
      }
    }
  };
  const recheckUser = userId =>
    Promise.all(sockets.ofUser(userId).map(recheck));
  const recheckAll = async () => {
    const open = [...sockets.io.sockets.sockets.values()];
    while (open.length > 0) {
      await Promise.all(open.splice(-RECHECK_SLICE).map(recheck));
    }
  };

  // Word of a sign-out can be lost at either end, so all sockets are also checked in rounds.
  let cancelRound;
  const scheduleRound = () => {
    cancelRound = clock.after(RECHECK_EVERY_MS, () => {
      scheduleRound();
      recheckAll();
    });
  };
  onStart(scheduleRound);
  onStop(() => cancelRound?.());
  peers.on('account:changed', recheckUser);
  peers.onGap(recheckAll);

  return {
    /** Brings the user's sockets, on every process, in line with their account and sessions. */
    accountChanged(userId) {
      peers.tell('account:changed', userId);
      return recheckUser(userId);
    },
  };
};
