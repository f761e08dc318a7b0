import { isPast } from '@agency/core/pace/display';
import type { Roster } from '@agency/core/roster/api';
import { filterRoster } from '@agency/core/roster/filter';
import { summaryOf } from '@agency/core/roster/summary';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAgentNames } from '@/components/members/use-agent-names';
import { GroupHeadline } from '@/components/pace/GroupHeadline';
import { GroupProjection } from '@/components/pace/GroupProjection';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { MovedAwayRow } from '@/components/pace/MovedAwayRow';
import { rowFrame } from '@/components/pace/row-frame';
import { Button, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import type { MonthParam } from '@/hooks/use-month';

type Props = {
  roster: Roster | undefined;
  monthParam: MonthParam;
  /** The owner's agent filter, which the totals follow. */
  agent: string | undefined;
};

/** The month and its totals, above the list. It stays short, so that creators show on the first screen. */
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
  const headline = roster && summary && (
    <>
      {isOwner && agent && <Text variant="eyebrow">{agentName(agent)}</Text>}
      <GroupHeadline summary={summary} period={roster} compact />
    </>
  );
  return (
    <View style={[rowFrame.plain, styles.card, !twoColumns && styles.stacked]}>
      <Row gap={twoColumns ? space.lg : 0} spread style={styles.controls}>
        <MonthPicker {...picker} />
        {twoColumns && <View style={styles.headline}>{headline}</View>}
        {twoColumns && roster && summary && <GroupProjection summary={summary} period={roster} compact />}
        <Button
          variant="text"
          compact
          icon="stats-chart"
          label={t('overview.title')}
          onPress={() => router.push({ pathname: '/overview', params: query })}
        />
      </Row>
      {!twoColumns && headline}
      {/* The title row has this button only where it fits. */}
      {needsTargets && !twoColumns && (
        <Button
          compact
          icon="flag-outline"
          label={t('creators.targets')}
          onPress={() => router.push('/targets')}
        />
      )}
      {roster?.movedAway && <MovedAwayRow totals={roster.movedAway} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md },
  stacked: { paddingBottom: space.sm, marginBottom: space.xs },
  controls: { marginHorizontal: -space.sm },
  headline: { flex: 1, paddingTop: space.xs, paddingBottom: 6 },
});
