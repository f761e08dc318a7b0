import { dayIn, dayOfMonth, daysBetween, daysInMonth, monthOf, type Day } from '../calendar/dates';
import { sumCurves, sumOver, type Curve } from '../figures/curves';

/** What a group earned on its last finished day, or on the days since the reading before it. */
export interface LastClose {
  from: Day;
  through: Day;
  diamonds: number | null;
  /** Counts only creators with a target, so it compares with `pace`. */
  targetedDiamonds: number | null;
  /** Those days' even share of the month's targets. */
  pace: number | null;
}

export interface Contributor {
  curve: Curve;
  target: number | null;
  finishedThrough: Day | null;
}

function evenShare(monthly: number, from: Day, through: Day): number {
  return Math.round((monthly * (daysBetween(from, through) + 1)) / daysInMonth(monthOf(through)));
}

/** `null` when no day of the group's month has finished. */
export function lastCloseOf(group: readonly Contributor[]): LastClose | null {
  const through = group.reduce(
    (latest, { finishedThrough: day }) => (day && day > latest ? day : latest),
    '',
  );
  if (!through) return null;
  const month = monthOf(through);
  const last = dayOfMonth(through);
  const total = sumCurves(group.map(({ curve }) => curve));
  let first = last;
  while (total[first - 1] === null) first--;

  // Someone whose figures stop before the close would count as having earned nothing against their pace.
  const targeted = group.filter(({ target, curve }) => target !== null && curve.length > last);
  const targets = targeted.reduce((sum, { target }) => sum + (target ?? 0), 0);
  return {
    from: dayIn(month, first),
    through,
    diamonds: sumOver(total, first, last),
    targetedDiamonds: sumOver(sumCurves(targeted.map(({ curve }) => curve)), first, last),
    pace: targeted.length > 0 ? evenShare(targets, dayIn(month, first), through) : null,
  };
}

/** How far those days were above pace: everyone's against their month's goal, or else against the targets. */
export function leadOf(
  { from, through, diamonds, targetedDiamonds, pace }: LastClose,
  goal: number | null,
): number | null {
  const [earned, expected] =
    goal === null ? [targetedDiamonds, pace] : [diamonds, evenShare(goal, from, through)];
  return earned === null || expected === null ? null : earned - expected;
}
