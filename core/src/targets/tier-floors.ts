import { z } from 'zod';
import { count } from '../contract/fields';
import { LIMITS } from '../contract/limits';

export const MOST_TIERS = 30;

/** The index of the first floor that breaks the ladder, or -1. A ladder starts at 0 and rises. */
export function firstBadFloor(floors: readonly number[]): number {
  return floors.findIndex((floor, index) =>
    index === 0 ? floor !== 0 : floor <= (floors[index - 1] ?? 0) || floor > LIMITS.target,
  );
}

export const tierFloors = z
  .array(count)
  .min(1)
  .max(MOST_TIERS)
  .refine((floors) => firstBadFloor(floors) === -1, `Floors start at 0 and rise, up to ${LIMITS.target}`);
