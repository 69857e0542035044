import * as field from '@dallal/rules/fields';
import {z} from 'zod';

export const AlertChoices = z.object({
  reminders: z.boolean(),
  following: z.boolean(),
  wins: z.boolean(),
  lots: z.boolean(),
});

/** An account as its owner sees it. */
export const Me = z.object({
  id: z.string(),
  identifier: z.string(),
  displayName: z.string().nullable(),
  phone: z.string().nullable(),
  contactEmail: z.string().nullable(),
  locale: field.locale,
  currency: field.currency,
  isSeller: z.boolean(),
  isOperator: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  alerts: AlertChoices,
  createdAt: z.string(),
});

export const toMe = (user, {operators}) => ({
  ...user,
  identifier: user.authSubject,
  isOperator: operators.includes(user.authSubject),
});
