import type { Month } from '@agency/core/calendar/dates';
import { editOf, targetsOf } from '@agency/core/targets/edits';
import { LARGEST_TARGET, readTarget, type TargetMeasure } from '@agency/core/targets/measures';
import { proposalsFor } from '@agency/core/targets/proposals';
import type { TargetRow } from '@agency/core/targets/table';
import { useLayoutEffect, useRef, useState } from 'react';
import { nameOf } from '@/components/pace/pace-look';
import { toast } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { isolate } from '@/utils/bidi';
import { setTargets } from './endpoints';
import type { Direction, UndoHistory } from './use-undo';
import { useTargetWording } from './wording';

/** What was typed into a cell, with the row as it was when typing began. */
export interface Typing {
  month: Month;
  row: TargetRow;
  measure: TargetMeasure;
  text: string;
}

/** Typing that the server does not hold: on its way with its `target`, or refused with a `problem`. */
export interface CellEdit extends Typing {
  target?: number | null;
  problem?: string;
}

export interface CellEdits {
  saving: CellEdit[];
  refused: CellEdit[];
  commit: (typing: Typing) => void;
  /** Drops the text of one refused cell, or of all. */
  discard: (cell?: Pick<Typing, 'row' | 'measure'>) => void;
  /** Says how to drop what is being typed, or that nothing is. On a tablet, pressing Undo leaves the cell in focus. */
  noteDraft: (drop: (() => void) | undefined) => void;
  /** Takes its turn behind the cells on their way, so that Undo is of the last thing typed. */
  step: (month: Month, direction: Direction) => void;
}

function isOf(edit: CellEdit, { row, measure }: Pick<Typing, 'row' | 'measure'>): boolean {
  return edit.row.id === row.id && edit.measure === measure;
}

/** Saves cells one after another. */
export function useCellEdits(history: UndoHistory): CellEdits {
  const { locale } = useFormat();
  const wording = useTargetWording();
  const save = useWrite(setTargets, { quiet: true });
  const [edits, setEdits] = useState<CellEdit[]>([]);
  /** Resolves to whether its last piece of work went through. */
  const queue = useRef(Promise.resolve(true));
  const gone = useRef(false);
  const dropDraft = useRef<() => void>(undefined);
  const saving = edits.filter(({ problem }) => !problem);

  useLayoutEffect(() => {
    gone.current = false;
    return () => {
      gone.current = true;
    };
  }, []);

  const discard: CellEdits['discard'] = (cell) =>
    setEdits((all) => all.filter((edit) => !edit.problem || (cell && !isOf(edit, cell))));

  /** A cell can be refused after the screen has been left, when only a toast can still say so. */
  function refuse(typing: Typing, problem: string): void {
    if (!gone.current)
      return setEdits((all) => [
        ...all.filter((edit) => !edit.problem || !isOf(edit, typing)),
        { ...typing, problem },
      ]);
    toast(`${wording.cellOf(typing.measure, isolate(nameOf(typing.row)))}: ${problem}`, { tone: 'red' });
  }

  async function send(edit: CellEdit): Promise<boolean> {
    const { month, row, measure, target } = edit;
    const outcome = await save.run({
      body: { month, targets: [editOf(row.id, { [measure]: target }, row.stored)] },
    });
    setEdits((all) => all.filter((each) => each !== edit));
    if (outcome.ok) history.add(month, outcome.data);
    else refuse(edit, wording.failure(outcome.error, measure));
    return outcome.ok;
  }

  function commit(typing: Typing): void {
    const { row, measure, text } = typing;
    dropDraft.current = undefined;
    discard(typing);
    const typed = readTarget(text, locale, LARGEST_TARGET[measure], wording.typed(targetsOf(row)[measure]));
    if ('problem' in typed) return refuse(typing, wording.problem(typed.problem, measure));
    if (proposalsFor(row, { [measure]: typed.target }).length === 0) return;
    const edit = { ...typing, ...typed };
    setEdits((all) => [...all, edit]);
    queue.current = queue.current.then(() => send(edit));
  }

  function step(month: Month, direction: Direction): void {
    if (direction === 'undo' && dropDraft.current) return dropDraft.current();
    const waited = saving.length > 0;
    queue.current = queue.current.then(async (saved) => {
      if (waited && !saved) discard();
      else await history.step(month, direction);
      return true;
    });
  }

  const noteDraft: CellEdits['noteDraft'] = (drop) => {
    dropDraft.current = drop;
  };

  return { saving, refused: edits.filter(({ problem }) => problem), commit, discard, noteDraft, step };
}
