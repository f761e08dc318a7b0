import {
  addDays,
  dayOfMonth,
  daysInMonth,
  monthOf,
  monthsFrom,
  type Day,
  type Month,
} from '../calendar/dates';
import { seriesOf, type Series } from '../figures/curves';
import type { Reading } from '../figures/readings';

export const MILESTONE_KINDS = ['t14', 't30'] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];

export const MILESTONE_DAYS: Record<MilestoneKind, number> = { t14: 14, t30: 30 };

export interface Minimums {
  liveDays: number;
  liveHours: number;
}
export type MilestoneCriteria = Record<MilestoneKind, Minimums>;

export const DEFAULT_MILESTONE_CRITERIA: MilestoneCriteria = {
  t14: { liveDays: 7, liveHours: 10 },
  t30: { liveDays: 15, liveHours: 25 },
};

/** Criteria that the owner saved on the day `since`. */
export interface CriteriaChange {
  since: Day;
  criteria: MilestoneCriteria;
}

/** What the figures prove of a sum. `most` is `null` while days of it are still unknown. */
export interface Bounds {
  least: number;
  most: number | null;
}

export interface Milestone {
  kind: MilestoneKind;
  dueDate: Day;
  criteria: Minimums;
  /** `null` when no figures state the measure. */
  liveDays: Bounds | null;
  liveMinutes: Bounds | null;
  /** Met as soon as the figures satisfy it, and missed no sooner than its due date. Otherwise `null`. */
  met: boolean | null;
}

export interface MilestoneInputs {
  joinedOn: Day;
  today: Day;
  /** Oldest first. */
  changes: readonly CriteriaChange[];
  readingsIn: (month: Month) => readonly Reading[];
}

function dueDateOf(kind: MilestoneKind, joinedOn: Day): Day {
  return addDays(joinedOn, MILESTONE_DAYS[kind]);
}

/** The months whose figures a creator's milestones are judged from. */
export function milestoneMonths(joinedOn: Day): Month[] {
  return monthsFrom(monthOf(joinedOn), monthOf(addDays(dueDateOf('t30', joinedOn), -1)));
}

/** A milestone keeps the criteria that stood on its due date. */
export function criteriaOn(day: Day, changes: readonly CriteriaChange[]): MilestoneCriteria {
  return changes.filter((change) => change.since <= day).at(-1)?.criteria ?? DEFAULT_MILESTONE_CRITERIA;
}

/** Readings may be days apart, so the nearest known totals on each side bound days `first` to `last`. */
function boundsWithin({ curve, finished }: Series, first: number, last: number): Bounds {
  const known = (from: number, to?: number): number[] =>
    curve.slice(from, to).filter((total) => total !== null);
  const inside = known(first - 1, last + 1);
  const before = known(0, first).at(-1) ?? 0;
  const after = finished >= last ? known(last)[0] : undefined;
  const least = Math.max(0, (inside.at(-1) ?? 0) - (inside[0] ?? 0));
  const most = after === undefined ? null : Math.max(0, after - before);
  return { least: Math.min(least, most ?? least), most };
}

function measureWindow(
  measure: 'liveDays' | 'liveMinutes',
  minimum: number,
  lastDay: Day,
  { joinedOn, readingsIn }: MilestoneInputs,
): { bounds: Bounds | null; met: boolean | null } {
  const bounds: Bounds = { least: 0, most: 0 };
  let stated = false;
  for (const month of monthsFrom(monthOf(joinedOn), monthOf(lastDay))) {
    const series = seriesOf(readingsIn(month), measure, month, joinedOn);
    const first = month === monthOf(joinedOn) ? dayOfMonth(joinedOn) : 1;
    const last = month === monthOf(lastDay) ? dayOfMonth(lastDay) : daysInMonth(month);
    const part = boundsWithin(series, first, last);
    bounds.least += part.least;
    bounds.most = bounds.most === null || part.most === null ? null : bounds.most + part.most;
    stated ||= series.total !== null;
  }
  let met: boolean | null = null;
  if (bounds.least >= minimum) met = true;
  else if (bounds.most !== null && bounds.most < minimum) met = false;
  return { bounds: stated ? bounds : null, met };
}

/** The window is the 14 or 30 days that start on the joining day, and both criteria must be met in it. */
export function milestoneOf(kind: MilestoneKind, inputs: MilestoneInputs): Milestone {
  const dueDate = dueDateOf(kind, inputs.joinedOn);
  const lastDay = addDays(dueDate, -1);
  const criteria = criteriaOn(dueDate, inputs.changes)[kind];
  const days = measureWindow('liveDays', criteria.liveDays, lastDay, inputs);
  const minutes = measureWindow('liveMinutes', criteria.liveHours * 60, lastDay, inputs);
  const verdict = days.met === false || minutes.met === false ? false : days.met && minutes.met;
  return {
    kind,
    dueDate,
    criteria,
    liveDays: days.bounds,
    liveMinutes: minutes.bounds,
    met: verdict === false && inputs.today < dueDate ? null : verdict,
  };
}

/** To a tenth, rounded down, so that 599 minutes never read as the ten hours that a milestone asks for. */
export function shownHours(minutes: number): number {
  return Math.floor(minutes / 6) / 10;
}
