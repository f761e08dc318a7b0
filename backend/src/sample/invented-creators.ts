import { addDays, dayOfMonth, firstDayOf, monthOf, utcDay, type Day } from '@agency/core/calendar/dates';
import { noiseAt } from '../seeded-random';

// Made-up rosters with the shape of a real one, for the demo, the sample export, the stand-in portal and tests.

export const INVENTED_ID_PREFIX = '7300000000000';
export const SAMPLE_SIZE = 40;

const MOODS = 'amber cosmic velvet sunny misty neon lucky coral maple silver wild indigo golden'.split(' ');
const THINGS = 'fox beats kitchen pixel waves studio tales garden dance arcade voice'.split(' ');
const CREATORS_PER_MANAGER = 18;
const MANAGERS_PER_GROUP = 6;
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

export interface InventedCreator {
  id: string;
  handle: string;
  displayName: string;
  manager: string;
  group: string;
  joinedOn: Day;
  /** Had been with the agency before, so has figures from the months before joining. */
  returning: boolean;
  leftOn: Day | null;
  /** Before this day they had another handle. */
  renamedOn: Day | null;
  /** The export shows no username for them. */
  nameless: boolean;
  /** The share of a roster that usually earns less, from 0 to 1. */
  rank: number;
  seed: number;
}

export interface RosterOptions {
  size: number;
  /** Joins, quits and renames fall between the 1st of this day's month and the day itself. */
  asOf: Day;
  /** Another seed gives the same names other figures and dates. */
  seed?: number;
}

export function inventedManager(index: number): string {
  return `coach${index + 1}@example.com`;
}

/** A tenth of the roster has just joined, a tenth has left, and a twentieth was renamed. */
export function inventedRoster({ size, asOf, seed = 0 }: RosterOptions): InventedCreator[] {
  const managers = Math.max(3, Math.round(size / CREATORS_PER_MANAGER));
  return Array.from({ length: size }, (_, index) => {
    const words = [MOODS[index % MOODS.length] ?? '', THINGS[index % THINGS.length] ?? ''];
    const round = Math.floor(index / (MOODS.length * THINGS.length));
    const eventDay = addDays(asOf, -Math.floor(noiseAt(seed, index) * dayOfMonth(asOf)));
    const manager = index % managers;
    const hasLeft = index % 10 === 7;
    // These steps spread evenly, so that a small roster has the shape too.
    const rank = (0.77 + (seed / 7 + index) * GOLDEN_RATIO) % 1;
    return {
      id: `${INVENTED_ID_PREFIX}${String(index).padStart(5, '0')}1`,
      handle: `${words.join('.')}${round || ''}`,
      displayName: words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' '),
      manager: inventedManager(manager),
      group: `Team ${Math.floor(manager / MANAGERS_PER_GROUP) + 1}`,
      joinedOn: index % 10 === 9 ? eventDay : addDays('2024-01-01', (index * 37) % 365),
      returning: index % 60 === 19,
      leftOn: hasLeft ? eventDay : null,
      renamedOn: index % 20 === 12 ? eventDay : null,
      nameless: index % 100 === 33 || index % 50 === 47,
      rank: hasLeft ? rank * 0.8 : rank,
      seed: seed * size + index,
    };
  });
}

export function handleOn({ handle, renamedOn }: InventedCreator, day: Day): string {
  return day < (renamedOn ?? '') ? `the.${handle}` : handle;
}

/** The creators of the sample export and of the stand-in portal, so that the two agree. */
export function sampleRoster(now: Date, size = SAMPLE_SIZE): InventedCreator[] {
  return inventedRoster({ size, asOf: firstDayOf(monthOf(utcDay(now.getTime()))) });
}
