import type { Draft } from '@agency/core/team/portal-matches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { rowFrame } from '@/components/pace/row-frame';
import { Chip, ChipRow, Row, Select, Tag, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { isolate } from '@/utils/bidi';

type Props = {
  draft: Draft;
  assignees: { value: string; label: string }[];
  onChange: (agentId: string | null) => void;
};

/** Up to this many people are offered as chips, so that a match is one tap. */
const MOST_CHIPS = 8;

export function MatchRow({ draft, assignees, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const { name, groups, creatorCount, waitingIds, chosenId, agentId, suggestedAgentId } = draft;
  const question = t('managers.agentFor', { manager: isolate(name) });
  const facts = [
    t('overview.creatorCount', { count: creatorCount }),
    waitingIds.length > 0 &&
      waitingIds.length < creatorCount &&
      t('managers.waiting', { count: waitingIds.length }),
    ...groups.map(isolate),
  ];
  return (
    <View role="group" aria-label={question} style={[rowFrame.plain, styles.row]}>
      <Row spread wrap gap={space.xs}>
        <Text variant="rowTitle">{name}</Text>
        {chosenId !== null && chosenId === agentId && (
          <Tag tone="green" icon="checkmark" label={t('managers.confirmed')} />
        )}
        {chosenId !== null && chosenId !== agentId && chosenId === suggestedAgentId && (
          <Tag tone="blue" label={t('managers.suggested')} />
        )}
      </Row>
      <Text variant="caption" muted numberOfLines={2}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {assignees.length <= MOST_CHIPS ? (
        <ChipRow>
          {assignees.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={value === chosenId}
              disabled={!canEdit}
              onPress={() => onChange(value === chosenId ? null : value)}
            />
          ))}
        </ChipRow>
      ) : (
        <Select
          hideLabel
          label={question}
          value={chosenId}
          options={[...assignees, { value: null, label: t('managers.noMatch') }]}
          disabled={!canEdit}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, padding: space.md, marginBottom: space.sm },
});
