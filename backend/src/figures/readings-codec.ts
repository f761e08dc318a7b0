import type { Reading, TierMove } from '@agency/core/figures/readings';
import { MINUTE_MS } from '../clock';
import { flag, type Flag } from '../db/flag';

type Count = number | null;

/** A stored format: positions never change, and new ones go at the end. */
type Stored = [
  day: number,
  takenAt: number,
  importNumber: Count,
  diamonds: Count,
  liveMinutes: Count,
  liveDays: Count,
  tier: string | null,
  tierMove: TierMove | null,
  from?: number,
  dated?: Flag,
  origin?: number,
];

const ORIGINS: Reading['origin'][] = ['row', 'last_month', 'first_seen'];

/** The first format does not say. The feed always has a time, and one from a file's name is a whole minute. */
function isDated({ 1: takenAt, 2: importNumber, 9: dated }: Stored): boolean {
  return dated === undefined ? importNumber === null || takenAt % MINUTE_MS === 0 : dated === 1;
}

export function encodeReadings(readings: readonly Reading[]): string {
  return JSON.stringify(
    readings.map((r): Stored => [
      r.day,
      r.takenAt,
      r.importNumber,
      r.diamonds,
      r.liveMinutes,
      r.liveDays,
      r.tier,
      r.tierMove,
      r.from,
      flag(r.dated),
      ORIGINS.indexOf(r.origin),
    ]),
  );
}

export function decodeReadings(stored: string): Reading[] {
  return (JSON.parse(stored) as Stored[]).map((r) => ({
    day: r[0],
    takenAt: r[1],
    importNumber: r[2],
    diamonds: r[3],
    liveMinutes: r[4],
    liveDays: r[5],
    tier: r[6],
    tierMove: r[7],
    from: r[8] ?? 1,
    dated: isDated(r),
    origin: ORIGINS[r[10] ?? 0] ?? 'row',
  }));
}
