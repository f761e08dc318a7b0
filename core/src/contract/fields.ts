import { z } from 'zod';
import { LANGUAGES } from '../text/languages';
import { hasVisibleText } from '../text/typed-text';

/** Any short text is accepted as an id, so a malformed one is simply not found. */
export const id = z.string().regex(/^[\x20-\x7e]{1,64}$/);
export const idParams = z.object({ id });

export const day = z.iso.date().regex(/^2/);
export const month = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');
export const monthQuery = z.object({ month: month.optional() });
export const instant = z.iso.datetime();
export const language = z.enum(LANGUAGES);
export const count = z.int().nonnegative();

/** The reply of a call that has nothing to report. */
export const done = z.object({});

/** Typed text, trimmed. NUL is refused because PostgreSQL cannot store it. */
export function text(most: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(most)
    .refine((value) => !value.includes('\0'), 'Must not contain a NUL character');
}

export const name = text(100).min(1).refine(hasVisibleText, 'Must have a visible character');

function isTimeZone(zone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: zone });
    return true;
  } catch {
    return false;
  }
}

export const timeZone = z
  .string()
  .regex(/^[A-Za-z][\w+\-/]{0,63}$/)
  .refine(isTimeZone, 'Expected a time zone such as Europe/London');
