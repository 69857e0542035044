import {createApi} from '@reduxjs/toolkit/query/react';

/** Also the topics of the server's `refresh` event. */
export const TAGS = [
  'Shows',
  'Show',
  'MyShows',
  'Wins',
  'Offers',
  'Results',
  'Reminders',
  'Seller',
  'Following',
  'Me',
  'Blocks',
  'MutedWords',
  'Reports',
];

/** An endpoint's query is an axios config, and its error is a refusal. */
export const api = createApi({
  baseQuery: (request, {extra: {http}, signal}) =>
    http.request({...request, signal}).then(
      data => ({data}),
      error => ({error}),
    ),
  tagTypes: TAGS,
  endpoints: () => ({}),
});

/** An endpoint for a list that the server pages as {rows, next}. */
export const pagedQuery = (build, {query, ...options}) =>
  build.infiniteQuery({
    ...options,
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: page => page.next,
    },
    query: ({queryArg, pageParam}) => {
      const request = query(queryArg);
      return {
        ...request,
        params: {...request.params, cursor: pageParam || undefined},
      };
    },
  });

/** An endpoint for the first `max` rows of a paged list, as one array. */
export const wholeListQuery = (build, {url, max, ...options}) =>
  build.query({
    ...options,
    queryFn: async (arg, queryApi, extraOptions, baseQuery) => {
      const rows = [];
      let cursor;
      do {
        const {data, error} = await baseQuery({url, params: {cursor}});
        if (error) {
          return {error};
        }
        rows.push(...data.rows);
        cursor = data.next;
      } while (cursor && rows.length < max);
      return {data: rows};
    },
  });
