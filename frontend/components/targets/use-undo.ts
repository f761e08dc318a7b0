import type { Month } from '@agency/core/calendar/dates';
import type { Batch } from '@agency/core/targets/api';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useWrite } from '@/hooks/use-write';
import { undoTargets } from './endpoints';

interface Undo {
  /** Gives the batch that takes the undo back, or nothing if it failed. */
  undo: (batchId: string) => Promise<Batch | undefined>;
  pending: boolean;
  /** Says what was saved, with a button to undo it. */
  announce: (batch: Batch) => void;
}

export function useUndo(): Undo {
  const { t } = useTranslation();
  const { run, pending } = useWrite(undoTargets);

  async function undo(id: string): Promise<Batch | undefined> {
    const outcome = await run({ params: { id } });
    if (!outcome.ok) return undefined;
    const { restored, kept, batchId } = outcome.data;
    const said = t('targets.undone', { count: restored });
    toast(kept > 0 ? `${said} · ${t('targets.keptEdited', { count: kept })}` : said);
    return { changed: restored, batchId };
  }

  function announce({ changed, batchId }: Batch): void {
    const message = changed > 1 ? t('targets.changed', { count: changed }) : t('common.saved');
    toast(message, batchId ? { action: { label: t('common.undo'), onPress: () => void undo(batchId) } } : {});
  }

  return { undo, pending, announce };
}

export type Direction = 'undo' | 'redo';
/** The batches that a step in each direction would take back, the next one last. */
export type Steps = Record<Direction, Batch[]>;

const NO_STEPS: Steps = { undo: [], redo: [] };

export interface UndoHistory {
  stepsIn: (month: Month) => Steps;
  add: (month: Month, batch: Batch) => void;
  step: (month: Month, direction: Direction) => Promise<void>;
  pending: boolean;
}

/** The saves of each month, to walk back and forth through. */
export function useUndoHistory(): UndoHistory {
  const { undo, pending } = useUndo();
  const [shown, show] = useState<Record<Month, Steps>>({});
  // A step may wait behind a save, and must then see that save.
  const latest = useRef(shown);

  function change(month: Month, next: (steps: Steps) => Partial<Steps>): void {
    const steps = latest.current[month] ?? NO_STEPS;
    latest.current = { ...latest.current, [month]: { ...steps, ...next(steps) } };
    show(latest.current);
  }

  async function step(month: Month, direction: Direction): Promise<void> {
    const [last] = latest.current[month]?.[direction].slice(-1) ?? [];
    const reverse = last?.batchId && (await undo(last.batchId));
    if (!reverse) return;
    const opposite = direction === 'undo' ? 'redo' : 'undo';
    change(month, (steps) => ({
      [direction]: steps[direction].filter((batch) => batch !== last),
      [opposite]: reverse.batchId ? [...steps[opposite], reverse] : steps[opposite],
    }));
  }

  return {
    stepsIn: (month) => shown[month] ?? NO_STEPS,
    add: (month, batch) => {
      if (batch.batchId) change(month, (steps) => ({ undo: [...steps.undo, batch], redo: [] }));
    },
    step,
    pending,
  };
}
