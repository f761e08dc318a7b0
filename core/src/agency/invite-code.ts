import { plainText } from '../text/typed-text';

/** Letters and digits that survive being read aloud or retyped: no 0, O, 1, I or L. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const INVITE_CODE_LENGTH = 8;

/** `randomInt(n)` must give a whole number from 0 to n − 1, from a source that cannot be predicted. */
export function newInviteCode(randomInt: (below: number) => number): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join(
    '',
  );
}

/**
 * Drops case, spaces, dashes and the invisible direction marks that messengers add, and reads
 * full-width characters and Arabic or Persian digits as their plain forms.
 */
export function normaliseInviteCode(typed: string): string {
  return plainText(typed)
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015\u2212\u30fc\u0640-]/g, '')
    .toUpperCase();
}

/** Two groups of four, which are easier to read out and to check. */
export function spacedInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
