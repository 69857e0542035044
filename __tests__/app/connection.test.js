/** @jest-environment node */
import {createServer} from 'node:http';
import {performance} from 'node:perf_hooks';
import {Server} from 'socket.io';
import {createConnection} from '../../service/connection';
import {createServerClock} from '../../service/serverClock';
import {until} from '../../dev/waiting';

// React Native's preset puts the wall clock in place of the monotonic one.
global.performance = performance;

const HOUR = 3_600_000;
const SERVER_TIME = '2031-03-01T20:30:00.000Z';
const PATIENT = {answerMs: 30_000, quietMs: HOUR, retryMs: 5, maxRetryMs: 20};

let server;
let connection;
let events;

/** A Socket.IO server that can be told to refuse a handshake or to fall silent. */
const serve = async (port = 0) => {
  const http = createServer();
  const io = new Server(http);
  const script = {io, tokens: [], bids: [], refusals: []};
  io.use((socket, next) => {
    script.tokens.push(socket.handshake.auth.token);
    const data = script.refusals.shift();
    next(data && Object.assign(new Error(data.code), {data}));
  });
  io.on('connection', socket => {
    socket.use((packet, next) => socket.data.silent || next());
    socket.on('clock:read', (_, answer) =>
      answer({ok: true, serverTime: SERVER_TIME}),
    );
    socket.on('bid:place', ({amount}, answer) => {
      script.bids.push(amount);
      answer({ok: true});
    });
  });
  await new Promise(resolve => http.listen(port, '127.0.0.1', resolve));
  return {
    ...script,
    port: http.address().port,
    sockets: () => [...io.sockets.sockets.values()],
  };
};

const signIn = timing => {
  connection = createConnection(`http://127.0.0.1:${server.port}`, {
    ...PATIENT,
    ...timing,
  });
  ['connect', 'disconnect'].forEach(name =>
    connection.on(name, () => events.push(name)),
  );
  connection.setToken('noor');
};
const next = event => new Promise(resolve => connection.on(event, resolve));
const connected = timing => {
  signIn(timing);
  return next('connect');
};
const bid = amount => connection.request('bid:place', {amount});
const fallSilent = () =>
  server.sockets().forEach(({data}) => (data.silent = true));

beforeEach(async () => {
  server = await serve();
  events = [];
});
afterEach(async () => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  connection?.setToken(null);
  await server.io.close();
});

test('each sign-in has a socket of its own, and listeners outlive it', async () => {
  await connected();
  const heard = next('viewers');
  connection.setToken('faisal');
  await next('connect');
  await until(() => server.sockets().length === 1);
  server.io.emit('viewers', {count: 3});

  expect(await heard).toEqual({count: 3});
  expect(server.tokens).toEqual(['noor', 'faisal']);
});

test('a bid made offline is refused at once and never sent later', async () => {
  await connected();
  connection.setNetwork(false);
  expect(await bid(100)).toMatchObject({code: 'offline'});
  connection.setNetwork(true);
  await next('connect');

  expect(await bid(105)).toEqual({ok: true});
  expect(server.bids).toEqual([105]);
  expect(events).toEqual(['connect', 'disconnect', 'connect']);
});

test('a bid made as the phone wakes, with the heartbeat overdue, is not queued', async () => {
  await connected();
  const waking = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR);
  const answer = bid(100);
  waking.mockRestore();
  await next('connect');

  await bid(105);
  expect(server.bids).toEqual([105]);
  expect(await answer).toMatchObject({code: 'offline'});
});

test('a bid whose link drops before the answer is in doubt', async () => {
  await connected();
  fallSilent();
  const answer = bid(100);
  connection.setNetwork(false);
  expect(await answer).toMatchObject({code: 'timeout'});
});

test.each([
  ['a quiet spell', {quietMs: 20}, () => {}],
  ['an unanswered bid', {}, () => bid(100)],
  [
    'a return to the foreground',
    {},
    () => [false, true].forEach(connection.setForeground),
  ],
])('a dead link is found and replaced after %s', async (_, timing, act) => {
  await connected({answerMs: 400, ...timing});
  fallSilent();
  act();
  await next('connect');
  expect(events).toEqual(['connect', 'disconnect', 'connect']);
});

test('it comes back after a planned restart', async () => {
  await connected();
  server.io.disconnectSockets();
  await next('disconnect');
  await server.io.close();
  server = await serve(server.port);

  await until(async () => (await bid(100)).ok);
  expect(server.bids).toEqual([100]);
});

test('it tries again while the handshake answers "unavailable"', async () => {
  server.refusals.push({code: 'unavailable'}, {code: 'unavailable'});
  await connected();
  expect(server.tokens).toHaveLength(3);
});

test.each([{code: 'unauthorized'}, {code: 'suspended', reason: 'Fakes'}])(
  'a handshake refused as $code ends the session',
  async refusal => {
    server.refusals.push(refusal);
    signIn();
    expect(await next('session:ended')).toEqual(refusal);
    expect(events).toEqual([]);
  },
);

test('an alert is acknowledged, so that the server stops offering it', async () => {
  await connected();
  const heard = next('alert');
  await server.sockets()[0].emitWithAck('alert', {title: 'You won'});
  expect(await heard).toEqual({title: 'You won'});
});

test("the server's time holds whatever the phone's clock says", async () => {
  const startedAt = performance.now();
  await connected();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() - HOUR);

  const sinceReading = connection.serverNow() - Date.parse(SERVER_TIME);
  expect(sinceReading).toBeGreaterThanOrEqual(0);
  expect(sinceReading).toBeLessThanOrEqual(performance.now() - startedAt + 1);
});

test('an event stamped later than the clock moves it on, and an old one does not', async () => {
  await connected();
  const later = Date.parse(SERVER_TIME) + HOUR;
  for (const serverTime of [new Date(later).toISOString(), SERVER_TIME]) {
    server.io.emit('lot:state', {serverTime});
    await next('lot:state');
    expect(connection.serverNow()).toBeGreaterThanOrEqual(later);
  }
});

test('a slow reading of the clock counts only when it contradicts a quick one', () => {
  jest.spyOn(performance, 'now').mockReturnValue(0);
  const clock = createServerClock();
  const read = (serverMs, sentAt, answeredAt) => {
    clock.learn({
      serverTime: new Date(serverMs).toISOString(),
      sentAt,
      answeredAt,
    });
    return clock.now();
  };

  expect(read(5010, 0, 20)).toBe(5000);
  expect(read(6010, 1000, 3000)).toBe(5000);
  expect(read(HOUR + 10_000, 4000, 6000)).toBe(HOUR + 5000);
});

test('a phone waits five seconds for the answer to a bid, and no less', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'performance']});
  connection = createConnection(`http://127.0.0.1:${server.port}`);
  connection.setToken('noor');
  await next('connect');
  fallSilent();
  const answered = jest.fn();
  bid(100).then(answered);

  await jest.advanceTimersByTimeAsync(4999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered.mock.calls).toMatchObject([[{code: 'timeout'}]]);
});
