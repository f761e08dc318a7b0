import { withTarget, type TargetRow } from '@agency/core/targets/table';
import { readTarget } from '@agency/core/targets/rules';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/components/pace/pace-look';
import { toast } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { callApi } from '@/services/api';
import { newUuid } from '@/services/uuid';
import { putCached, refetchCalls } from '@/store/cache';
import { isolate } from '@/utils/bidi';
import { planInput, type Plan } from './use-target-table';
import type { Batch } from './use-undo';
import { currentTargetIn, useTargetWording } from './wording';

/** Reading thousands of rows again after every cell would slow a fast typist. */
const REREAD_AFTER_MS = 700;

/** A cell that the roster does not show yet: on its way, or refused with its text kept. */
type CellEdit = { target: number | null } | Unsaved;

export interface Unsaved {
  text: string;
  message: string;
}

export interface CellEdits {
  /** The plan's creators with the edits on their way applied. */
  rows: TargetRow[];
  unsaved: ReadonlyMap<string, Unsaved>;
  /** `row` is the row as it was when typing began. */
  commit: (row: TargetRow, text: string) => void;
  discard: (...creatorIds: string[]) => void;
}

/** Saves cells one after another, and shows each at once. */
export function useCellEdits(plan: Plan, onSaved: (batch: Batch) => void): CellEdits {
  const { t } = useTranslation();
  const { language } = useFormat();
  const wording = useTargetWording();
  const [edits, setEdits] = useState<ReadonlyMap<string, CellEdit>>(new Map());
  const queue = useRef(Promise.resolve());
  const saved = useRef(new Set<CellEdit>());
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const gone = useRef(false);
  const { month, today } = plan;

  useLayoutEffect(() => {
    gone.current = false;
    return () => {
      gone.current = true;
    };
  }, []);

  const put = (id: string, edit: CellEdit): void => setEdits((all) => new Map(all).set(id, edit));
  const drop = (isDone: (id: string, edit: CellEdit) => boolean): void =>
    setEdits((all) => new Map([...all].filter(([id, edit]) => !isDone(id, edit))));

  // If the read after a save fails, any later one that shows the value ends the edit.
  const arrived = plan.creators.filter(({ id, target }) => {
    const edit = edits.get(id);
    return edit && 'target' in edit && edit.target === target;
  });
  if (arrived.length > 0) drop((id) => arrived.some((row) => row.id === id));

  /** A cell can be refused after the table has been left, when only a toast can still say so. */
  function refuse(row: TargetRow, text: string, message: string): void {
    if (!gone.current) return put(row.id, { text, message });
    toast(`${t('targets.targetOf', { name: isolate(nameOf(row)) })}: ${message}`, { tone: 'red' });
  }

  async function reread(): Promise<void> {
    const input = planInput(month, today);
    const [roster, baselines] = await Promise.all([
      callApi('listCreators', input),
      callApi('getTargetBaselines', input),
    ]);
    if (!roster.ok || !baselines.ok) return;
    const settled = saved.current;
    saved.current = new Set();
    putCached('listCreators', input, roster.data);
    putCached('getTargetBaselines', input, baselines.data);
    drop((_, edit) => settled.has(edit));
  }

  async function send(row: TargetRow, text: string, edit: { target: number | null }): Promise<void> {
    const targets = [{ creatorId: row.id, diamondsTarget: edit.target, expected: row.storedTarget }];
    const outcome = await callApi(
      'setTargets',
      { body: { month, targets } },
      { refetch: false, idempotencyKey: newUuid() },
    );
    if (outcome.ok) onSaved(outcome.data);
    if (outcome.ok || currentTargetIn(outcome.error) === edit.target) {
      saved.current.add(edit);
    } else {
      refuse(row, text, wording.failure(outcome.error));
      void refetchCalls('listCreators');
    }
    clearTimeout(timer.current);
    timer.current = setTimeout(() => (queue.current = queue.current.then(reread)), REREAD_AFTER_MS);
  }

  function commit(row: TargetRow, text: string): void {
    const typed = readTarget(text, language);
    if ('problem' in typed) return refuse(row, text, wording.problem(typed.problem));
    if (typed.target === row.target) return drop((id, edit) => id === row.id && 'message' in edit);
    put(row.id, typed);
    queue.current = queue.current.then(() => send(row, text, typed));
  }

  const rows = useMemo(
    () =>
      plan.creators.map((row) => {
        const edit = edits.get(row.id);
        return edit && 'target' in edit ? withTarget(row, edit.target, plan) : row;
      }),
    [plan, edits],
  );
  return {
    rows,
    unsaved: new Map([...edits].filter((entry): entry is [string, Unsaved] => 'message' in entry[1])),
    commit,
    discard: (...ids) => drop((id, edit) => ids.includes(id) && 'message' in edit),
  };
}
