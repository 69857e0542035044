export const isSold = item => item.status === 'sold' && !item.fellThrough;

export const isUnsettled = item => isSold(item) && !item.completedAt;
