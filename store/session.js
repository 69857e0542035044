import {createSlice} from '@reduxjs/toolkit';

const signedOut = {token: null, user: null, notice: null};

const session = createSlice({
  name: 'session',
  // A retired token belongs to a sign-out that the server has yet to hear of.
  initialState: {...signedOut, retiredTokens: []},
  reducers: {
    sessionStarted: (state, {payload: {token, user}}) => ({
      ...state,
      ...signedOut,
      token,
      user,
    }),
    /** The payload, if any, is what Sign-in tells the user: {code, reason?}. */
    sessionEnded: (state, {payload: notice = null}) => ({
      ...state,
      ...signedOut,
      notice,
    }),
    tokenRetired: state => {
      if (state.token) {
        state.retiredTokens.push(state.token);
      }
    },
    tokenRevoked: (state, {payload: token}) => {
      state.retiredTokens = state.retiredTokens.filter(kept => kept !== token);
    },
    userChanged: (state, {payload: user}) => {
      // An answer can arrive after its user has signed out.
      if (state.token && (state.user?.id ?? user.id) === user.id) {
        state.user = {...state.user, ...user};
      }
    },
  },
  selectors: {
    selectToken: state => state.token,
    selectRetiredTokens: state => state.retiredTokens,
    selectMe: state => state.user,
    selectNotice: state => state.notice,
    selectHasProfile: ({user}) => Boolean(user?.displayName && user.phone),
  },
});

export const {sessionStarted, sessionEnded, tokenRevoked, userChanged} =
  session.actions;
export const {
  selectToken,
  selectRetiredTokens,
  selectMe,
  selectNotice,
  selectHasProfile,
} = session.selectors;

/** The phone forgets its user at once, whether or not the server is in reach. */
export const signOut = () => dispatch => {
  dispatch(session.actions.tokenRetired());
  dispatch(sessionEnded());
};

// Not an endpoint: the server ends the session before it answers, and the end
// of a session abandons every endpoint's call.
export const deleteAccount =
  () =>
  async (dispatch, getState, {http}) => {
    await http.delete('/me');
    dispatch(sessionEnded({code: 'deleted'}));
  };

export default session.reducer;
