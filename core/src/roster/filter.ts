import type { Creator } from './api';
import { daysBetween } from '../calendar/dates';
import {
  isAhead,
  isPast,
  isProjecting,
  isAwaited,
  shownPace,
  type Period,
  type ShownPace,
} from '../pace/display';
import { daysToGo, hasStopped } from '../pace/pace';
import { needsHelp, quietnessOf } from '../pace/quiet';
import { searchFor } from '../text/search';
import { nearTierAim } from './tier-aim';

/** The `agent` filter's value for creators who have none. */
export const UNASSIGNED = 'unassigned';

/** A creator counts as new until their last milestone falls due. */
export const NEW_FOR_DAYS = 30;
/** More LIVE time than this on each day left is taken to be out of reach. */
const MOST_MINUTES_A_DAY = 12 * 60;

export const VIEWS = [
  'all',
  'at_risk',
  'slipping',
  'follow_ups',
  'near_tier',
  'within_reach',
  'days_hours',
  'new',
  'behind',
  'reached',
  'missed',
  'awaiting',
  'no_target',
  'dormant',
  'never_live',
  'gone',
] as const;
export type View = (typeof VIEWS)[number];

export interface ViewContext extends Period {
  /** The ids of the creators with a follow-up due, where those are known. */
  followUps?: { has(id: string): boolean };
}

/** The views that can list anyone: a month has a pace only while it runs. */
export function viewsIn(period: Period): readonly View[] {
  if (isAhead(period)) return ['all', 'no_target', 'never_live', 'gone'];
  if (isPast(period)) return ['all', 'reached', 'missed', 'awaiting', 'no_target', 'gone'];
  return VIEWS.filter((view) => view !== 'awaiting');
}

function isNewcomer({ joinedOn }: Pick<Creator, 'joinedOn'>, { today }: Pick<Period, 'today'>): boolean {
  return joinedOn !== null && daysBetween(joinedOn, today) <= NEW_FOR_DAYS;
}

/** Short of their valid days or their hours, with neither out of reach. */
function canStillMakeIt(creator: Creator, period: Period): boolean {
  const { daysPace, hoursTarget, liveMinutes } = creator;
  const minutesShort = hoursTarget === null || liveMinutes === null ? 0 : hoursTarget * 60 - liveMinutes;
  if (daysPace === 'out_of_reach' || (daysPace !== 'possible' && minutesShort <= 0)) return false;
  const minutesLeft = daysToGo(creator, period.month, period.today) * MOST_MINUTES_A_DAY;
  return isProjecting(creator, period) && minutesShort <= minutesLeft;
}

type Test = (creator: Creator, context: ViewContext) => boolean;

function paceIs(...paces: ShownPace[]): Test {
  return (creator, period) => paces.includes(shownPace(creator, period));
}

const IN_VIEW: Record<View, Test> = {
  all: (creator) => creator.status === 'active',
  at_risk: needsHelp,
  slipping: (creator) => creator.atRisk && quietnessOf(creator) === 'slipping',
  follow_ups: (creator, { followUps }) => followUps?.has(creator.id) ?? false,
  near_tier: (creator, period) => nearTierAim(creator, period) !== null,
  within_reach: paceIs('behind', 'on_pace'),
  days_hours: canStillMakeIt,
  new: (creator, period) => !hasStopped(creator) && isNewcomer(creator, period),
  behind: paceIs('behind'),
  reached: paceIs('reached'),
  missed: (creator, period) => creator.pace === 'missed' && (isPast(period) || !hasStopped(creator)),
  awaiting: isAwaited,
  no_target: (creator) => creator.status === 'active' && creator.target === null,
  dormant: (creator) => creator.atRisk && !needsHelp(creator),
  never_live: (creator) => creator.status === 'active' && creator.neverLive,
  gone: hasStopped,
};

/** Every part that is given has to match. */
export interface RosterFilter {
  search?: string;
  /** `all` leaves out leavers, unless a name or a pace is asked for. */
  view?: View;
  pace?: ShownPace;
  tier?: string;
  /** A membership id, or `UNASSIGNED`. */
  agent?: string;
}

/** Keeps the order. */
export function filterRoster<Row extends Creator>(
  creators: readonly Row[],
  filter: RosterFilter,
  context: ViewContext,
): Row[] {
  const { search = '', view, pace, tier, agent } = filter;
  const matchesSearch = searchFor(search);
  const everyone = view === undefined || (view === 'all' && (search.trim() !== '' || pace !== undefined));
  return creators.filter((creator) => {
    if (agent !== undefined && (creator.agentId ?? UNASSIGNED) !== agent) return false;
    if (tier !== undefined && creator.tier !== tier) return false;
    if (pace !== undefined && shownPace(creator, context) !== pace) return false;
    return matchesSearch(creator) && (everyone || IN_VIEW[view](creator, context));
  });
}

export function countViews(creators: readonly Creator[], context: ViewContext): Record<View, number> {
  const counts = Object.fromEntries(VIEWS.map((view) => [view, 0])) as Record<View, number>;
  for (const view of viewsIn(context))
    counts[view] = creators.filter((one) => IN_VIEW[view](one, context)).length;
  return counts;
}
