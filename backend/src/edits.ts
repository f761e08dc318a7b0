import { overwrittenBy, type Edits } from '@agency/core/contract/edits';
import { refuse } from './refusal';

/**
 * Gives the fields that a body edits, or refuses if it would overwrite a change that its sender has not seen.
 * Call it inside the write, with the stored record in the body's own terms.
 */
export function acceptedEdits<Body extends Edits<object>>(body: Body, stored: object): Omit<Body, 'was'> {
  const current = overwrittenBy(body, stored);
  const names = Object.keys(current);
  if (names.length > 0) refuse('edit_conflict', `Someone else has changed ${names.join(', ')}`, { current });
  const fields = { ...body };
  delete fields.was;
  return fields;
}
