import { amountUnder } from '@agency/core/bonus/projection';
import type { Creator } from '@agency/core/roster/api';
import type { Agent } from '@agency/core/team/api';
import { previewHandouts, workloadOf, type Handout, type RosterChange } from '@agency/core/team/assignment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Shift } from '@/components/bonus/Shift';
import { useRoster } from '@/components/creators/use-roster';
import { listAgents } from '@/components/members/endpoints';
import { useAgentNames } from '@/components/members/use-agent-names';
import { Column, QueryState, Row, Tag, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';

type Props = {
  handouts: readonly Handout[];
  /** The move waits for next month, so this month's bonuses stay. */
  later?: boolean;
};

/** Creators, targets and bonus, before and after, for everyone whom a move concerns. Receivers come first. */
export function MovePreview({ handouts, later = false }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useAgentNames();
  const team = useRead(listAgents, { query: {} });
  const roster = useRoster();
  if (!team.data || !roster.data) return <QueryState query={team.data ? roster : team} />;
  if (handouts.length === 0) return <Text muted>{t('assign.choose')}</Text>;

  const { agents } = team.data;
  const loses = ({ before, after }: RosterChange<Creator>): number => Number(after.length < before.length);
  const changes = previewHandouts(roster.data.creators, handouts)
    .map((change) => ({ ...change, name: nameOf(change.agentId) ?? '' }))
    .sort((a, b) => loses(a) - loses(b) || a.name.localeCompare(b.name));
  if (changes.length === 0) return <Text muted>{t('assign.noChange')}</Text>;
  return (
    <Column gap={space.sm}>
      <Text variant="eyebrow">{t('assign.preview')}</Text>
      {changes.map((change) => (
        <Change
          key={change.agentId ?? ''}
          {...change}
          later={later}
          bonus={agents.find(({ id }) => id === change.agentId)?.bonus}
        />
      ))}
    </Column>
  );
}

type ChangeProps = RosterChange<Creator> & {
  name: string;
  later: boolean;
  bonus: Agent['bonus'] | undefined;
};

function Change({ name, before, after, later, bonus }: ChangeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [from, to] = [workloadOf(before), workloadOf(after)];
  return (
    <View style={styles.change} testID="workload">
      <Row spread>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <Tag
          label={format.signed(to.creators - from.creators)}
          tone={to.creators > from.creators ? 'violet' : 'grey'}
        />
      </Row>
      <Shift
        label={t('nav.creators')}
        before={format.number(from.creators)}
        after={format.number(to.creators)}
      />
      {from.target + to.target > 0 && (
        <Shift
          label={t('overview.totalTarget')}
          before={format.number(from.target)}
          after={format.number(to.target)}
        />
      )}
      {bonus?.rule && (
        <Shift
          label={t('bonus.projected')}
          before={format.currency(amountUnder(bonus, before), bonus.currency)}
          after={format.currency(amountUnder(bonus, later ? before : after), bonus.currency)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  change: { gap: space.xs, padding: space.md, borderRadius: radii.row, backgroundColor: colors.page },
  name: { flexShrink: 1 },
});
