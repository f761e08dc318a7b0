import { addDays, DAY_MS, firstDayOf, monthOf, utcDay, type Day } from '@agency/core/calendar/dates';
import { seededRandom } from '../seeded-random';

// The made-up roster behind the sample export and the stand-in portal. Both tell the same story.

export const INVENTED_CREATORS = 40;

const MOODS = [
  'amber',
  'cosmic',
  'velvet',
  'sunny',
  'misty',
  'neon',
  'lucky',
  'coral',
  'maple',
  'silver',
  'wild',
  'indigo',
  'golden',
];
const THINGS = [
  'fox',
  'beats',
  'kitchen',
  'pixel',
  'waves',
  'studio',
  'tales',
  'garden',
  'dance',
  'arcade',
  'voice',
];

export interface InventedCreator {
  id: string;
  handle: string;
  displayName: string;
  manager: string;
  joinedOn: Day;
}

export interface InventedDay {
  diamonds: number;
  liveMinutes: number;
  validDay: boolean;
}

/** The last two are newcomers, who joined at the start of the current month. */
export function inventedCreator(index: number, today: Day): InventedCreator {
  const words = [MOODS[index % MOODS.length] ?? '', THINGS[index % THINGS.length] ?? ''];
  const round = Math.floor(index / (MOODS.length * THINGS.length));
  const isNewcomer = index >= INVENTED_CREATORS - 2 && index < INVENTED_CREATORS;
  return {
    id: String(7_300_000_000_000_000_001n + BigInt(index) * 10n),
    handle: `${words.join('.')}${round || ''}`,
    displayName: words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' '),
    manager: `coach${(index % 3) + 1}@example.com`,
    joinedOn: isNewcomer ? firstDayOf(monthOf(today)) : addDays('2024-01-01', (index * 37) % 365),
  };
}

/** What a creator had earned on `day` by the time `now`. */
export function inventedDay(index: number, day: Day, now: number): InventedDay {
  const start = Date.parse(day);
  const random = seededRandom(Math.imul(index + 1, 2_654_435_761) ^ Math.imul(start / DAY_MS, 40_503));
  const usual = 150 * 1.16 ** ((index * 17) % 31);
  const share = utcDay(now) === day ? (now - start) / DAY_MS : 1;
  if (random() < (index % 9 === 4 ? 0.75 : 0.2)) return { diamonds: 0, liveMinutes: 0, validDay: false };
  const liveMinutes = Math.floor((40 + random() * 200) * share);
  const diamonds = Math.floor(usual * (0.3 + 2.5 * random() ** 3) * share);
  return { diamonds, liveMinutes, validDay: liveMinutes >= 60 };
}
