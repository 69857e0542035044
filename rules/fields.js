import {z} from 'zod';
import {CATEGORIES, LOCALES} from './catalogue.js';
import {parseEmail, parseIdentifier, parsePhone} from './contact.js';
import {LIMITS} from './limits.js';
import {CURRENCIES, parseAmount, toDecimal} from './money.js';
import {cleanFigure, cleanLine, cleanText, lengthOf} from './text.js';

// Every issue's message is a code, which the app translates.
z.config({
  customError: issue => ((issue.input ?? '') === '' ? 'required' : 'invalid'),
});

const LONGEST_CONTACT = 320;

/** Turns a parser that gives `{value}` or `{problem}` into a transform. */
const through = parse => (input, context) => {
  const {value, problem} = parse(input);
  if (problem) {
    context.issues.push({code: 'custom', message: problem, input});
  }
  return value;
};

const isBlank = input => input === null || cleanLine(String(input)) === '';

/** Lets a field be left out, and reads a blank one as null. */
const unlessBlank = (schema, parse) =>
  schema
    .nullable()
    .transform(
      through(input => (isBlank(input) ? {value: null} : parse(input))),
    )
    .optional();

const readText =
  ({clean, min = 1, max, problem}) =>
  typed => {
    const value = clean(typed ?? '');
    const length = lengthOf(value);
    if (length >= min && length <= max) {
      return {value};
    }
    return {problem: length === 0 ? 'required' : problem};
  };

const text = rule => z.string().transform(through(readText(rule)));
const line = (max, problem) => text({clean: cleanLine, max, problem});

export const displayName = text({
  clean: cleanLine,
  min: LIMITS.nameMin,
  max: LIMITS.name,
  problem: 'name_length',
});
export const title = line(LIMITS.title, 'title_too_long');
export const chatText = line(LIMITS.chat, 'chat_too_long');
export const searchText = line(LIMITS.search, 'search_too_long');
export const mutedWord = line(LIMITS.mutedWord, 'word_too_long');
export const reason = text({
  clean: cleanText,
  max: LIMITS.reason,
  problem: 'reason_too_long',
});
export const description = z
  .string()
  .nullable()
  .transform(
    through(
      readText({
        clean: cleanText,
        min: 0,
        max: LIMITS.description,
        problem: 'description_too_long',
      }),
    ),
  )
  .optional();
export const comment = unlessBlank(
  z.string(),
  readText({
    clean: cleanText,
    max: LIMITS.comment,
    problem: 'comment_too_long',
  }),
);

const contact = z.string().max(LONGEST_CONTACT);
export const phone = contact.transform(through(parsePhone));
export const identifier = contact.transform(through(parseIdentifier));
export const optionalEmail = unlessBlank(contact, parseEmail);

export const signInCode = z
  .string()
  .transform(typed => cleanFigure(typed).replace(/[\s-]/g, ''))
  .pipe(
    z.string().regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), 'code_format'),
  );

/** A figure as typed or as a JSON number, before it is read. */
export const figure = z.union([z.string(), z.number()]);

const readAmount = currencyCode => typed => {
  const {minor, problem} = parseAmount(typed, currencyCode);
  return problem ? {problem} : {value: toDecimal(minor, currencyCode)};
};

export const amount = currencyCode =>
  figure.transform(through(readAmount(currencyCode)));
export const optionalAmount = currencyCode =>
  unlessBlank(figure, readAmount(currencyCode));

/** Blank boxes are passed over, and the rest come out in rising order. */
export const quickBids = currencyCode =>
  z
    .array(optionalAmount(currencyCode))
    .max(LIMITS.quickBids, 'quick_bids_too_many')
    .transform(steps => steps.filter(Boolean).sort((a, b) => a - b))
    .refine(
      steps => new Set(steps).size === steps.length,
      'quick_bids_repeated',
    );

/** Seconds, or null for a lot that is closed by hand. */
export const timerSec = figure
  .transform(
    through(typed => {
      const digits = cleanFigure(String(typed));
      const value = Number(digits);
      return /^\d+$/.test(digits) &&
        value >= LIMITS.timerMin &&
        value <= LIMITS.timerMax
        ? {value}
        : {problem: 'timer_range'};
    }),
  )
  .nullable();

/** In lower case, as PostgreSQL gives ids back, so that two ids compare as strings. */
export const id = z.guid().toLowerCase();
export const time = z.union([
  z.iso.datetime({offset: true}),
  z.iso.datetime({offset: true, precision: z.TimePrecision.Minute}),
]);
export const locale = z.enum(LOCALES);
export const currency = z.enum(Object.keys(CURRENCIES));
export const category = z.enum(CATEGORIES);
export const categories = z
  .array(category)
  .min(1, 'categories_required')
  .transform(chosen => [...new Set(chosen)]);
export const photoUrl = z
  .string()
  .regex(/^\/media\/[\da-f-]{36}\.jpg$/, 'photo_unknown');
export const photoUrls = z
  .array(photoUrl)
  .min(1, 'photos_required')
  .max(LIMITS.photos, 'photos_too_many');
export const stars = z
  .int('stars_range')
  .min(1, 'stars_range')
  .max(5, 'stars_range');
export const targetType = z.enum(['user', 'message', 'show']);
