import { z } from 'zod';
import type { Refusals } from './endpoint';

/**
 * A field for the body of any edit: for each field that is sent, the value that its editor started from.
 * Without it, the last edit wins.
 */
export const was = z
  .record(z.string(), z.unknown())
  .optional()
  .describe('The values that the editor started from. If one has changed since, the answer is edit_conflict');

export type Edits<Fields> = Partial<Fields> & { was?: Record<string, unknown> };

export const editRefusals = { edit_conflict: 409 } as const satisfies Refusals;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values. The order of keys says nothing, and an absent value is the same as null. */
function same(one: unknown, other: unknown): boolean {
  if (!isRecord(one) || !isRecord(other)) return (one ?? null) === (other ?? null);
  return Object.keys({ ...one, ...other }).every((key) => same(one[key], other[key]));
}

/** The fields of `after` that differ from `before`, with what they were. */
export function editsBetween<Fields extends object>(before: Fields, after: Fields): Edits<Fields> {
  const names = (Object.keys(after) as (keyof Fields)[]).filter((name) => !same(before[name], after[name]));
  return {
    ...(Object.fromEntries(names.map((name) => [name, after[name]])) as Partial<Fields>),
    was: Object.fromEntries(names.map((name) => [name, before[name] ?? null])),
  };
}

/** The stored values that these edits would overwrite without their editor having seen them. */
export function overwrittenBy(edits: Edits<object>, stored: object): Record<string, unknown> {
  const { was: seen = {}, ...fields } = edits;
  const sent: Record<string, unknown> = fields;
  return Object.fromEntries(
    Object.entries(stored).filter(
      ([name, value]) =>
        name in seen && sent[name] !== undefined && !same(value, seen[name]) && !same(value, sent[name]),
    ),
  );
}
