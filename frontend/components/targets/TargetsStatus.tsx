import { isPast, type Period } from '@agency/core/pace/display';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Selection } from '@/components/creators/use-selection';
import { Button, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import type { CellEdits } from './use-cell-edits';
import { useUndo, type Batch } from './use-undo';

type LineProps = {
  text: string;
  problem?: boolean;
  action: string;
  loading?: boolean;
  onPress: () => unknown;
};

function Line({ text, problem, action, loading, onPress }: LineProps): ReactElement {
  return (
    <Row spread gap={space.xs}>
      <Text role="status" variant="strong" tone={problem ? 'red' : undefined}>
        {text}
      </Text>
      <Button compact variant="text" label={action} loading={loading} onPress={onPress} />
    </Row>
  );
}

type Props = {
  plan: Period;
  editable: boolean;
  edits: CellEdits;
  selection: Selection;
  lastBatch: Batch | undefined;
  onUndone: () => void;
};

/** What most needs saying below the targets, with the one thing to do about it. */
export function TargetsStatus({
  plan,
  editable,
  edits,
  selection,
  lastBatch,
  onUndone,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { twoColumns } = useLayout();
  const { undo, pending } = useUndo();
  const counted = (number: number): { number: string } => ({ number: format.number(number) });

  if (isPast(plan)) return <Text variant="caption">{t('targets.closed')}</Text>;
  if (edits.unsaved.size > 0) {
    return (
      <Line
        problem
        text={t('targets.unsaved', counted(edits.unsaved.size))}
        action={t('common.clear')}
        onPress={() => edits.discard(...edits.unsaved.keys())}
      />
    );
  }
  if (selection.ids.size > 0) {
    return (
      <Line
        text={t('targets.selected', counted(selection.ids.size))}
        action={t('common.clear')}
        onPress={selection.clear}
      />
    );
  }
  if (lastBatch?.batchId) {
    const { batchId, changed } = lastBatch;
    return (
      <Line
        text={t('targets.changed', counted(changed))}
        action={t('common.undo')}
        loading={pending}
        onPress={async () => (await undo(batchId)) && onUndone()}
      />
    );
  }
  return twoColumns && editable ? <Text variant="caption">{t('targets.keys')}</Text> : null;
}
