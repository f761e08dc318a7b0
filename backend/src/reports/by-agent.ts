import { isPast, reachedShare, shownPace } from '@agency/core/pace/display';
import { attainmentOf, GROUP_DECIMALS } from '@agency/core/pace/totals';
import { goalPaceOf, type GoalPace } from '@agency/core/roster/summary';
import type { Translate } from './labels';
import type { Group, MonthReport } from './month-report';
import { sheetOf, type ColumnOf, type ReportSheet, type Value } from './sheet';

export function agentNameIn(report: MonthReport, id: string | null, t: Translate): string | null {
  if (id !== null) return report.names.get(id) ?? t('reports.formerAgent');
  // An agent's roster also has no agent for a creator who ended the month with someone else.
  return report.agentId === null ? t('figures.unassigned') : null;
}

function ofGoal(of: (pace: GoalPace) => Value): (group: Group) => Value {
  return (group) => (group.goal === null ? null : of(goalPaceOf(group, group.goal, group)));
}

function reached(measure: 'diamonds' | 'days' | 'hours'): (group: Group) => Value {
  return ({ tally }) => (tally[measure].of === 0 ? null : tally[measure].reached);
}

/** Spreadsheets refer to these by their place, so a new column goes at the end. */
function columnsOf(report: MonthReport, t: Translate): ColumnOf<Group>[] {
  const open = !isPast(report.roster);
  const name = ({ agentId }: Group): Value =>
    agentId === undefined ? t('reports.total') : agentNameIn(report, agentId, t);
  const goalPace = (pace: GoalPace): Value => t(`pace.${shownPace(pace, report.roster)}`);
  const basis = ({ bonus }: Group): Value => {
    if (bonus?.asOf) return t('bonus.statement', { day: bonus.asOf });
    return bonus && t(bonus.final ? 'bonus.final' : 'bonus.projection');
  };
  return [
    { title: t('reports.agent'), kind: 'text', width: 28, of: name },
    { title: t('reports.creators'), kind: 'whole', of: ({ totals }) => totals.creators },
    { title: t('figures.diamonds'), kind: 'whole', of: ({ totals }) => totals.diamonds },
    { title: t('figures.target'), kind: 'whole', of: ({ totals }) => totals.target },
    { title: t('reports.towardsTargets'), kind: 'whole', of: ({ totals }) => totals.targetedDiamonds },
    { title: t('figures.reached'), kind: 'share', of: ({ totals }) => attainmentOf(totals) },
    { title: t('figures.projected'), kind: 'whole', of: ({ totals }) => (open ? totals.projected : null) },
    { title: t('pace.at_risk'), kind: 'whole', of: ({ tally }) => tally.atRisk },
    { title: t('reports.dormant'), kind: 'whole', of: ({ tally }) => tally.dormant },
    { title: t('reports.reachedTarget'), kind: 'whole', of: reached('diamonds') },
    { title: t('reports.reachedDays'), kind: 'whole', of: reached('days') },
    { title: t('reports.reachedHours'), kind: 'whole', of: reached('hours') },
    { title: t('reports.rankUps'), kind: 'whole', of: ({ tally }) => tally.rankUps },
    { title: t('goal.title'), kind: 'whole', of: ({ goal }) => goal },
    { title: t('goal.reached'), kind: 'share', of: ofGoal((pace) => reachedShare(pace, GROUP_DECIMALS)) },
    { title: t('goal.pace'), kind: 'text', width: 24, of: ofGoal(goalPace) },
    { title: t('goal.requiredDaily'), kind: 'whole', of: ofGoal((pace) => pace.requiredDaily) },
    { title: t('bonus.title'), kind: 'money', of: ({ bonus }) => bonus && bonus.amount },
    { title: t('bonus.currency'), kind: 'text', of: ({ bonus }) => bonus && bonus.currency },
    { title: t('bonus.basis'), kind: 'text', width: 20, of: basis },
  ];
}

export function byAgent(report: MonthReport, t: Translate): ReportSheet {
  return sheetOf(t('reports.byAgent'), columnsOf(report, t), report.groups);
}
