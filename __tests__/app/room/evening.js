export const SHOW_ID = 'show';
export const ME = 'me';

export const item = id => ({
  id,
  showId: SHOW_ID,
  title: `Watch ${id}`,
  photoUrls: [],
  startPrice: '100.000',
  status: 'pending',
  reserve: 'none',
});

export const snapshot = changes => [
  'room:snapshot',
  {
    showId: SHOW_ID,
    status: 'live',
    hostLeftAt: null,
    viewers: 1,
    muted: false,
    chat: [],
    lot: null,
    hasBid: false,
    results: [],
    ...changes,
  },
];

export const lotState = (version, changes) => [
  'lot:state',
  {
    showId: SHOW_ID,
    itemId: 'a',
    status: 'open',
    price: '100.000',
    minimum: '105.000',
    bidCount: 1,
    leaderId: 'badr',
    leaderName: 'Badr',
    reserve: 'none',
    closesAt: null,
    version,
    ...changes,
  },
];

export const sale = (version, changes) => ({
  showId: SHOW_ID,
  itemId: 'a',
  status: 'sold',
  winnerId: 'badr',
  winnerName: 'Badr',
  finalPrice: '100.000',
  reserve: 'none',
  version,
  ...changes,
});

export const message = id => ({
  id: String(id),
  showId: SHOW_ID,
  userId: 'badr',
  displayName: 'Badr',
  text: `Message ${id}`,
});
