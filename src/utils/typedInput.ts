// Parsers for text as people type or paste it. Each returns null for invalid or ambiguous text.

const LAO_DIGIT_ZERO = 0x0ed0;
// Zero-width spaces come from Lao keyboards, direction marks from copied phone contacts.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const PHONE_SEPARATORS = /[\s().,/_\-\u2010-\u2015]/g;
const PHONE_NUMBER = /^(?:\+856|00856|856)?0?(20\d{8}|30\d{7})$/;
const EMAIL =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;
const CURRENCY_AFFIX = /^(₭|lak|kip|ກີບ)|(₭|lak|kip|ກີບ)$/gi;
const WHOLE_NUMBER = /^(?:\d+|[1-9]\d{0,2}([,. ])\d{3}(?:\1\d{3})*)$/;
const DECIMAL_NUMBER = /^(.+)([.,])(\d{1,2})$/;
const AMBIGUOUS_DECIMAL = /^\d+\.\d{3}$/;
// In a regex literal, Babel would expand \p{L} into a 10 kB character class.
const LETTER = new RegExp('\\p{L}', 'u');

export function convertLaoDigits(text: string): string {
  return text.replace(/[໐-໙]/g, digit =>
    String(digit.charCodeAt(0) - LAO_DIGIT_ZERO),
  );
}

export function normalizeText(text: string): string {
  // NFKC would split U+0EB3 (ຳ) into two code points.
  return text.normalize('NFC').trim();
}

/** Returns `text` with ASCII digits, single spaces and no invisible characters. */
export function simplifyText(text: string): string {
  const visibleText = normalizeText(text.replace(INVISIBLE_CHARACTERS, ''));
  return convertLaoDigits(visibleText).replace(/\s+/g, ' ');
}

/** Maps spellings that look the same on screen to one string. */
export function normalizeForSearch(text: string): string {
  return simplifyText(text)
    .toLowerCase()
    .replaceAll('ເເ', 'ແ')
    .replace(/\u0ecd([\u0ec8-\u0ecb]?)\u0eb2/g, '$1\u0eb3');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function extractDigits(text: string): string {
  return convertLaoDigits(text).replace(/\D/g, '');
}

export function parseName(text: string): string | null {
  return hasLetter(text) ? normalizeText(text) : null;
}

export function parsePhoneNumber(text: string): string | null {
  const match = PHONE_NUMBER.exec(
    simplifyText(text).replace(PHONE_SEPARATORS, ''),
  );
  return match && `+856${match[1]}`;
}

export function parseEmail(text: string): string | null {
  const email = simplifyText(text).toLowerCase();
  return EMAIL.test(email) ? email : null;
}

export function parseWholeNumber(text: string): number | null {
  const match = WHOLE_NUMBER.exec(simplifyText(text));
  return match && Number(extractDigits(match[0]));
}

export function parseAmount(text: string): number | null {
  return parseWholeNumber(simplifyText(text).replace(CURRENCY_AFFIX, ''));
}

/** Parses a positive weight or area. `3.200` could be 3.2 or 3200, so it is invalid. */
export function parseMeasurement(input: string): number | null {
  const text = simplifyText(input);
  const [, wholeText = text, separator, fraction = '0'] =
    DECIMAL_NUMBER.exec(text) ?? [];
  if (
    AMBIGUOUS_DECIMAL.test(text) ||
    (separator && wholeText.includes(separator))
  ) {
    return null;
  }
  const whole = parseWholeNumber(wholeText);
  if (whole === null) {
    return null;
  }
  const value = Number(`${whole}.${fraction}`);
  return value > 0 ? value : null;
}
