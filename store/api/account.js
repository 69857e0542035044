import {selectMe, sessionStarted, userChanged} from '../session';
import {api} from './base';

// A refusal needs nothing here: it reaches the caller through the hook.
const onSuccess =
  toAction =>
  (arg, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) => dispatch(toAction(data)),
      () => {},
    );

const patchMe = data => ({url: '/me', method: 'patch', data});

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    signInMethods: build.query({
      query: () => ({url: '/auth/methods'}),
    }),
    requestCode: build.mutation({
      query: data => ({url: '/auth/request', method: 'post', data}),
    }),
    verifyCode: build.mutation({
      query: data => ({url: '/auth/verify', method: 'post', data}),
      onQueryStarted: onSuccess(sessionStarted),
    }),
    me: build.query({
      query: () => ({url: '/me'}),
      providesTags: ['Me'],
      onQueryStarted: onSuccess(userChanged),
    }),
    saveProfile: build.mutation({
      query: patchMe,
      invalidatesTags: ['Seller', 'Shows', 'Show'],
      onQueryStarted: onSuccess(userChanged),
    }),
    /** A switch moves at once, and moves back if the server is not told. */
    setPreferences: build.mutation({
      query: patchMe,
      onQueryStarted: (change, {dispatch, getState, queryFulfilled}) => {
        const me = selectMe(getState());
        const before = Object.fromEntries(
          Object.keys(change).map(name => [name, me[name]]),
        );
        dispatch(userChanged({id: me.id, ...change}));
        queryFulfilled.catch(() =>
          dispatch(userChanged({id: me.id, ...before})),
        );
      },
    }),
  }),
});

export const {
  useSignInMethodsQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSaveProfileMutation,
  useSetPreferencesMutation,
} = accountApi;
