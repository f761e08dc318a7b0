import { addMonths, dayOfMonth, daysInMonth, monthOf, type Day } from '../calendar/dates';
import type { Milestone } from '../milestones/milestones';
import { shortfallOf } from '../pace/display';
import { averageDailyOf, hasStopped } from '../pace/pace';
import { quietnessOf } from '../pace/quiet';
import type { Creator } from '../roster/api';
import { ACTION_CAP, ACTION_REASONS, PRIORITIES, type ActionReason } from './actions';
import { holdOn, needsAttention, wasListedInSpell, type Appearance } from './appearances';

const DORMANT_PLACES = 2;
const LEAST_DAYS_AT_STAKE = 7;

/** One creator, as one person's list sees them. */
export interface Candidate {
  creator: Creator;
  milestones: readonly Milestone[];
  /** The days of the follow-ups that are due. */
  followUps: readonly Day[];
  /** Up to today, oldest first. */
  appearances: readonly Appearance[];
}

interface Dates {
  today: Day;
  firstFiguresOn: Day;
}

export interface ListedAction {
  creator: Creator;
  reason: ActionReason;
  priority: number;
  /** The other reasons that apply. */
  tags: ActionReason[];
  milestone: Milestone | null;
  /** Set only for a creator who is slipping or dormant. */
  quietThrough: Day | null;
  /** A snooze has brought it back. */
  returned: boolean;
  /** No reason applies any more, and `reason` is the one that it was marked under. */
  cleared: boolean;
}

/** Who gets a place when there are too few, first to last. All but the last two are due. */
const CLAIMS = ['promised_today', 'overdue', 'milestone', 'newly_slipping', 'marked_today', 'none'] as const;

interface Claimant {
  action: ListedAction;
  claim: (typeof CLAIMS)[number];
  marked: boolean;
  dormant: boolean;
  stake: number;
}

function reasonsFor({ creator, followUps }: Candidate, milestone: Milestone | null): ActionReason[] {
  const quietness = quietnessOf(creator);
  const applies: Record<ActionReason, boolean> = {
    at_risk: creator.atRisk && quietness !== 'dormant',
    milestone_due: milestone !== null,
    behind_pace: creator.pace === 'behind' && quietness !== 'dormant',
    no_live_3_days: creator.atRisk && quietness !== null,
    follow_up: followUps.length > 0 && creator.status !== 'left',
  };
  return ACTION_REASONS.filter((reason) => applies[reason]);
}

/** The diamonds that contact could win: the creator's usual day for the rest of the month. */
function stakeOf(creator: Creator, reasons: readonly ActionReason[], today: Day): number {
  const month = monthOf(today);
  const lastMonthsDay = (creator.lastMonthDiamonds ?? 0) / daysInMonth(addMonths(month, -1));
  const daysLeft = Math.max(LEAST_DAYS_AT_STAKE, daysInMonth(month) - dayOfMonth(today) + 1);
  const stake = Math.max(averageDailyOf(creator) ?? 0, lastMonthsDay) * daysLeft;
  const onlyShortOfPace = reasons.every((reason) => reason === 'at_risk' || reason === 'behind_pace');
  return onlyShortOfPace ? Math.min(stake, shortfallOf(creator) ?? 0) : stake;
}

function claimantOf(candidate: Candidate, dates: Dates): Claimant | null {
  const { creator, appearances } = candidate;
  const { today } = dates;
  const earlier = appearances.filter(({ date }) => date < today);
  const markToday = appearances.find(({ date, status }) => date === today && status !== 'open');
  const hold = holdOn(today, earlier);
  const returned = hold?.kind === 'returning';

  const milestones = hasStopped(creator) ? [] : candidate.milestones;
  const milestone = milestones.filter((each) => needsAttention(each, dates, earlier)).at(-1) ?? null;
  const reasons = reasonsFor(candidate, milestone);
  const reason = reasons[0] ?? markToday?.reason ?? (returned ? hold.mark.reason : null);
  if (!reason) return null;

  const dormant = quietnessOf(creator) === 'dormant';
  const quietThrough = reasons.includes('no_live_3_days') ? creator.quietThrough : null;
  const isNewlySlipping =
    quietThrough !== null && !dormant && !wasListedInSpell(creator.quietDays ?? 0, quietThrough, earlier);
  // A snooze puts off a silence, as on a holiday, and the follow-ups that its item showed, but no later one.
  const putOffThrough = hold?.kind === 'snoozed' ? hold.mark.date : '';
  const followUps = reasons.includes('follow_up') ? candidate.followUps : [];
  const claims: Record<Claimant['claim'], boolean> = {
    promised_today: returned || followUps.includes(today),
    overdue: followUps.some((day) => day > putOffThrough),
    milestone: milestone !== null,
    newly_slipping: isNewlySlipping && hold?.kind !== 'snoozed',
    marked_today: markToday !== undefined,
    none: hold === null,
  };
  const claim = CLAIMS.find((each) => claims[each]);
  if (!claim) return null;

  const why = { reason, priority: PRIORITIES[reason], tags: reasons.slice(1), cleared: reasons.length === 0 };
  return {
    action: { creator, ...why, milestone, quietThrough, returned },
    claim,
    marked: markToday !== undefined,
    dormant,
    stake: stakeOf(creator, reasons, today),
  };
}

function byRank(a: Claimant, b: Claimant): number {
  return (
    b.action.priority - a.action.priority ||
    b.stake - a.stake ||
    Number(a.action.creator.neverLive) - Number(b.action.creator.neverLive) ||
    (a.action.creator.id < b.action.creator.id ? -1 : 1)
  );
}

function byClaim(a: Claimant, b: Claimant): number {
  return (
    CLAIMS.indexOf(a.claim) - CLAIMS.indexOf(b.claim) || Number(b.marked) - Number(a.marked) || byRank(a, b)
  );
}

/** One person's list in the order that it is shown, and how many it has no place for. */
export function morningListOf(
  candidates: readonly Candidate[],
  dates: Dates,
): { actions: ListedAction[]; more: number } {
  const claimants = candidates.flatMap((candidate) => claimantOf(candidate, dates) ?? []).sort(byClaim);
  const placed: Claimant[] = [];
  let dormantPlaced = 0;
  for (const claimant of claimants) {
    if (placed.length === ACTION_CAP) break;
    if (claimant.dormant && claimant.claim === 'none' && dormantPlaced >= DORMANT_PLACES) continue;
    if (claimant.dormant) dormantPlaced++;
    placed.push(claimant);
  }
  return { actions: placed.sort(byRank).map(({ action }) => action), more: claimants.length - placed.length };
}
