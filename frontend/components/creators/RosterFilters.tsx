import type { Roster } from '@agency/core/roster/api';
import {
  countViews,
  filterRoster,
  VIEWS,
  type View as ViewName,
  type ViewContext,
} from '@agency/core/roster/filter';
import { startTransition, useMemo, useOptimistic, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAgentNames } from '@/components/members/use-agent-names';
import { Chip, ChipRow, Column, IconButton, Row, SearchField, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { FilterSheet } from './FilterSheet';
import type { RosterQuery } from './use-roster-query';
import { EXPLAINED_VIEWS, VIEW_LABELS } from './view-labels';

type SearchProps = { search: string; onSearch: (text: string) => void };

/** A key shows at once. The list follows in a transition, which the next key can interrupt. */
function RosterSearch({ search, onSearch }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const [typed, showTyped] = useOptimistic(search);
  const type = (text: string): void =>
    startTransition(() => {
      showTyped(text);
      onSearch(text);
    });
  return <SearchField label={t('creators.search')} value={typed} onChangeText={type} />;
}

type ViewsProps = Pick<RosterQuery, 'setFilter'> & {
  counts: Record<ViewName, number>;
  view: ViewName;
  chosen: boolean;
};

/** Apart from the search, so that a key does not redraw them. */
function ViewChips({ counts, view, chosen, setFilter }: ViewsProps): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  return VIEWS.filter((each) => each === 'all' || each === view || counts[each] > 0).map((each) => (
    <Chip
      key={each}
      label={`${t(VIEW_LABELS[each])} · ${format.number(counts[each])}`}
      selected={each === view && chosen}
      onPress={() => setFilter({ view: each === 'all' ? undefined : each })}
    />
  ));
}

type Props = Pick<ViewContext, 'followUps'> & { roster: Roster; query: RosterQuery; onSelect?: () => void };

/** Search, the views that hold anyone with their counts, and the filters that are on. */
export function RosterFilters({ roster, query, followUps, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const agentName = useAgentNames();
  const [sheetOpen, setSheetOpen] = useState(false);
  const { setFilter } = query;
  const { search = '', view, pace, tier, agent } = query.filter;
  const counts = useMemo(
    () => countViews(filterRoster(roster.creators, { tier, agent }, roster), { ...roster, followUps }),
    [roster, followUps, tier, agent],
  );
  const narrowing = [
    { part: 'agent', label: agent && (agentName(agent) ?? t('common.agent')) },
    { part: 'tier', label: tier && t('figures.tierNamed', { tier }) },
    { part: 'pace', label: pace && t(`pace.${pace}`) },
  ];
  const explained = EXPLAINED_VIEWS.find((each) => each === view);
  // On a phone the chosen chip can lie off the screen.
  const caption = [
    !wide && view !== 'all' && t(VIEW_LABELS[view]),
    explained && t(`creators.viewHelp.${explained}`),
  ]
    .filter(Boolean)
    .join(' · ');
  const controls = (
    <Row gap={0} style={wide && styles.amongChips}>
      <View style={styles.search}>
        <RosterSearch search={search} onSearch={query.setSearch} />
      </View>
      <IconButton icon="options-outline" label={t('creators.filters')} onPress={() => setSheetOpen(true)} />
      {onSelect && <IconButton icon="checkbox-outline" label={t('creators.select')} onPress={onSelect} />}
    </Row>
  );
  return (
    <Column gap={0}>
      {!wide && controls}
      <ChipRow scroll={!wide}>
        {wide && controls}
        {narrowing.map(
          ({ part, label }) =>
            label && (
              <Chip
                key={part}
                label={label}
                icon="close"
                selected
                onPress={() => setFilter({ [part]: undefined })}
              />
            ),
        )}
        <ViewChips counts={counts} view={view} chosen={!pace} setFilter={setFilter} />
      </ChipRow>
      {caption !== '' && <Text variant="caption">{caption}</Text>}
      {sheetOpen && (
        <FilterSheet roster={{ ...roster, followUps }} query={query} onClose={() => setSheetOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  amongChips: { width: 360 },
});
