/** The figure that says most about an item now, and the key of its label. */
export const priceOf = ({status, finalPrice, startPrice}) =>
  status === 'sold'
    ? {amount: finalPrice, labelKey: 'kit.lot.soldFor'}
    : {amount: startPrice, labelKey: 'kit.lot.startPrice'};

export const isAhead = show => ['scheduled', 'live'].includes(show.status);

export const isUndecided = item => ['pending', 'open'].includes(item.status);

export const canPlanBids = (show, user) =>
  isAhead(show) && show.sellerId !== user.id;
