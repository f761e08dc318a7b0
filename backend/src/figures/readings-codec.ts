import type { Reading, TierMove } from '@agency/core/figures/readings';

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
];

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
  }));
}
