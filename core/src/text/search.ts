import { plainText } from './typed-text';

/** Accents, Arabic vowel signs and hamzas, the stretching stroke, and the emoji selector. */
// eslint-disable-next-line no-misleading-character-class -- each mark is matched by itself on purpose
const IGNORED = /[\u0300-\u036f\u0640\u064b-\u065f\u0670\ufe0f]/g;

/** Letters that Unicode does not decompose, but that people type as one another. */
const VARIANTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ς: 'σ',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
};
const VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');

/** Text as it is compared in a search, the same whatever the device's language. */
export function foldText(text: string): string {
  return plainText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT, (letter) => VARIANTS[letter] ?? letter);
}

export interface Named {
  displayName: string;
  handle: string;
}

/** Folding thousands of names again on every keystroke would be most of a search's cost. */
const foldedNames = new WeakMap<Named, string>();

export function foldedName(named: Named): string {
  let folded = foldedNames.get(named);
  if (folded === undefined) {
    folded = foldText(`${named.displayName} @${named.handle}`);
    foldedNames.set(named, folded);
  }
  return folded;
}

/** Matches when every typed word is in the name or handle, or when the text is the whole portal id. */
export function searchFor(typed: string): (named: Named & { portalCreatorId?: string | null }) => boolean {
  const query = foldText(typed).trim();
  if (query === '') return () => true;
  const words = query.split(/\s+/);
  return (named) =>
    named.portalCreatorId === query || words.every((word) => foldedName(named).includes(word));
}
