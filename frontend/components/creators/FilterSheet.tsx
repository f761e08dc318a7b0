import type { Roster } from '@agency/core/roster/api';
import { filterRoster, UNASSIGNED, type ViewContext } from '@agency/core/roster/filter';
import { naturalSort, SORT_KEYS, tiersAmong } from '@agency/core/roster/sort';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, Column, Segmented, Sheet, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import type { RosterQuery } from './use-roster-query';
import { useAgentNames } from '@/components/members/use-agent-names';
import { SORT_LABELS } from './sorted-figures';

type ChoicesProps<T> = {
  title: string;
  options: { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
};

function Choices<T extends string | undefined>({
  title,
  options,
  value,
  onChange,
}: ChoicesProps<T>): ReactElement {
  return (
    <Column gap={space.xs}>
      <Text variant="label">{title}</Text>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option.value ?? ''}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

type Props = { roster: Roster & ViewContext; query: RosterQuery; onClose: () => void };

export function FilterSheet({ roster, query, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useAgency();
  const agentName = useAgentNames();
  const { filter, sort } = query;
  const everyone = { value: undefined, label: t('common.all') };
  const agents = [...new Set(roster.creators.flatMap((creator) => creator.agentId ?? []))]
    .map((value) => ({ value, label: agentName(value) ?? t('common.agent') }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const tiers = tiersAmong(roster.creators).map((tier) => ({
    value: tier,
    label: t('figures.tierNamed', { tier }),
  }));
  const count = filterRoster(roster.creators, filter, roster).length;
  return (
    <Sheet
      title={t('creators.filters')}
      onClose={onClose}
      footer={<Button label={t('creators.showResults', { count })} onPress={onClose} />}
    >
      {isOwner && (
        <Choices
          title={t('common.agent')}
          options={[everyone, { value: UNASSIGNED, label: t('figures.unassigned') }, ...agents]}
          value={filter.agent}
          onChange={(agent) => query.setFilter({ agent })}
        />
      )}
      {tiers.length > 0 && (
        <Choices
          title={t('figures.tier')}
          options={[everyone, ...tiers]}
          value={filter.tier}
          onChange={(tier) => query.setFilter({ tier })}
        />
      )}
      <Choices
        title={t('creators.sortBy')}
        options={SORT_KEYS.map((value) => ({ value, label: t(SORT_LABELS[value]) }))}
        value={sort.key}
        onChange={(key) => query.setSort(naturalSort(key))}
      />
      <Segmented
        label={t('creators.sortBy')}
        value={sort.descending ? 'descending' : 'ascending'}
        options={[
          { value: 'descending', label: t('creators.descending') },
          { value: 'ascending', label: t('creators.ascending') },
        ]}
        onChange={(order) => query.setSort({ key: sort.key, descending: order === 'descending' })}
      />
    </Sheet>
  );
}
