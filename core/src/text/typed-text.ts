/** Soft hyphens, zero-width characters and direction marks, which messengers and spreadsheets add to copied text. */
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Arabic, Persian and full-width digits. Each run starts at a multiple of 16. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, '');
}

export function withWesternDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** What the typist sees, with the digits of any keyboard as 0 to 9. */
export function plainText(text: string): string {
  return withWesternDigits(withoutInvisibles(text));
}
