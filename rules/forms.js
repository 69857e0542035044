import {z} from 'zod';
import * as field from './fields.js';
import {LIMITS} from './limits.js';

// The app checks a form, and the server a request, with the same schema.

export const profileForm = z.object({
  displayName: field.displayName,
  phone: field.phone,
  contactEmail: field.optionalEmail,
  locale: field.locale,
  currency: field.currency,
});

export const showForm = currency =>
  z.object({
    title: field.title,
    categories: field.categories,
    currency: field.currency,
    quickBids: field.quickBids(currency).nullish(),
    coverUrl: field.photoUrl.nullish(),
  });

export const itemForm = currency =>
  z
    .object({
      title: field.title,
      description: field.description,
      photoUrls: field.photoUrls,
      startPrice: field.amount(currency),
      reservePrice: field.optionalAmount(currency),
      timerSec: field.timerSec.optional(),
    })
    .refine(
      item =>
        !item.reservePrice ||
        Number(item.reservePrice) >= Number(item.startPrice),
      {
        path: ['reservePrice'],
        error: 'reserve_below_start',
      },
    );

export const ratingForm = z.object({
  stars: field.stars,
  comment: field.comment,
});

export const reportForm = z.object({
  targetType: field.targetType,
  targetId: field.id,
  reason: field.reason,
});

export const mutedWordsForm = z.object({
  words: z.array(field.mutedWord).max(LIMITS.mutedWords, 'words_too_many'),
});
