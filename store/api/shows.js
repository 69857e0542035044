import {api} from './base';

export const showsApi = api.injectEndpoints({
  endpoints: build => ({
    show: build.query({
      query: id => ({url: `/shows/${id}`}),
      providesTags: (show, error, id) => [{type: 'Show', id}],
    }),
    showOnAir: build.query({
      query: () => ({url: '/me/shows', params: {status: 'live'}}),
      transformResponse: ({rows}) => rows[0] ?? null,
      providesTags: ['MyShows'],
    }),
  }),
});

export const {useShowQuery, useShowOnAirQuery} = showsApi;
