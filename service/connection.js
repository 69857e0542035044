/* global performance */
import {io} from 'socket.io-client';
import {endsSession, refusal} from './refusals.js';
import {createServerClock} from './serverClock.js';

const TIMING = {answerMs: 5000, quietMs: 5000, retryMs: 500, maxRetryMs: 4000};

/**
 * The one owner of the socket. It is told of the session, the network and the
 * foreground, and keeps a link up whenever there can be one.
 *
 * Beside the server's events it announces `connect`, `disconnect` and `status`
 * (connecting, online or offline).
 */
export const createConnection = (serverUrl, timing = TIMING) => {
  const clock = createServerClock();
  const listeners = new Map();
  const wanted = {token: null, hasNetwork: true, inForeground: true};
  let socket = null;
  let status = 'connecting';
  let heardAt = 0;
  let timer;

  const announce = (event, ...payload) =>
    listeners.get(event)?.forEach(listener => listener(...payload));

  const setStatus = next => {
    const previous = status;
    if (next === previous) {
      return;
    }
    status = next;
    announce('status', next);
    if (next === 'online') {
      announce('connect');
    } else if (previous === 'online') {
      announce('disconnect');
    }
  };

  const later = (step, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  };

  const send = (event, payload) =>
    new Promise(resolve => {
      socket
        .timeout(timing.answerMs)
        .emit(event, payload, (lost, answer) =>
          resolve(lost ? refusal('timeout') : answer),
        );
      // Socket.IO holds an emit back when it finds its heartbeat overdue, and
      // sends it after reconnecting. That would be a queued bid.
      if (socket.sendBuffer.length > 0) {
        socket.sendBuffer = [];
        resolve(refusal('offline'));
      }
    });

  /** One round trip both proves the link and sets the clock. */
  const probe = async () => {
    const linkId = socket?.id;
    if (!linkId) {
      return;
    }
    const sentAt = performance.now();
    const {serverTime, code} = await send('clock:read', {});
    if (socket?.id !== linkId) {
      return;
    }
    if (code === 'offline' || (code === 'timeout' && heardAt < sentAt)) {
      reopen('offline');
      return;
    }
    heardAt = performance.now();
    if (serverTime) {
      clock.learn({serverTime, sentAt, answeredAt: heardAt});
      later(probeWhenQuiet, timing.quietMs);
      setStatus('online');
    } else {
      later(probe, timing.retryMs);
    }
  };

  // Socket.IO's own heartbeat takes up to 45 s to notice a dead link.
  const probeWhenQuiet = () => {
    const waitMs = heardAt + timing.quietMs - performance.now();
    if (waitMs > 0) {
      later(probeWhenQuiet, waitMs);
    } else if (wanted.inForeground) {
      probe();
    }
  };

  const open = () => {
    let refusals = 0;
    const onLost = () => {
      clearTimeout(timer);
      // Socket.IO gives up for good once the server has turned it away.
      if (!socket.active) {
        const ceiling = timing.retryMs * 2 ** refusals++;
        later(
          () => socket.connect(),
          Math.min(ceiling, timing.maxRetryMs) * (0.5 + Math.random()),
        );
      }
      setStatus('offline');
    };

    socket = io(serverUrl, {
      auth: {token: wanted.token},
      transports: ['websocket'],
      forceNew: true,
      timeout: timing.answerMs * 2,
      reconnectionDelay: timing.retryMs,
      reconnectionDelayMax: timing.maxRetryMs,
    });
    socket.onAny((event, payload, acknowledge) => {
      heardAt = performance.now();
      clock.catchUp(payload?.serverTime);
      announce(event, payload);
      acknowledge?.();
    });
    socket.on('connect', () => {
      refusals = 0;
      probe();
    });
    socket.on('disconnect', onLost);
    socket.on('connect_error', ({data}) =>
      endsSession(data) ? announce('session:ended', data) : onLost(),
    );
  };

  const reopen = statusMeanwhile => {
    clearTimeout(timer);
    socket?.offAny().off().disconnect();
    socket = null;
    if (wanted.token && wanted.hasNetwork) {
      open();
    }
    setStatus(wanted.hasNetwork ? statusMeanwhile : 'offline');
  };

  return {
    setToken: token => {
      if (token !== wanted.token) {
        wanted.token = token;
        reopen('connecting');
      }
    },

    setNetwork: hasNetwork => {
      if (hasNetwork !== wanted.hasNetwork) {
        wanted.hasNetwork = hasNetwork;
        reopen(wanted.token ? 'offline' : 'connecting');
      }
    },

    // The link stays up in the background for as long as the phone allows,
    // because alerts arrive over it.
    setForeground: inForeground => {
      const returned = inForeground && !wanted.inForeground;
      wanted.inForeground = inForeground;
      if (returned && status === 'online') {
        probe();
      } else if (returned) {
        reopen('connecting');
      }
    },

    /** Resolves to the answer, `offline` (never sent) or `timeout` (in doubt). */
    request: async (event, payload = {}) => {
      if (status !== 'online') {
        return refusal('offline');
      }
      const answer = await send(event, payload);
      if (answer.code === 'timeout') {
        probe();
      }
      return answer;
    },

    on: (event, listener) => {
      listeners.set(event, [...(listeners.get(event) ?? []), listener]);
      return () => {
        listeners.set(
          event,
          listeners.get(event).filter(other => other !== listener),
        );
      };
    },

    serverNow: clock.now,
  };
};
