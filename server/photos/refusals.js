import {LIMITS} from '@dallal/rules/limits';
import {refusalsFrom} from '../core/refusal.js';

const REFUSALS = {
  photo_missing: [400, 'Send one file as multipart, in the field "photo"'],
  photo_too_large: [
    413,
    `A photo can be up to ${LIMITS.photoMegabytes} MB and ${LIMITS.photoMegapixels} megapixels`,
  ],
  photo_format: [415, 'Use a JPEG, PNG or WebP photo'],
  photo_damaged: [400, 'The photo is damaged or incomplete'],
};

export const refuse = refusalsFrom(REFUSALS);
