import { withoutInvisibles } from '../text/typed-text';

const PROFILE_LINK = /^(?:https?:\/\/)?[\w.-]+\.[a-z]+\/(?:@([\w.]+)(?:[/?#].*)?|([\w.]+)\/?(?:[?#].*)?)$/i;
/** Its path is a code that stands for a profile, and not the handle. */
const SHORTENED = /^(?:https?:\/\/)?v[mt]\./i;

/** The handle alone, from `@handle` or a link to the profile. A link that names none is left as it is. */
export function handleIn(typed: string): string {
  const text = withoutInvisibles(typed).trim();
  const link = SHORTENED.test(text) ? null : PROFILE_LINK.exec(text);
  return link?.[1] ?? link?.[2] ?? text.replace(/^@+/, '');
}

export function isSameHandle(one: string, other: string): boolean {
  return handleIn(one).toLowerCase() === handleIn(other).toLowerCase();
}
