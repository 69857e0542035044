import {LIMITS} from '@dallal/rules/limits';
import {api, pagedQuery, wholeListQuery} from './base';

const operatorList = (build, list) =>
  pagedQuery(build, {
    query: () => ({url: `/operator/${list}`}),
    providesTags: ['Reports'],
    keepUnusedDataFor: 0,
  });

const moderationApi = api.injectEndpoints({
  endpoints: build => ({
    sendReport: build.mutation({
      query: data => ({url: '/reports', method: 'post', data}),
    }),
    blockedUsers: wholeListQuery(build, {
      url: '/me/blocks',
      max: LIMITS.blocks,
      providesTags: ['Blocks'],
    }),
    blockPages: pagedQuery(build, {
      query: () => ({url: '/me/blocks'}),
      providesTags: ['Blocks'],
    }),
    setBlocked: build.mutation({
      query: ({userId, blocked}) => ({
        url: `/users/${userId}/block`,
        method: blocked ? 'put' : 'delete',
      }),
      invalidatesTags: [
        'Blocks',
        'Shows',
        'Show',
        'Seller',
        'Following',
        'Reminders',
      ],
    }),
    mutedWords: build.query({
      query: () => ({url: '/me/muted-words'}),
      transformResponse: ({words}) => words,
      providesTags: ['MutedWords'],
    }),
    saveMutedWords: build.mutation({
      query: words => ({url: '/me/muted-words', method: 'put', data: {words}}),
      invalidatesTags: ['MutedWords'],
      // The whole list is sent each time, so the next edit must build on this one.
      onQueryStarted: (words, {dispatch, queryFulfilled}) => {
        const {undo} = dispatch(
          api.util.updateQueryData('mutedWords', undefined, () => words),
        );
        queryFulfilled.catch(undo);
      },
    }),
    openReports: operatorList(build, 'reports'),
    suspensions: operatorList(build, 'suspensions'),
    operatorActs: operatorList(build, 'acts'),
    recordAct: build.mutation({
      query: data => ({url: '/operator/acts', method: 'post', data}),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useSendReportMutation,
  useBlockedUsersQuery,
  useBlockPagesInfiniteQuery,
  useSetBlockedMutation,
  useMutedWordsQuery,
  useSaveMutedWordsMutation,
  useOpenReportsInfiniteQuery,
  useSuspensionsInfiniteQuery,
  useOperatorActsInfiniteQuery,
  useRecordActMutation,
} = moderationApi;
