export const isAhead = show => ['scheduled', 'live'].includes(show.status);

export const isUndecided = item => ['pending', 'open'].includes(item.status);

export const canPlanBids = (show, user) =>
  isAhead(show) && show.sellerId !== user.id;
