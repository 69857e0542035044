import {original} from '@reduxjs/toolkit';
import {api, pagedQuery} from './base';
import {showsApi} from './shows';

const UPLOAD_TIMEOUT_MS = 120_000;
const SHOW_TAGS = ['Show', 'MyShows', 'Shows', 'Seller'];
const ITEM_TAGS = ['Show', 'MyShows', 'Results'];
const SALE_TAGS = ['Show', 'Results'];
const SETTLING_PATHS = {complete: 'complete', fallThrough: 'fall-through'};

const post = (url, data) => ({url, method: 'post', data});
const patch = (url, data) => ({url, method: 'patch', data});

// Each order waits for the one before it, so that the last tap is the one kept.
let lastOrder = Promise.resolve();

/** The named items trade places. The others stay where they are. */
const putInOrder = (show, itemIds) => {
  // Walking the draft would make a proxy of each item.
  const {items} = original(show);
  const byId = new Map(items.map(item => [item.id, item]));
  const queue = itemIds.map(id => byId.get(id)).filter(Boolean);
  const moving = new Set(queue);
  show.items = items.map(item => {
    const next = moving.has(item) ? queue.shift() : item;
    return next === item ? item : {...next, position: item.position};
  });
};

// Whatever makes a show or an item takes an `id` made by the app, so that a
// retry after a lost reply makes no second one.
const sellingApi = api.injectEndpoints({
  endpoints: build => {
    const change = (invalidatesTags, query) =>
      build.mutation({query, invalidatesTags});
    // What is already gone counts as deleted: the first reply may have been lost.
    const removal = (invalidatesTags, kind) =>
      build.mutation({
        queryFn: async (id, queryApi, extraOptions, baseQuery) => {
          const reply = await baseQuery({
            url: `/${kind}/${id}`,
            method: 'delete',
          });
          return reply.error?.code === 'not_found' ? {data: null} : reply;
        },
        invalidatesTags,
      });
    const resultList = (list, params) =>
      pagedQuery(build, {
        query: showId => ({url: `/shows/${showId}/${list}`, params}),
        providesTags: ['Results'],
      });

    return {
      myShows: pagedQuery(build, {
        query: status => ({url: '/me/shows', params: {status}}),
        providesTags: ['MyShows'],
      }),
      createShow: change(SHOW_TAGS, show => post('/shows', show)),
      editShow: change(SHOW_TAGS, ({id, ...show}) =>
        patch(`/shows/${id}`, show),
      ),
      scheduleShow: change(SHOW_TAGS, ({showId, scheduledAt}) =>
        post(`/shows/${showId}/schedule`, {scheduledAt}),
      ),
      startShow: change(SHOW_TAGS, showId => post(`/shows/${showId}/start`)),
      copyShow: change(['MyShows'], ({showId, id}) =>
        post(`/shows/${showId}/copy`, {id}),
      ),
      deleteShow: removal(SHOW_TAGS, 'shows'),

      uploadPhoto: build.mutation({
        query: ({part, onProgress}) => {
          const body = new FormData();
          body.append('photo', part);
          return {
            ...post('/photos', body),
            timeout: UPLOAD_TIMEOUT_MS,
            onUploadProgress: ({progress = 0}) => onProgress(progress),
          };
        },
      }),
      createItem: change(ITEM_TAGS, ({showId, ...item}) =>
        post(`/shows/${showId}/items`, item),
      ),
      editItem: change(ITEM_TAGS, ({id, ...item}) =>
        patch(`/items/${id}`, item),
      ),
      copyItem: change(ITEM_TAGS, ({itemId, ...target}) =>
        post(`/items/${itemId}/copy`, target),
      ),
      rerunItem: change(ITEM_TAGS, ({itemId, ...target}) =>
        post(`/items/${itemId}/rerun`, target),
      ),
      deleteItem: removal(ITEM_TAGS, 'items'),
      reorderItems: build.mutation({
        queryFn: ({showId, itemIds}, queryApi, extraOptions, baseQuery) => {
          lastOrder = lastOrder.then(() =>
            baseQuery({
              url: `/shows/${showId}/order`,
              method: 'put',
              data: {itemIds},
            }),
          );
          return lastOrder;
        },
        onQueryStarted: (
          {showId, itemIds},
          {dispatch, getState, queryFulfilled},
        ) => {
          const {endpoints, util} = showsApi;
          const {data: before} = endpoints.show.select(showId)(getState());
          const arrange = ids =>
            dispatch(
              util.updateQueryData('show', showId, show =>
                putInOrder(show, ids),
              ),
            );

          arrange(itemIds);
          // A read that is already under way brings the old order back.
          dispatch(util.getRunningQueryThunk('show', showId))?.then(() =>
            arrange(itemIds),
          );
          queryFulfilled.catch(() =>
            arrange(before.items.map(item => item.id)),
          );
        },
        invalidatesTags: ITEM_TAGS,
      }),

      results: resultList('results'),
      leftOvers: resultList('results', {only: 'leftOver'}),
      buyers: resultList('buyers'),
      totals: build.query({
        query: showId => ({url: `/shows/${showId}/totals`}),
        providesTags: ['Results'],
      }),
      // One mutation for them all, so that the results are read again only once.
      settleSales: build.mutation({
        queryFn: async ({act, itemIds}, queryApi, extraOptions, baseQuery) => {
          for (const itemId of itemIds) {
            const {error} = await baseQuery(
              post(`/items/${itemId}/${SETTLING_PATHS[act]}`),
            );
            if (error) {
              return {error};
            }
          }
          return {data: null};
        },
        invalidatesTags: SALE_TAGS,
      }),
      offerSecondChance: change(SALE_TAGS, itemId =>
        post(`/items/${itemId}/offer`),
      ),
      exportResults: build.mutation({
        query: showId => post(`/shows/${showId}/export`),
      }),
    };
  },
});

export const {
  useMyShowsInfiniteQuery,
  useCreateShowMutation,
  useEditShowMutation,
  useScheduleShowMutation,
  useStartShowMutation,
  useCopyShowMutation,
  useDeleteShowMutation,
  useUploadPhotoMutation,
  useCreateItemMutation,
  useEditItemMutation,
  useCopyItemMutation,
  useRerunItemMutation,
  useDeleteItemMutation,
  useReorderItemsMutation,
  useResultsInfiniteQuery,
  useLeftOversInfiniteQuery,
  useBuyersInfiniteQuery,
  useTotalsQuery,
  useSettleSalesMutation,
  useOfferSecondChanceMutation,
  useExportResultsMutation,
} = sellingApi;
