import type { Creator } from '@agency/core/roster/api';
import type { Month } from '@agency/core/calendar/dates';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import type { Selection } from './use-selection';

export type BulkSheetProps = {
  creators: Creator[];
  month: Month;
  onApplied: () => void;
  onClose: () => void;
};

/** What other features can do to the selected creators. */
export type BulkSheets = Record<'Assign' | 'Targets', ComponentType<BulkSheetProps>>;

type Props = {
  month: Month;
  selected: Creator[];
  /** Those that the search and filters leave. */
  shown: Creator[];
  selection: Selection;
  sheets: BulkSheets;
  onDone: () => void;
};

export function SelectionBar({ month, selected, shown, selection, sheets, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<keyof BulkSheets | null>(null);
  const Open = sheet && sheets[sheet];
  const nothingToAdd = shown.length === 0 || selection.hasAll(shown);
  const none = selected.length === 0;

  return (
    <Row gap={space.sm} wrap spread>
      <Row gap={space.xs} style={styles.count}>
        <IconButton icon="close" label={t('common.done')} onPress={onDone} />
        <Text variant="strong" aria-live="polite">
          {t('creators.selected', { count: selected.length })}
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
          onPress={() => setSheet('Assign')}
          style={styles.grow}
        />
        <Button
          label={t('creators.targets')}
          disabled={none}
          onPress={() => setSheet('Targets')}
          style={styles.grow}
        />
      </Row>
      {/* Creators who were dealt with may leave the filter, and must not go along unseen with the next ones. */}
      {Open && (
        <Open creators={selected} month={month} onApplied={selection.clear} onClose={() => setSheet(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 20 },
  grow: { flexGrow: 1 },
});
