import type { Goal } from '@agency/core/goals/api';
import { isPast } from '@agency/core/pace/display';
import { groupedByAgent } from '@agency/core/roster/groups';
import { sumOf, type TargetRow } from '@agency/core/targets/table';
import { Redirect } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalGap } from '@/components/goals/GoalGap';
import { GoalProgress } from '@/components/goals/GoalLine';
import { useGoals } from '@/components/goals/use-goal';
import { listAgents } from '@/components/members/endpoints';
import { useAgentNames } from '@/components/members/use-agent-names';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { Button, Card, QueryState, Row, Screen, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useMonth } from '@/hooks/use-month';
import { useRead } from '@/hooks/use-read';
import { GoalSheet } from './GoalSheet';
import { ShareGoalSheet } from './ShareGoalSheet';
import { useTargetTable, type MonthTable } from './use-target-table';

type EditorProps = {
  title: string;
  agentId: string | null;
  goal: Goal | undefined;
  table: MonthTable;
  /** The creators who count towards the goal. */
  rows: TargetRow[];
  children?: ReactNode;
};

function GoalEditor({ title, agentId, goal, table, rows, children }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const editable = useAgency().canEdit && !isPast(table);
  const [sheet, setSheet] = useState<'goal' | 'share'>();
  const close = (): void => setSheet(undefined);
  const action = t(goal ? 'common.edit' : 'goals.set');
  const edit = editable && (
    <Button
      compact
      variant="text"
      label={action}
      accessibilityLabel={`${action}: ${title}`}
      onPress={() => setSheet('goal')}
    />
  );
  return (
    <Card title={title} icon={agentId === null ? 'flag-outline' : 'person-outline'} action={edit}>
      {goal && (
        <>
          <GoalProgress goal={goal} period={table} />
          {children}
          <Row spread wrap>
            <GoalGap goal={goal.diamondsGoal} targets={sumOf(rows, 'target')} />
            {editable && rows.length > 0 && (
              <Button compact variant="outlined" label={t('goals.share')} onPress={() => setSheet('share')} />
            )}
          </Row>
        </>
      )}
      {!goal && !editable && <Text muted>{t('goals.none')}</Text>}
      {sheet === 'goal' && (
        <GoalSheet
          {...{ title, agentId, rows }}
          month={table.month}
          goal={goal?.diamondsGoal}
          onClose={close}
        />
      )}
      {sheet === 'share' && goal && (
        <ShareGoalSheet table={table} rows={rows} goal={goal.diamondsGoal} onClose={close} />
      )}
    </Card>
  );
}

function GoalList({ table, goals }: { table: MonthTable; goals: Goal[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useAgentNames();
  const team = useRead(listAgents, { query: {} }).data;
  const rosters = groupedByAgent(table.creators);
  const goalOf = new Map(goals.map((goal) => [goal.agentId, goal]));
  const present = isPast(table) ? [] : (team?.agents ?? []).map(({ id }) => id);
  const agents = [...new Set([...present, ...rosters.keys(), ...goalOf.keys()])]
    .flatMap((id) => (id === null ? [] : { id, name: nameOf(id) ?? t('common.agent') }))
    .sort((one, other) => one.name.localeCompare(other.name));
  const agentsTotal = goals.reduce((sum, goal) => sum + (goal.agentId === null ? 0 : goal.diamondsGoal), 0);
  return (
    <>
      <GoalEditor
        title={t('goals.agency')}
        agentId={null}
        goal={goalOf.get(null)}
        table={table}
        rows={table.creators}
      >
        {agentsTotal > 0 && (
          <Text variant="caption">{t('goals.agentsTotal', { value: format.number(agentsTotal) })}</Text>
        )}
      </GoalEditor>
      {agents.map(({ id, name }) => (
        <GoalEditor
          key={id}
          title={name}
          agentId={id}
          goal={goalOf.get(id)}
          table={table}
          rows={rosters.get(id) ?? []}
        />
      ))}
    </>
  );
}

function OwnersGoals(): ReactElement {
  const { t } = useTranslation();
  const { month, picker } = useMonth();
  const table = useTargetTable(month);
  const goals = useGoals(month);
  return (
    <Screen narrow title={t('goals.title')} back="/targets">
      <Text muted>{t('goals.help')}</Text>
      <Row>
        <MonthPicker ahead {...picker} />
      </Row>
      {table.data && goals.data ? (
        <GoalList table={table.data} goals={goals.data.goals} />
      ) : (
        <QueryState query={table.data ? goals : table} />
      )}
    </Screen>
  );
}

export default function GoalsScreen(): ReactElement {
  return useAgency().isOwner ? <OwnersGoals /> : <Redirect href="/overview" />;
}
