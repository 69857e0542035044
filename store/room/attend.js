import {offerAlerts} from '../api/alerts';
import {SERVER_EVENTS} from './events';
import {heard, linkLost, roomLeft} from './slice';

const REJOIN_MS = 2000;
// `offline` needs no timer, because the next `connect` joins.
const NOT_RETRIED = ['offline', 'not_found', 'forbidden'];

/** Keeps the store in step with one show, across lost links. Returns the way to leave. */
export const attend =
  showId =>
  (dispatch, getState, {connection}) => {
    let attending = true;
    let retry;

    const join = async () => {
      const {ok, code} = await connection.request('show:join', {showId});
      clearTimeout(retry);
      if (attending && !ok && !NOT_RETRIED.includes(code)) {
        retry = setTimeout(join, REJOIN_MS * (0.5 + Math.random()));
      }
    };

    const stops = [
      ...Object.keys(SERVER_EVENTS).map(event =>
        connection.on(event, payload => dispatch(heard(event, payload))),
      ),
      connection.on('connect', join),
      connection.on('disconnect', () => dispatch(linkLost())),
    ];
    join();

    return () => {
      attending = false;
      clearTimeout(retry);
      stops.forEach(stop => stop());
      connection.request('show:leave', {showId});
    };
  };

/** A bidder who leaves can hear of a win only by an alert, and a prompt now costs them no bid. */
export const leaveRoom = showId => (dispatch, getState) => {
  const {room} = getState();
  dispatch(roomLeft(showId));
  if (room.showId === showId && room.bidItemId) {
    dispatch(offerAlerts());
  }
};
