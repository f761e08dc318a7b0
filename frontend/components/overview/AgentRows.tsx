import type { Overview, OverviewAgent } from '@agency/core/overview/api';
import { isPast } from '@agency/core/pace/display';
import { UNASSIGNED, type RosterFilter } from '@agency/core/roster/filter';
import { groupProgress } from '@agency/core/roster/summary';
import { attainmentOf, GROUP_DECIMALS } from '@agency/core/pace/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TargetBar } from '@/components/pace/TargetBar';
import { Card, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';

type Props = { overview: Overview; onOpen: (filter: RosterFilter) => void };

function AgentRow({ row, overview, onOpen }: Props & { row: OverviewAgent }): ReactElement {
  const { t } = useTranslation();
  const { number, percent } = useFormat();
  const { totals } = row;
  const progress = groupProgress({ ...overview, totals });
  const share = attainmentOf(totals);
  const name = row.displayName ?? t(row.agentId === null ? 'figures.unassigned' : 'creators.formerAgent');
  const facts = [
    `${t('figures.diamonds')}: ${number(totals.diamonds)}`,
    t('overview.creatorCount', { count: row.active }),
    isPast(overview)
      ? t('overview.reachedCount', { count: row.reached })
      : t('overview.atRiskCount', { count: row.atRisk - row.dormant }),
    row.rankedUp > 0 && t('overview.rankUps', { count: row.rankedUp }),
  ];
  return (
    <Touchable role="link" onPress={() => onOpen({ agent: row.agentId ?? UNASSIGNED })} style={styles.row}>
      <Column gap={6} style={styles.fill}>
        <Row gap={space.sm}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.fill}>
            {isolate(name)}
          </Text>
          <Text variant="strong" color={colors.dark}>
            {share !== null && t('pace.percentReached', { percent: percent(share, GROUP_DECIMALS) })}
            {totals.target === null && t('pace.no_target')}
          </Text>
        </Row>
        <TargetBar progress={progress} period={overview} />
        <Row gap={space.md} wrap style={styles.facts}>
          {facts.map(
            (fact) =>
              fact && (
                <Text key={fact} variant="caption" muted>
                  {fact}
                </Text>
              ),
          )}
        </Row>
      </Column>
      <Icon name="chevron-forward" size={18} color={colors.primary} />
    </Touchable>
  );
}

export function AgentRows({ overview, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('overview.byAgent')} icon="people-outline">
      <View>
        {overview.agents.map((row) => (
          <AgentRow key={row.agentId ?? UNASSIGNED} row={row} overview={overview} onOpen={onOpen} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  fill: { flex: 1 },
  facts: { rowGap: 0 },
});
