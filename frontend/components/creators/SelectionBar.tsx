import type { Creator } from '@agency/core/roster/api';
import type { Month } from '@agency/core/calendar/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BulkTargetsSheet } from '@/components/targets/BulkTargetsSheet';
import { useUndo, type Batch } from '@/components/targets/use-undo';
import { AssignSheet } from '@/components/team/AssignSheet';
import { Button, IconButton, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Selection } from './use-selection';

type Props = {
  month: Month;
  selected: Creator[];
  /** Those that the search and filters leave. */
  shown: Creator[];
  selection: Selection;
  onDone: () => void;
};

export function SelectionBar({ month, selected, shown, selection, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<'assign' | 'targets' | null>(null);
  const { announce } = useUndo();
  const nothingToAdd = shown.length === 0 || selection.hasAll(shown);
  const none = selected.length === 0;
  const close = (): void => setSheet(null);

  // Creators who were dealt with may leave the filter, and must not go along unseen with the next ones.
  function applied(batch: Batch): void {
    announce(batch);
    selection.clear();
  }

  return (
    <Row gap={space.sm} wrap spread>
      <Row gap={space.xs} style={styles.count}>
        <IconButton icon="close" label={t('common.done')} onPress={onDone} />
        <Text variant="strong" aria-live="polite">
          {t('creators.selected', { number: format.number(selected.length) })}
        </Text>
        <Button
          variant="text"
          compact
          label={t(nothingToAdd ? 'common.clear' : 'creators.selectAll')}
          onPress={() => (nothingToAdd ? selection.clear() : selection.setAll(shown, true))}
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
      {sheet === 'assign' && <AssignSheet creators={selected} onAssigned={selection.clear} onClose={close} />}
      {sheet === 'targets' && (
        <BulkTargetsSheet creators={selected} month={month} onApplied={applied} onClose={close} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 20 },
  grow: { flexGrow: 1 },
});
