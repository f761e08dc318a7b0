import type { Team } from '@agency/core/team/api';
import { workloadOf, type Assignable, type RosterChange } from '@agency/core/team/assignment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OldAndNew } from '@/components/ui/OldAndNew';
import { Column, Row, Tag, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { agentNamer } from '@/components/members/names';

type Props = { team: Team; changes: readonly RosterChange<Assignable>[] };

export function WorkloadPreview({ team, changes }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (changes.length === 0) return <Text muted>{t('assign.noChange')}</Text>;
  const nameOf = agentNamer(t, team);
  const ordered = changes
    .map((change) => ({
      ...change,
      before: workloadOf(change.before),
      after: workloadOf(change.after),
      name: nameOf(change.agentId),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
  return (
    <Column gap={space.sm}>
      <Text variant="eyebrow">{t('assign.preview')}</Text>
      {ordered.map(({ agentId, name, before, after }) => (
        <View key={agentId ?? ''} style={styles.change} testID="workload">
          <Row spread>
            <Text variant="strong" style={styles.shrink}>
              {name}
            </Text>
            <Tag
              label={format.signed(after.creators - before.creators)}
              tone={after.creators > before.creators ? 'violet' : 'grey'}
            />
          </Row>
          <Shift label={t('nav.creators')} before={before.creators} after={after.creators} />
          <Shift label={t('overview.totalTarget')} before={before.target} after={after.target} />
        </View>
      ))}
    </Column>
  );
}

function Shift({ label, before, after }: { label: string; before: number; after: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="group" aria-label={t('assign.shift', { label, before, after })}>
      <Row spread wrap>
        <Text muted>{label}</Text>
        <OldAndNew from={before} to={after} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { gap: space.xs, padding: space.md, borderRadius: radii.row, backgroundColor: colors.page },
  shrink: { flexShrink: 1 },
});
