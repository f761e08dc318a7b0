import { monthOf } from '../calendar/dates';
import { chanceOf } from '../pace/chance';
import type { Period } from '../pace/display';
import { diamondsProgress, isAtRisk, progressOf, requiredDailyOf } from '../pace/pace';
import { paceAt, projectionOf, type Pace } from '../pace/progress';
import { SILENT_DAYS } from '../pace/quiet';
import type { Standing } from '../pace/standing';
import { daysPaceOf } from '../pace/valid-days';
import { tierDistanceOf, tierOf } from '../tiers/ladder';
import type { Creator } from './api';

export type Targets = Pick<Creator, 'target' | 'daysTarget' | 'hoursTarget'>;

/** What is known of a creator in a month, apart from their figures. */
export type Profile = Targets &
  Pick<Creator, 'id' | 'portalCreatorId' | 'handle' | 'displayName' | 'agentId' | 'covered' | 'status'> &
  Pick<Creator, 'joinedOn' | 'unlistedSince' | 'neverLive' | 'carriedOver'>;

type LiveTime = Pick<Standing, 'minutesAtClose' | 'minutesThrough' | 'minutesFinishedThrough'>;

function hoursPaceOf(creator: Creator, time: LiveTime, { month }: Period): Pace {
  const { hoursTarget, status, unlisted, newSince } = creator;
  if (hoursTarget === null) return 'no_target';
  const dates = { figuresThrough: time.minutesThrough, finishedThrough: time.minutesFinishedThrough };
  const minutes = { target: hoursTarget * 60, total: creator.liveMinutes, totalAtClose: time.minutesAtClose };
  return paceAt(progressOf({ status, unlisted, newSince, ...dates }, month, minutes));
}

/** Fills in everything that follows from the targets. It writes in place, since a roster does this thousands of times. */
function judge(creator: Creator, time: LiveTime, period: Period): Creator {
  const { month, today } = period;
  const progress = diamondsProgress(creator, month);
  creator.projected = projectionOf(progress);
  creator.requiredDaily = requiredDailyOf(creator, month, today);
  creator.pace = paceAt(progress);
  creator.atRisk = isAtRisk(creator, month, today);
  creator.chance = chanceOf(creator, month);
  creator.daysPace = daysPaceOf(creator);
  creator.hoursPace = hoursPaceOf(creator, time, period);
  return creator;
}

/** A creator as every list, page and report shows them. `floors` is the tier ladder of the month. */
export function creatorOf(
  profile: Profile,
  standing: Standing,
  period: Period,
  floors: readonly number[],
): Creator {
  const { diamonds, lastMonthDiamonds, tierMove } = standing;
  const tier = tierOf(standing, floors);
  const distance = tierDistanceOf({ tier, lastMonthDiamonds }, diamonds, floors);
  const quietDays = period.month > monthOf(period.today) ? null : standing.quietDays;
  const creator: Creator = {
    id: profile.id,
    portalCreatorId: profile.portalCreatorId,
    handle: profile.handle,
    displayName: profile.displayName,
    agentId: profile.agentId,
    covered: profile.covered,
    status: profile.status,
    joinedOn: profile.joinedOn,
    newSince: standing.newSince,
    unlisted: profile.unlistedSince !== null,
    unlistedSince: profile.unlistedSince,
    tier,
    tierMove,
    rankedUp: tierMove === null ? distance.outgrown : tierMove === 'ranked_up',
    toKeepTier: distance.toKeepTier,
    toNextTier: distance.toNextTier,
    nextTier: distance.nextTier,
    diamonds,
    liveMinutes: standing.liveMinutes,
    liveDays: standing.liveDays,
    openDays: standing.openDays,
    figuresThrough: standing.figuresThrough,
    finishedThrough: standing.finishedThrough,
    diamondsAtClose: standing.diamondsAtClose,
    lastMonthDiamonds,
    recentDaily: standing.recentDaily,
    quietDays,
    quietThrough: quietDays === null ? null : standing.quietThrough,
    silent: profile.status === 'active' && (quietDays ?? 0) >= SILENT_DAYS,
    neverLive: profile.neverLive,
    target: profile.target,
    daysTarget: profile.daysTarget,
    hoursTarget: profile.hoursTarget,
    carriedOver: profile.carriedOver,
    projected: null,
    requiredDaily: null,
    pace: 'no_target',
    atRisk: false,
    chance: null,
    daysPace: null,
    hoursPace: 'no_target',
  };
  return judge(creator, standing, period);
}

/** The creator as they would be with other targets. LIVE time is taken to cover the same days as diamonds. */
export function withTargets<Row extends Creator>(
  creator: Row,
  targets: Partial<Targets>,
  period: Period,
): Row {
  const next = { ...creator, ...targets };
  const { figuresThrough: minutesThrough, finishedThrough: minutesFinishedThrough } = creator;
  judge(next, { minutesAtClose: null, minutesThrough, minutesFinishedThrough }, period);
  if (next.hoursTarget === creator.hoursTarget) next.hoursPace = creator.hoursPace;
  return next;
}
