/** Every stored photo has a small twin for cards and rows. */
export const thumbnailOf = url => url.replace(/\.jpg$/, '.thumb.jpg');
