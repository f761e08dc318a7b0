import type { Roster } from '@agency/core/roster/api';
import { isPast } from '@agency/core/pace/display';
import { filterRoster } from '@agency/core/roster/filter';
import { summaryOf } from '@agency/core/roster/summary';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupHeadline } from '@/components/pace/GroupHeadline';
import { GroupTiles } from '@/components/pace/GroupTiles';
import { MovedAwayRow } from '@/components/pace/MovedAwayRow';
import { Button, Card, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import type { MonthParam } from '@/hooks/use-month';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { useAgentNames } from '@/components/members/use-agent-names';

type Props = {
  roster: Roster | undefined;
  monthParam: MonthParam;
  /** The owner's agent filter, which the totals follow. */
  agent: string | undefined;
};

/** The card above the list. On a phone it stays short, so that creators show on the first screen. */
export function RosterTotals({ roster, monthParam: { query, picker }, agent }: Props): ReactElement {
  const { t } = useTranslation();
  const { agency, isOwner, canEdit } = useAgency();
  const { twoColumns } = useLayout();
  const agentName = useAgentNames();
  const summary =
    roster &&
    (isOwner
      ? summaryOf({ ...roster, creators: filterRoster(roster.creators, { agent }, roster) }, null)
      : summaryOf(roster, agency.membershipId));
  const needsTargets =
    isOwner &&
    canEdit &&
    !!roster &&
    !isPast(roster) &&
    roster.creators.every(({ target }) => target === null);
  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        <MonthPicker {...picker} />
        <Button
          variant="text"
          compact
          icon="stats-chart"
          label={t('overview.title')}
          onPress={() => router.push({ pathname: '/overview', params: query })}
        />
      </View>
      {roster && summary && (
        <View style={twoColumns && styles.columns}>
          <View style={twoColumns && styles.column}>
            {isOwner && agent && <Text variant="eyebrow">{agentName(agent)}</Text>}
            <GroupHeadline summary={summary} period={roster} compact={!twoColumns} />
          </View>
          {twoColumns && (
            <View style={styles.column}>
              <GroupTiles summary={summary} period={roster} />
            </View>
          )}
        </View>
      )}
      {/* The title row has this button only where it fits. */}
      {needsTargets && !twoColumns && (
        <Button
          compact
          icon="flag-outline"
          label={t('creators.targets')}
          onPress={() => router.push('/targets')}
          style={styles.start}
        />
      )}
      {roster?.movedAway && <MovedAwayRow totals={roster.movedAway} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: 14, gap: space.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -space.md,
  },
  start: { marginTop: space.xs },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  column: { flex: 1 },
});
