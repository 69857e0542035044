import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {compileFunction} from 'node:vm';
import {configureStore} from '@reduxjs/toolkit';
import {build} from 'esbuild';
import {until} from '../../dev/waiting.js';

const APP_FILES = [
  'service/connection',
  'store/room/attend',
  'store/room/bidding',
  'store/room/slice',
];
const RECORDED = [
  'room:snapshot',
  'lot:state',
  'lot:result',
  'alert',
  'session:ended',
];

// The app's imports name no file extension, so Node cannot load them as they are.
const {outputFiles} = await build({
  stdin: {
    contents: `module.exports = {${APP_FILES.map(file => `...require('./${file}')`)}}`,
    resolveDir: fileURLToPath(new URL('../..', import.meta.url)),
  },
  bundle: true,
  packages: 'external',
  platform: 'node',
  write: false,
});
const install = compileFunction(outputFiles[0].text, [
  'module',
  'require',
  'Date',
]);

const dateOffBy = ms =>
  class extends Date {
    static now = () => Date.now() + ms;

    constructor(time = Date.now() + ms) {
      super(time);
    }
  };

/** The app's own connection, room store and bidding, with no screen, attending one show. */
export const startPhone = (serverUrl, user, {showId, clockOffMs = 0}) => {
  const app = {};
  install(app, createRequire(import.meta.url), dateOffBy(clockOffMs));
  const {createConnection, attend, placeBid, roomEntered} = app.exports;

  const connection = createConnection(serverUrl);
  const store = configureStore({
    reducer: {room: app.exports.default},
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: {connection}},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const room = () => store.getState().room;
  const heard = Object.fromEntries(RECORDED.map(name => [name, []]));
  RECORDED.forEach(name =>
    connection.on(name, payload => heard[name].push(payload)),
  );
  const bids = [];

  store.dispatch(roomEntered({showId, userId: user.id}));
  const leave = store.dispatch(attend(showId));
  connection.setToken(user.token);

  return {
    id: user.id,
    room,
    /** `{bidId, amount, wasDoubted, answer}` for each bid made, as the audit takes them. */
    bids,
    ask: connection.request,
    serverNow: connection.serverNow,
    all: name => heard[name],

    /** Taps as soon as the app allows it, and gives the bid, whose `answer` comes later. */
    async tap(overMinimum = 0) {
      const {itemId, minimum} = await until(() => {
        const {joined, awaitsLot, lot, ownBids} = room();
        return joined && !awaitsLot && lot && !ownBids[lot.itemId] && lot;
      }, 'the bid buttons');
      const bid = {amount: (Number(minimum) + overMinimum).toFixed(3)};
      store
        .dispatch(
          placeBid({itemId, ...bid}, () => {
            bid.wasDoubted = true;
          }),
        )
        .then(answer => Object.assign(bid, {answer}));
      bid.bidId = room().ownBids[itemId].bidId;
      bids.push(bid);
      return bid;
    },

    switchOff() {
      leave();
      connection.setToken(null);
      // The app would go on asking after a bid in doubt.
      Object.keys(room().ownBids).forEach(itemId =>
        store.dispatch(app.exports.bidRefused({itemId})),
      );
    },
  };
};

/** The answer that the app gave its user in the end: "ok", or the refusal's code. */
export const outcomeOf = async bid =>
  (await until(() => bid.answer, 'the answer to a bid')).code ?? 'ok';
