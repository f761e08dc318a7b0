import { z } from 'zod';
import { text } from '../contract/fields';
import { plainText } from '../text/typed-text';
import { targetValue } from './measures';

export const MOST_LEVELS = 12;
export const LEVEL_NAME_CHARACTERS = 30;

/** A named pair of targets for valid days and hours. */
const level = z.object({
  name: text(LEVEL_NAME_CHARACTERS).min(1),
  days: targetValue.days,
  hours: targetValue.hours,
});
export type Level = z.infer<typeof level>;

function keyOf(name: string): string {
  return plainText(name).trim().toLowerCase();
}

/** The index of the first name that an earlier level has too, or -1. */
export function firstRepeatedName(names: readonly string[]): number {
  return names.map(keyOf).findIndex((key, index, keys) => keys.indexOf(key) < index);
}

export const levels = z
  .array(level)
  .max(MOST_LEVELS)
  .refine((list) => firstRepeatedName(list.map(({ name }) => name)) === -1, 'Each level needs its own name');

/** A name that is only a number is shown as "Level 1" in the reader's language. */
export const DEFAULT_LEVELS: Level[] = [
  { name: '1', days: 8, hours: 20 },
  { name: '2', days: 11, hours: 30 },
  { name: '3', days: 15, hours: 40 },
  { name: '4', days: 18, hours: 60 },
  { name: '5', days: 22, hours: 80 },
];

/** The level that a spreadsheet's cell names: "Gold", or "3", "Level 3" and "L3" alike. */
export function levelNamed(written: string, list: readonly Level[]): Level | undefined {
  const named = (key: string | undefined): Level | undefined => list.find(({ name }) => keyOf(name) === key);
  return named(keyOf(written)) ?? named(/^[^\d-]*(\d+)\D*$/.exec(keyOf(written))?.[1]);
}
