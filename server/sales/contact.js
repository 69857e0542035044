import {z} from 'zod';
import {Person, personJson} from '../core/shapes.js';

export const Contact = Person.extend({
  phone: z.string().nullable(),
  contactEmail: z.string().nullable(),
});

/** SQL for the Contact of the user whose id is the expression `userId`. */
export const contactOf = userId =>
  `(SELECT ${personJson('u', {phone: 'phone', contactEmail: 'contact_email'})} FROM users u WHERE u.id = ${userId})`;

export const personOf = userId =>
  `(SELECT ${personJson('u')} FROM users u WHERE u.id = ${userId})`;

/** The two sides of a sale can reach each other only while it stands. */
export const contactFor = ({fellThrough}, contact) =>
  fellThrough ? {...contact, phone: null, contactEmail: null} : contact;
