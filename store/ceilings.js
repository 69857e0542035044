import {api} from './api/base';
import {askUntilAnswered, pause} from './doubt';
import {selectToken} from './session';

// Time for the server to store what arrived at the last moment.
const STORING_MS = 1000;

/**
 * Reads a show once an unanswered maximum or budget can no longer change it.
 * Gives null if the user has signed out meanwhile.
 */
export const readSettledShow =
  (showId, expiresAt) =>
  async (dispatch, getState, {connection, http}) => {
    const token = selectToken(getState());
    await pause(Date.parse(expiresAt) + STORING_MS - connection.serverNow());
    const show = await askUntilAnswered(
      () => http.get(`/shows/${showId}`).catch(refusal => refusal),
      () => selectToken(getState()) === token,
    );
    dispatch(api.util.invalidateTags([{type: 'Show', id: showId}]));
    return show;
  };
