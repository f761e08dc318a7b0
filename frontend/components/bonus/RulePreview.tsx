import { amountUnder, type BonusRule } from '@agency/core/bonus/projection';
import { groupedByAgent } from '@agency/core/roster/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@/components/creators/use-roster';
import { listAgents } from '@/components/members/endpoints';
import { useAgentNames } from '@/components/members/use-agent-names';
import { QueryState } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { bonusAmountText } from './bonus-text';
import { Shift } from './Shift';

type Props = { rule: BonusRule; currency: string };

/** Each agent's bonus now, and under one rule for all. */
export function RulePreview({ rule, currency }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useAgentNames();
  const team = useRead(listAgents, { query: {} });
  const roster = useRoster();
  if (!team.data || !roster.data) return <QueryState query={team.data ? roster : team} />;
  const rosters = groupedByAgent(roster.data.creators);
  return (
    <>
      {team.data.agents.map(({ id, bonus }) => (
        <Shift
          key={id}
          label={nameOf(id) ?? ''}
          before={bonusAmountText(t, format, bonus)}
          after={format.currency(amountUnder({ rule, currency }, rosters.get(id) ?? []), currency)}
        />
      ))}
    </>
  );
}
