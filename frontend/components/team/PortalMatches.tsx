import {
  draftsOf,
  isPending,
  type Choices,
  type Draft,
  type Drafts,
  type NameKind,
} from '@agency/core/team/portal-matches';
import { foldText } from '@agency/core/text/search';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listMembers } from '@/components/members/endpoints';
import { assigneesOf } from '@/components/members/names';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  QueryState,
  SearchField,
  Select,
  Text,
  useLeaveGuard,
} from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { AssignList } from './AssignList';
import { DifferencesNotice } from './DifferencesNotice';
import { listManagers } from './endpoints';
import { MatchReview } from './MatchReview';
import { MatchRow } from './MatchRow';

const SEARCH_FROM = 8;
const NO_CHOICES: Choices = { groups: new Map(), managers: new Map() };

/** Matches the export's groups and managers to agents. */
export function PortalMatches(): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const names = useRead(listManagers);
  const members = useRead(listMembers);
  const [choices, setChoices] = useState(NO_CHOICES);
  const [chosenKind, setChosenKind] = useState<NameKind>();
  const [search, setSearch] = useState('');
  const [reviewing, setReviewing] = useState<Drafts | null>(null);
  const { dialog } = useLeaveGuard(choices !== NO_CHOICES);

  const drafts = draftsOf((members.data && names.data) ?? { groups: [], managers: [] }, choices);
  const { groups, managers } = drafts;
  const groupsAreQuicker = managers.length === 0 || (groups.length > 1 && managers.length >= SEARCH_FROM);
  const kind = chosenKind ?? (groupsAreQuicker ? 'groups' : 'managers');
  const wanted = foldText(search.trim());
  const shown = drafts[kind].filter((draft) =>
    [draft.name, ...draft.groups].some((name) => foldText(name).includes(wanted)),
  );
  const pending = [...groups, ...managers].filter(isPending).length;
  const assignees = assigneesOf(t, members.data?.members ?? []).map(({ id, label }) => ({
    value: id,
    label,
  }));

  function choose(chosen: readonly Draft[], agentId: string | null): void {
    setChoices({
      ...choices,
      [kind]: new Map([...choices[kind], ...chosen.map(({ name }) => [name, agentId] as const)]),
    });
  }

  function show(next: NameKind): void {
    setChosenKind(next);
    setSearch('');
  }

  const header = drafts[kind].length > 0 && (
    <>
      <DifferencesNotice />
      <Text muted>{t('managers.help')}</Text>
      {groups.length > 0 && managers.length > 0 && (
        <ChipRow>
          {(['groups', 'managers'] as const).map((each) => (
            <Chip
              key={each}
              label={t(`managers.${each}`, { count: drafts[each].length })}
              selected={each === kind}
              onPress={() => show(each)}
            />
          ))}
        </ChipRow>
      )}
      {drafts[kind].length >= SEARCH_FROM && (
        <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
      )}
      {wanted !== '' && shown.length > 1 && (
        <Select
          label={t('managers.allShown')}
          value={undefined}
          options={assignees}
          disabled={!canEdit}
          onChange={(id) => choose(shown, id)}
        />
      )}
    </>
  );
  const empty =
    !names.data || !members.data ? (
      <QueryState query={members.data ? names : members} />
    ) : drafts[kind].length > 0 ? (
      <Text muted>{t('common.noMatches')}</Text>
    ) : (
      <EmptyState
        icon="document-text-outline"
        title={t('managers.emptyTitle')}
        help={t('managers.emptyHelp')}
        action={{ label: t('nav.import'), onPress: () => router.push('/import') }}
      />
    );

  return (
    <>
      <AssignList
        tab="managers"
        header={header}
        data={shown}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <MatchRow draft={item} assignees={assignees} onChange={(id) => choose([item], id)} />
        )}
        ListEmptyComponent={empty}
        footer={
          pending > 0 && (
            <Button
              label={t('managers.review', { count: pending })}
              disabled={!canEdit}
              onPress={() => setReviewing(drafts)}
            />
          )
        }
      />
      {reviewing && (
        <MatchReview
          drafts={reviewing}
          onConfirmed={() => setChoices(NO_CHOICES)}
          onClose={() => setReviewing(null)}
        />
      )}
      {dialog}
    </>
  );
}
