import {api, pagedQuery, wholeListQuery} from './base';

// Answering one brings in the next, so none is out of reach.
const OFFERS_SHOWN = 50;

export const {
  useWinsInfiniteQuery,
  useOffersQuery,
  useAnswerOfferMutation,
  useRateSellerMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    wins: pagedQuery(build, {
      query: () => ({url: '/me/wins'}),
      providesTags: ['Wins'],
    }),
    offers: wholeListQuery(build, {
      url: '/me/offers',
      max: OFFERS_SHOWN,
      providesTags: ['Offers'],
    }),
    answerOffer: build.mutation({
      query: ({offerId, answer}) => ({
        url: `/offers/${offerId}/${answer}`,
        method: 'post',
      }),
      invalidatesTags: ['Offers', 'Wins', 'Show'],
    }),
    rateSeller: build.mutation({
      query: ({itemId, ...data}) => ({
        url: `/items/${itemId}/rating`,
        method: 'post',
        data,
      }),
      invalidatesTags: ['Wins', 'Seller', 'Show'],
    }),
  }),
});
