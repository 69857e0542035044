import {LIMITS} from '@dallal/rules/limits';
import {Server} from 'socket.io';
import {z} from 'zod';
import {createRateLimit} from './rate.js';
import {asRefusal, check, found, refuse} from './refusal.js';
import {createTurnstile} from './turnstile.js';

const HANDSHAKES_IN_A_TURN = 2;
const OK = {ok: true};

export const userRoom = userId => `user:${userId}`;
export const showRoom = showId => `show:${showId}`;

/** Socket.IO, with one door for events: each is rate-limited, checked and acknowledged, whatever it holds. */
export const createSockets = ({http, clock, log}) => {
  const admit = createTurnstile(HANDSHAKES_IN_A_TURN);
  const io = new Server(http.server, {
    serveClient: false,
    maxHttpBufferSize: LIMITS.socketBytes,
    // The defaults take up to 45 s to notice a dead link.
    pingInterval: 8000,
    pingTimeout: 7000,
    connectTimeout: 15_000,
    // When a whole room rejoins at once, bids go between its handshakes.
    allowRequest: (request, decide) => admit().then(() => decide(null, true)),
  });
  const events = new Map();
  const usualRate = createRateLimit(LIMITS.eventRate);

  const answer = async (socket, name, payload) => {
    const arrivedAt = clock.now();
    const {user} = socket.data;
    try {
      const {schema, rate = usualRate, handle} = found(events.get(name));
      if (!rate(user.id, arrivedAt)) {
        return refuse('rate_limited').body;
      }
      return (
        (await handle(check(schema, payload), {socket, user, arrivedAt})) ?? OK
      );
    } catch (error) {
      return asRefusal(error, log).body;
    }
  };

  io.on('connection', socket => {
    socket.join(userRoom(socket.data.user.id));
    socket.onAny((name, ...args) => {
      const acknowledge =
        typeof args.at(-1) === 'function' ? args.pop() : undefined;
      answer(socket, name, args[0] ?? {}).then(acknowledge);
    });
  });

  const sockets = {
    io,
    eventNames: () => [...events.keys()],
    rateOf: name => events.get(name).rate ?? usualRate,

    /**
     * `handle(payload, {socket, user, arrivedAt})` is called in order of arrival. It gives the
     * acknowledgement, or nothing for `{ok: true}`, or throws a refusal.
     */
    on(name, {schema = z.object({}), rate}, handle) {
      events.set(name, {schema, rate, handle});
    },

    /** The sockets that a user has open on this process. */
    ofUser: userId =>
      [...(io.sockets.adapter.rooms.get(userRoom(userId)) ?? [])].map(id =>
        io.sockets.sockets.get(id),
      ),
  };

  sockets.on('clock:read', {}, (_, {arrivedAt}) => ({
    ok: true,
    serverTime: new Date(arrivedAt).toISOString(),
  }));

  return sockets;
};
