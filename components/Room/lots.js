export const itemOf = (show, itemId) =>
  show.items.find(({id}) => id === itemId);

export const openItem = show =>
  show.items.find(({status}) => status === 'open');

export const nextItem = show =>
  show.items.find(({status}) => status === 'pending');

export const waitingItems = show =>
  show.items.filter(({status}) => status === 'pending');
