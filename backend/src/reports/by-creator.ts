import { shownHours } from '@agency/core/milestones/milestones';
import { isPast, reachedShare, shownPace, type Period } from '@agency/core/pace/display';
import { attainmentOf } from '@agency/core/pace/totals';
import type { Creator } from '@agency/core/roster/api';
import { naturalSort, sortRoster } from '@agency/core/roster/sort';
import { tierAimsOf, type TierAim } from '@agency/core/roster/tier-aim';
import { agentNameIn } from './by-agent';
import type { Translate } from './labels';
import type { MonthReport } from './month-report';
import { sheetOf, type ColumnOf, type ReportSheet, type Value } from './sheet';

/** A creator, or the unnamed sum of those who have moved on. */
interface Line extends Pick<Creator, 'displayName' | 'agentId' | 'target' | 'diamonds' | 'projected'> {
  share: number | null;
  creator?: Creator;
}

function linesOf({ roster, agentId }: MonthReport, t: Translate): Line[] {
  const lines = sortRoster(roster.creators, naturalSort('diamonds')).map((creator): Line => {
    const { displayName, target, diamonds, projected } = creator;
    const share = reachedShare(creator, 1);
    return { displayName, agentId: creator.agentId, target, diamonds, projected, share, creator };
  });
  const { movedAway } = roster;
  if (!movedAway) return lines;
  const displayName = t('figures.movedAway', { count: movedAway.creators });
  return [...lines, { ...movedAway, displayName, agentId, share: attainmentOf(movedAway) }];
}

function own(of: (creator: Creator) => Value): (line: Line) => Value {
  return ({ creator }) => (creator ? of(creator) : null);
}

/** Spreadsheets refer to these by their place, so a new column goes at the end. */
function columnsOf(report: MonthReport, t: Translate): ColumnOf<Line>[] {
  const period: Period = report.roster;
  const open = !isPast(period);
  const yesOrNo = (answer: boolean): string => t(answer ? 'reports.yes' : 'reports.no');
  const hours = ({ liveMinutes }: Creator): Value => liveMinutes && shownHours(liveMinutes);
  const status = (c: Creator): Value => t(c.status === 'left' ? 'pace.left' : 'reports.active');
  const pace = (c: Creator): Value => t(`pace.${c.atRisk ? 'at_risk' : shownPace(c, period)}`);
  const daysPace = ({ daysPace: verdict }: Creator): Value => {
    const ended = { reached: 'reached', possible: 'awaiting', out_of_reach: 'missed' } as const;
    return verdict && t(`pace.${open ? verdict : ended[verdict]}`);
  };
  const hoursPace = ({ hoursTarget, hoursPace: verdict, finishedThrough }: Creator): Value =>
    hoursTarget && t(`pace.${shownPace({ pace: verdict, finishedThrough }, period)}`);
  const dailyTo =
    (kind: TierAim['kind']) =>
    (c: Creator): Value =>
      tierAimsOf(c, period).find((aim) => aim.kind === kind)?.requiredDaily ?? null;
  return [
    { title: t('reports.handle'), kind: 'text', width: 24, of: own((c) => c.handle) },
    { title: t('reports.name'), kind: 'text', width: 28, of: (line) => line.displayName },
    { title: t('reports.creatorId'), kind: 'text', width: 22, of: own((c) => c.portalCreatorId) },
    {
      title: t('reports.agent'),
      kind: 'text',
      width: 20,
      of: (line) => agentNameIn(report, line.agentId, t),
    },
    { title: t('figures.target'), kind: 'whole', of: (line) => line.target },
    { title: t('figures.diamonds'), kind: 'whole', of: (line) => line.diamonds },
    { title: t('figures.reached'), kind: 'share', of: (line) => line.share },
    { title: t('reports.pace'), kind: 'text', width: 24, of: own(pace) },
    { title: t('figures.projected'), kind: 'whole', of: (line) => (open ? line.projected : null) },
    { title: t('figures.requiredDaily'), kind: 'whole', of: own((c) => c.requiredDaily) },
    { title: t('figures.lastMonth'), kind: 'whole', of: own((c) => c.lastMonthDiamonds) },
    { title: t('figures.liveDays'), kind: 'whole', of: own((c) => c.liveDays) },
    { title: t('figures.liveHours'), kind: 'decimal', of: own(hours) },
    { title: t('figures.tier'), kind: 'text', of: own((c) => c.tier) },
    { title: t('reports.status'), kind: 'text', width: 18, of: own(status) },
    { title: t('reports.figuresThrough'), kind: 'day', of: own((c) => c.figuresThrough) },
    { title: t('pace.at_risk'), kind: 'text', of: own((c) => yesOrNo(c.atRisk)) },
    { title: t('figures.quietDays'), kind: 'whole', of: own((c) => c.quietDays) },
    { title: t('figures.chance'), kind: 'share', of: own((c) => c.chance) },
    { title: t('figures.toKeepTier'), kind: 'whole', of: own((c) => c.toKeepTier) },
    { title: t('figures.keepTierDaily'), kind: 'whole', of: own(dailyTo('keep')) },
    { title: t('figures.toNextTier'), kind: 'whole', of: own((c) => c.toNextTier) },
    { title: t('figures.nextTierDaily'), kind: 'whole', of: own(dailyTo('next')) },
    { title: t('figures.rankedUp'), kind: 'text', of: own((c) => yesOrNo(c.rankedUp)) },
    { title: t('figures.daysTarget'), kind: 'whole', of: own((c) => c.daysTarget) },
    { title: t('figures.daysPace'), kind: 'text', width: 24, of: own(daysPace) },
    { title: t('figures.hoursTarget'), kind: 'whole', of: own((c) => c.hoursTarget) },
    { title: t('figures.hoursPace'), kind: 'text', width: 24, of: own(hoursPace) },
    { title: t('reports.unlistedSince'), kind: 'day', of: own((c) => c.unlistedSince) },
  ];
}

export function byCreator(report: MonthReport, t: Translate): ReportSheet {
  return sheetOf(t('reports.byCreator'), columnsOf(report, t), linesOf(report, t));
}
