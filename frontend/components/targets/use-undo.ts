import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';

/** What one save changed. */
export interface Batch {
  changed: number;
  batchId: string | null;
}

interface Undo {
  /** Resolves to whether the server answered with a result. */
  undo: (batchId: string) => Promise<boolean>;
  pending: boolean;
  /** Says what was saved, with a button to undo it. */
  announce: (batch: Batch) => void;
}

export function useUndo(): Undo {
  const { t } = useTranslation();
  const format = useFormat();
  const { run, pending } = useAction('undoTargets');

  async function undo(id: string): Promise<boolean> {
    const outcome = await run({ params: { id } });
    if (!outcome.ok) return false;
    const { restored, kept } = outcome.data;
    const numbers = { number: format.number(restored), kept: format.number(kept) };
    toast(t(kept > 0 ? 'targets.undoneSome' : 'targets.undone', numbers));
    return true;
  }

  function announce({ changed, batchId }: Batch): void {
    if (batchId === null) return;
    const message =
      changed === 1 ? t('common.saved') : t('targets.changed', { number: format.number(changed) });
    toast(message, { action: { label: t('common.undo'), onPress: () => void undo(batchId) } });
  }

  return { undo, pending, announce };
}
