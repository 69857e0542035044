import {expiring} from '../doubt';
import {api, pagedQuery} from './base';
import {showsApi} from './shows';

const switchAt = urlOf => arg => ({
  url: urlOf(arg),
  method: arg.on ? 'put' : 'delete',
});

const overSocket =
  (event, payloadOf) =>
  async (arg, {extra: {connection}}) => {
    const payload = expiring(payloadOf(arg), connection);
    const answer = await connection.request(event, payload);
    return answer.ok
      ? {data: answer}
      : {error: {...answer, expiresAt: payload.expiresAt}};
  };

// A show can hold hundreds of items, so a saved change is written into the
// cached copy instead of fetching it all again.
const patchShow =
  change =>
  async (arg, {dispatch, queryFulfilled}) => {
    const {getRunningQueryThunk, invalidateTags, updateQueryData} =
      showsApi.util;
    const saved = await queryFulfilled.then(
      () => true,
      () => false,
    );
    if (saved) {
      dispatch(
        updateQueryData('show', arg.showId, show => {
          change(show, arg);
        }),
      );
    }
    // A lost answer may hide a saved change, and a fetch under way may predate it.
    if (!saved || dispatch(getRunningQueryThunk('show', arg.showId))) {
      dispatch(invalidateTags([{type: 'Show', id: arg.showId}]));
    }
  };

const patchItem = fieldsOf =>
  patchShow((show, arg) =>
    show.items
      .filter(item => item.id === arg.itemId)
      .forEach(item => Object.assign(item, fieldsOf(arg))),
  );

const browseApi = api.injectEndpoints({
  endpoints: build => ({
    feed: pagedQuery(build, {
      query: params => ({url: '/shows', params}),
      providesTags: ['Shows'],
    }),
    search: pagedQuery(build, {
      query: params => ({url: '/search', params}),
      providesTags: ['Shows', 'Seller'],
    }),
    seller: build.query({
      query: id => ({url: `/sellers/${id}`}),
      providesTags: ['Seller', 'Blocks'],
    }),
    sellerShows: pagedQuery(build, {
      query: id => ({url: `/sellers/${id}/shows`}),
      providesTags: ['Shows'],
    }),
    sellerRatings: pagedQuery(build, {
      query: id => ({url: `/sellers/${id}/ratings`}),
      providesTags: ['Seller'],
    }),
    reminderPages: pagedQuery(build, {
      query: () => ({url: '/me/reminders'}),
      providesTags: ['Reminders', 'Shows'],
    }),
    followedSellers: pagedQuery(build, {
      query: () => ({url: '/me/following'}),
      providesTags: ['Following'],
    }),
    setFollow: build.mutation({
      query: switchAt(({sellerId}) => `/sellers/${sellerId}/follow`),
      invalidatesTags: ['Following', 'Seller', 'Shows', 'Show'],
    }),
    setReminder: build.mutation({
      query: switchAt(({showId}) => `/shows/${showId}/reminder`),
      onQueryStarted: patchShow((show, {on}) =>
        Object.assign(show, {reminded: on}),
      ),
      invalidatesTags: ['Reminders', 'Shows'],
    }),
    setCall: build.mutation({
      query: switchAt(({itemId}) => `/items/${itemId}/call`),
      onQueryStarted: patchItem(({on}) => ({called: on})),
    }),
    setMaximum: build.mutation({
      queryFn: overSocket('bid:max', ({itemId, amount}) => ({itemId, amount})),
      onQueryStarted: patchItem(({amount}) => ({myMaximum: amount})),
    }),
    setBudget: build.mutation({
      queryFn: overSocket('budget:set', ({showId, amount}) => ({
        showId,
        amount,
      })),
      onQueryStarted: patchShow((show, {amount}) =>
        Object.assign(show, {budget: amount}),
      ),
    }),
  }),
});

export const {
  useFeedInfiniteQuery,
  useSearchInfiniteQuery,
  useSellerQuery,
  useSellerShowsInfiniteQuery,
  useSellerRatingsInfiniteQuery,
  useReminderPagesInfiniteQuery,
  useFollowedSellersInfiniteQuery,
  useSetFollowMutation,
  useSetReminderMutation,
  useSetCallMutation,
  useSetMaximumMutation,
  useSetBudgetMutation,
} = browseApi;
