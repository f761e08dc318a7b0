import type { Roster } from '@agency/core/roster/api';
import { countViews, filterRoster, VIEWS, viewsIn, type View } from '@agency/core/roster/filter';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View as Box } from 'react-native';
import { Chip, ChipRow, Column, IconButton, Row, SearchField, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import type { RosterQuery } from './use-roster-query';
import { FilterSheet } from './FilterSheet';
import { useAgentNames } from '@/components/members/use-agent-names';

const VIEW_LABELS = {
  all: 'common.all',
  at_risk: 'pace.at_risk',
  behind: 'pace.behind',
  within_reach: 'creators.withinReach',
  reached: 'pace.reached',
  missed: 'pace.missed',
  no_target: 'pace.no_target',
  never_live: 'pace.neverLive',
} as const satisfies Record<View, string>;

type Props = { roster: Roster; query: RosterQuery };

/** Search, the ready-made views with their counts, and the filters that are on. */
export function RosterFilters({ roster, query }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { wide } = useLayout();
  const agentName = useAgentNames();
  const [sheetOpen, setSheetOpen] = useState(false);
  const { search = '', view = 'all', pace, tier, agent } = query.filter;
  const counts = useMemo(
    () => countViews(filterRoster(roster.creators, { tier, agent }, roster), roster),
    [roster, tier, agent],
  );
  const offered = viewsIn(roster);
  const narrowing = [
    { part: 'agent', label: agent && (agentName(agent) ?? t('common.agent')) },
    { part: 'tier', label: tier && t('figures.tierNamed', { tier }) },
    { part: 'pace', label: pace && t(`pace.${pace}`) },
  ];
  return (
    <Column gap={space.xs}>
      <Row gap={space.xs}>
        <Box style={styles.search}>
          <SearchField label={t('creators.search')} value={search} onChangeText={query.setSearch} />
        </Box>
        <IconButton icon="options-outline" label={t('creators.filters')} onPress={() => setSheetOpen(true)} />
      </Row>
      <ChipRow scroll={!wide}>
        {narrowing.map(
          ({ part, label }) =>
            label && (
              <Chip
                key={part}
                label={label}
                icon="close"
                selected
                onPress={() => query.setFilter({ [part]: undefined })}
              />
            ),
        )}
        {VIEWS.filter((each) => each === view || offered.includes(each)).map((each) => (
          <Chip
            key={each}
            label={`${t(VIEW_LABELS[each])} · ${format.number(counts[each])}`}
            selected={each === view && !pace}
            onPress={() => query.setFilter({ view: each === 'all' ? undefined : each })}
          />
        ))}
      </ChipRow>
      {(view === 'at_risk' || view === 'within_reach') && (
        <Text variant="caption" muted>
          {t(`creators.viewHelp.${view}`)}
        </Text>
      )}
      {sheetOpen && <FilterSheet roster={roster} query={query} onClose={() => setSheetOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
