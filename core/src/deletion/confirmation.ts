import { visibleText } from '../text/typed-text';

/** A phone's keyboard curls the quotes and apostrophes that a laptop's leaves straight. */
function comparable(name: string): string {
  return visibleText(name).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** Whether the typed text is the agency's name. Only differences that the typist cannot help are forgiven. */
export function confirmsName(typed: string, name: string): boolean {
  return comparable(typed) === comparable(name);
}
