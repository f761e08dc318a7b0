import type { Creator, Roster } from '@agency/core/roster/api';
import type { Month } from '@agency/core/calendar/dates';
import { shownHours } from '@agency/core/milestones/milestones';
import { isPast, reachedShare, shownPace } from '@agency/core/pace/display';
import { naturalSort, sortRoster } from '@agency/core/roster/sort';
import { summaryOf } from '@agency/core/roster/summary';
import { attainmentOf, totalsOf, type Totals } from '@agency/core/pace/totals';
import type { Scope } from '../access/scope';
import { groupedByAgent, rosterOf } from '../creators/roster';
import { memberNames } from '../agencies/members';
import type { Translate } from './labels';
import { sheetOf, type ReportSheet } from './sheet';

/** What both reports are made from: the same roster that the screens show. */
export interface MonthReport {
  roster: Roster;
  /** The agent whose report it is, or `null` for the owner's. */
  agentId: string | null;
  agentName: (id: string | null) => string | null;
  t: Translate;
}

export async function monthReport(scope: Scope, month: Month, t: Translate): Promise<MonthReport> {
  const named = await memberNames(scope);
  // An agent's roster also has no agent for a creator who ended the month with someone else.
  const nobody = scope.agentId === null ? t('figures.unassigned') : null;
  return {
    roster: await rosterOf(scope, month),
    agentId: scope.agentId,
    agentName: (id) => (id === null ? nobody : (named(id)?.displayName ?? t('reports.formerAgent'))),
    t,
  };
}

/** A creator, or the unnamed sum of those who have moved on. */
interface Line extends Pick<Creator, 'displayName' | 'agentId' | 'target' | 'diamonds' | 'projected'> {
  share: number | null;
  creator?: Creator;
}

export function byCreator({ roster, agentId, agentName, t }: MonthReport): ReportSheet {
  const lines = sortRoster(roster.creators, naturalSort('diamonds')).map((creator): Line => {
    const { displayName, target, diamonds, projected } = creator;
    const share = reachedShare(creator, 1);
    return { displayName, agentId: creator.agentId, target, diamonds, projected, share, creator };
  });
  const { movedAway } = roster;
  if (movedAway) {
    const displayName = t('figures.movedAway', { number: movedAway.creators });
    lines.push({ ...movedAway, displayName, agentId, share: attainmentOf(movedAway) });
  }
  const own =
    (of: (creator: Creator) => string | number | null) =>
    ({ creator }: Line) =>
      creator ? of(creator) : null;
  const open = !isPast(roster);
  const hours = ({ liveMinutes }: Creator): number | null => liveMinutes && shownHours(liveMinutes);
  const status = (creator: Creator): string => t(creator.status === 'left' ? 'pace.left' : 'reports.active');
  return sheetOf<Line>(
    t('reports.byCreator'),
    [
      { title: t('reports.handle'), kind: 'text', width: 24, of: own((creator) => creator.handle) },
      { title: t('reports.name'), kind: 'text', width: 28, of: (line) => line.displayName },
      { title: t('reports.creatorId'), kind: 'text', width: 22, of: own((c) => c.portalCreatorId) },
      { title: t('reports.agent'), kind: 'text', width: 20, of: (line) => agentName(line.agentId) },
      { title: t('figures.target'), kind: 'whole', of: (line) => line.target },
      { title: t('figures.diamonds'), kind: 'whole', of: (line) => line.diamonds },
      { title: t('figures.reached'), kind: 'share', of: (line) => line.share },
      {
        title: t('reports.pace'),
        kind: 'text',
        width: 24,
        of: own((c) => t(`pace.${shownPace(c, roster)}`)),
      },
      { title: t('figures.projected'), kind: 'whole', of: (line) => (open ? line.projected : null) },
      { title: t('figures.requiredDaily'), kind: 'whole', of: own((creator) => creator.requiredDaily) },
      { title: t('figures.lastMonth'), kind: 'whole', of: own((creator) => creator.lastMonthDiamonds) },
      { title: t('figures.liveDays'), kind: 'whole', of: own((creator) => creator.liveDays) },
      { title: t('figures.liveHours'), kind: 'decimal', of: own(hours) },
      { title: t('figures.tier'), kind: 'text', of: own((creator) => creator.tier) },
      { title: t('reports.status'), kind: 'text', width: 18, of: own(status) },
      { title: t('reports.figuresThrough'), kind: 'day', of: own((creator) => creator.figuresThrough) },
    ],
    lines,
  );
}

interface Group {
  name: string | null;
  totals: Totals;
}

function groupsOf({ roster, agentId, agentName, t }: MonthReport): Group[] {
  const { totals } = summaryOf(roster, agentId);
  if (agentId !== null) return [{ name: agentName(agentId), totals }];
  const groups = [...groupedByAgent(roster.creators)].map(([id, creators]) => ({
    name: agentName(id),
    totals: totalsOf(creators, roster.month),
  }));
  groups.sort((a, b) => (b.totals.diamonds ?? 0) - (a.totals.diamonds ?? 0));
  return [...groups, { name: t('reports.total'), totals }];
}

export function byAgent(report: MonthReport): ReportSheet {
  const { t } = report;
  const open = !isPast(report.roster);
  return sheetOf<Group>(
    t('reports.byAgent'),
    [
      { title: t('reports.agent'), kind: 'text', width: 28, of: (group) => group.name },
      { title: t('reports.creators'), kind: 'whole', of: ({ totals }) => totals.creators },
      { title: t('figures.diamonds'), kind: 'whole', of: ({ totals }) => totals.diamonds },
      { title: t('figures.target'), kind: 'whole', of: ({ totals }) => totals.target },
      { title: t('reports.towardsTargets'), kind: 'whole', of: ({ totals }) => totals.targetedDiamonds },
      { title: t('figures.reached'), kind: 'share', of: ({ totals }) => attainmentOf(totals) },
      { title: t('figures.projected'), kind: 'whole', of: ({ totals }) => (open ? totals.projected : null) },
    ],
    groupsOf(report),
  );
}
