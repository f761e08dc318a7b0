import type { Creator } from '@agency/core/api/creators';
import type { Month } from '@agency/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BulkTargetsSheet } from '@/components/targets/BulkTargetsSheet';
import { AssignSheet } from '@/components/team/AssignSheet';
import { Button, IconButton, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

type Props = {
  month: Month;
  selected: Creator[];
  /** Those that the search and filters leave. */
  shown: Creator[];
  /** `null` ends selecting. */
  onChange: (ids: ReadonlySet<string> | null) => void;
};

export function SelectionBar({ month, selected, shown, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<'assign' | 'targets' | null>(null);
  const ids = new Set(selected.map(({ id }) => id));
  const nothingToAdd = shown.every(({ id }) => ids.has(id));
  const none = selected.length === 0;
  return (
    <Row gap={space.sm} wrap spread>
      <Row gap={space.xs} style={styles.count}>
        <IconButton icon="close" label={t('common.done')} onPress={() => onChange(null)} />
        <Text variant="strong" aria-live="polite">
          {t('creators.selected', { number: format.number(selected.length) })}
        </Text>
        <Button
          variant="text"
          compact
          label={t(nothingToAdd ? 'common.clear' : 'creators.selectAll')}
          onPress={() => onChange(new Set(nothingToAdd ? [] : [...ids, ...shown.map(({ id }) => id)]))}
        />
      </Row>
      <Row gap={space.sm} wrap style={styles.grow}>
        <Button
          variant="outlined"
          label={t('creators.assign')}
          disabled={none}
          onPress={() => setSheet('assign')}
          style={styles.grow}
        />
        <Button
          label={t('creators.targets')}
          disabled={none}
          onPress={() => setSheet('targets')}
          style={styles.grow}
        />
      </Row>
      {sheet === 'assign' && <AssignSheet creators={selected} onClose={() => setSheet(null)} />}
      {sheet === 'targets' && (
        <BulkTargetsSheet creators={selected} month={month} onClose={() => setSheet(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 20 },
  grow: { flexGrow: 1 },
});
