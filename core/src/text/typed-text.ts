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

/** Whatever else draws nothing: controls, fillers, the blank Braille cell, variation selectors and tags. */
const BLANK =
  // eslint-disable-next-line no-control-regex, no-misleading-character-class
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u034f\u115f\u1160\u17b4\u17b5\u180b-\u180f\u2061-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\ufff9-\ufffb]|\udb40[\udc00-\uddef]/g;

/** Two texts that look the same give the same result. */
export function visibleText(text: string): string {
  return withoutInvisibles(text).replace(BLANK, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function hasVisibleText(text: string): boolean {
  return visibleText(text) !== '';
}
