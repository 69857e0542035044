const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// With the u flag a whole emoji is one character, so Cs matches only a half.
const UNSTORABLE = /[^\P{Cc}\n]|\p{Cs}|[\u200b\ufeff]/gu;
// The listed code points are fillers that Unicode classes as letters or symbols.
const VISIBLE = /[^\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
const ARABIC_VARIANTS = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ڤ: 'ف',
  پ: 'ب',
};

export const stripDirectionMarks = text => text.replace(DIRECTION_MARKS, '');

/** Turns Arabic-Indic and Persian digits into 0-9. Both ranges start at a multiple of 16. */
export const latinDigits = text =>
  text.replace(/[٠-٩۰-۹]/g, digit => digit.charCodeAt(0) % 16);

/** A typed or pasted figure, without the invisible marks that travel with it. */
export const cleanFigure = text =>
  latinDigits(text)
    .replace(/\p{Cf}/gu, '')
    .trim();

/**
 * Text that is safe to store and show, or '' when nothing in it can be seen.
 * Joiners stay, because emoji and Persian need them.
 */
export const cleanText = text => {
  const clean = stripDirectionMarks(text)
    .replace(/\r\n?/g, '\n')
    .replace(/\t/g, ' ')
    .replace(UNSTORABLE, '')
    .trim();
  return VISIBLE.test(clean) ? clean : '';
};

export const cleanLine = text => cleanText(text).replace(/\s+/g, ' ');

/** Length in code points, as PostgreSQL counts it. */
export const lengthOf = text => Array.from(text).length;

/** One spelling for text that people write in several: case, digits, hamza, vowel marks, ة and ى. */
export const foldText = text =>
  latinDigits(cleanLine(text).normalize('NFKD'))
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}ـ]/gu, '')
    .replace(/[ٱةىیکڤپ]/g, letter => ARABIC_VARIANTS[letter]);

/** Keeps a piece of text in its own direction inside a sentence. Text with no letters reads left to right. */
export const isolate = text => `\u2068${text}\u2069`;
