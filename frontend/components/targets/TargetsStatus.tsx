import { isPast, type Period } from '@agency/core/pace/display';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Selection } from '@/components/creators/use-selection';
import { Button, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { CellEdits } from './use-cell-edits';
import type { UndoHistory } from './use-undo';

type LineProps = { text: string; problem?: boolean; children: ReactNode };

function Line({ text, problem, children }: LineProps): ReactElement {
  return (
    <Row spread gap={space.xs}>
      <Text role="status" variant="strong" tone={problem ? 'red' : undefined}>
        {text}
      </Text>
      <Row gap={0}>{children}</Row>
    </Row>
  );
}

type Props = {
  period: Period;
  editable: boolean;
  edits: CellEdits;
  history: UndoHistory;
  selection: Selection;
};

/** What most needs saying below the targets, with what to do about it. */
export function TargetsStatus({ period, editable, edits, history, selection }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { twoColumns } = useLayout();
  const { month } = period;
  const { undo, redo } = history.stepsIn(month);
  const [last] = undo.slice(-1);
  const saving = edits.saving.length > 0;
  const action = (label: string, onPress: () => void): ReactElement => (
    <Button compact variant="text" label={label} disabled={history.pending} onPress={() => onPress()} />
  );

  if (edits.refused.length > 0) {
    return (
      <Line problem text={t('targets.unsaved', { count: edits.refused.length })}>
        {action(t('common.clear'), edits.discard)}
      </Line>
    );
  }
  if (isPast(period)) return <Text variant="caption">{t('targets.closed')}</Text>;
  if (selection.ids.size > 0) {
    return (
      <Line text={t('targets.selected', { count: selection.ids.size })}>
        {action(t('common.clear'), selection.clear)}
      </Line>
    );
  }
  if (saving || last || redo.length > 0) {
    const done = last ? t('targets.changed', { count: last.changed }) : t('targets.history.undo');
    return (
      <Line text={saving ? t('targets.saving') : done}>
        {redo.length > 0 && action(t('targets.redo'), () => edits.step(month, 'redo'))}
        {(saving || last) && action(t('common.undo'), () => edits.step(month, 'undo'))}
      </Line>
    );
  }
  return twoColumns && editable ? <Text variant="caption">{t('targets.keys')}</Text> : null;
}
