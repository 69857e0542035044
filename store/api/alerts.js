import {refusal} from '../../service/refusals';
import {MAX_SCHEDULED} from '../../service/reminders';
import {api, wholeListQuery} from './base';

export const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    remindedShows: wholeListQuery(build, {
      url: '/me/reminders',
      max: MAX_SCHEDULED,
      providesTags: ['Reminders'],
    }),
    registerDevice: build.mutation({
      queryFn: async (arg, {extra: {services}}, extraOptions, baseQuery) => {
        const failure = {error: refusal('alerts_unreachable')};
        const outcome = await services.push.registerToken().then(
          data => baseQuery({url: '/devices', method: 'post', data}),
          () => failure,
        );
        return outcome.error ? failure : outcome;
      },
    }),
  }),
});

export const registerDevice = () =>
  alertsApi.endpoints.registerDevice.initiate(undefined, {track: false});

/** Asks for notifications where they would help but are not promised, so a refusal passes in silence. */
export const offerAlerts =
  () =>
  async (dispatch, getState, {services}) => {
    if ((await services.permissions.request('notifications')) === 'granted') {
      dispatch(registerDevice());
    }
  };
