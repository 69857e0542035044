/** Opens one side of a show's video. The transport fetches credentials whenever it needs fresh ones. */
export const openStream =
  (show, side) =>
  (dispatch, getState, {services, http}) =>
    services.video[side](show, () =>
      http.request({
        url: `/shows/${show.id}/video-credentials`,
        method: 'post',
      }),
    );
