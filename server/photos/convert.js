import {LIMITS} from '@dallal/rules/limits';
import sharp from 'sharp';
import {refuse} from './refusals.js';

const FULL_SIDE = 1600;
const THUMBNAIL_SIDE = 480;

// sharp would also read SVG, TIFF and more. The bytes decide, and only these three are let in.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
  ],
});
sharp.cache(false);
// One thread, because bids come first.
sharp.concurrency(1);

const within = side => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

const render = async file => {
  const {data, info} = await sharp(file, {autoOrient: true, failOn: 'error'})
    .resize(within(FULL_SIDE))
    .flatten({background: 'white'})
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(() => {
      throw refuse('photo_damaged');
    });
  const jpeg = side =>
    sharp(data, {raw: info})
      .resize(within(side))
      .jpeg({quality: 82})
      .toBuffer();
  return {full: await jpeg(FULL_SIDE), thumbnail: await jpeg(THUMBNAIL_SIDE)};
};

/** Turns an uploaded file into an upright JPEG and its thumbnail, with no metadata. */
export const convert = async (file, inTurn) => {
  const {width, height} = await sharp(file, {limitInputPixels: false})
    .metadata()
    .catch(() => {
      throw refuse('photo_format');
    });
  if (width * height > LIMITS.photoMegapixels * 1e6) {
    throw refuse('photo_too_large');
  }
  return inTurn(() => render(file));
};
