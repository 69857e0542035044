import sharp from 'sharp';

export const plainPicture = ({
  width = 64,
  height = 48,
  background = 'teal',
  channels = 3,
} = {}) => sharp({create: {width, height, channels, background}});

/** A draft show in KWD with quick bids of 5, 10 and 50. Each item starts at 100 unless it says otherwise. */
export const draftShow = async (seller, {items = [{}], ...choices} = {}) => {
  const photo = await seller.upload(await plainPicture().jpeg().toBuffer());
  const show = await seller.post('/shows', {
    title: 'Evening watches',
    categories: ['Watches'],
    currency: 'KWD',
    quickBids: [5, 10, 50],
    ...choices,
  });
  const added = [];
  for (const item of items) {
    added.push(
      await seller.post(`/shows/${show.id}/items`, {
        title: `Watch ${added.length + 1}`,
        photoUrls: [photo],
        startPrice: 100,
        ...item,
      }),
    );
  }
  return {...show, items: added};
};

export const liveShow = async (seller, choices) => {
  const {id, items} = await draftShow(seller, choices);
  return {...(await seller.post(`/shows/${id}/start`)), items};
};
