import {until} from '../../dev/waiting.js';

/** Connects a socket and records all that it hears. Rejects with the handshake's refusal in `data`. */
export const listenTo = async socket => {
  const heard = [];
  socket.onAny((name, payload) => heard.push({name, payload}));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject).connect(),
  );

  const all = name =>
    heard.filter(event => event.name === name).map(event => event.payload);
  return {
    socket,
    heard,
    all,
    ask: (name, payload) => socket.timeout(30_000).emitWithAck(name, payload),
    /** The newest `name` event that matches, waiting for one if none has come. */
    hear: (name, matches = () => true) =>
      until(() => all(name).findLast(matches), `${name} ${matches}`),
  };
};
