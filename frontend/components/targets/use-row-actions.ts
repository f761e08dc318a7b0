import type { TargetMeasure } from '@agency/core/targets/measures';
import { pastedRows } from '@agency/core/targets/pasted-cells';
import type { TargetRow } from '@agency/core/targets/table';
import { useLayoutEffect, useMemo, useRef, type RefObject } from 'react';
import type { FlatList, TextInput } from 'react-native';
import type { Selection } from '@/components/creators/use-selection';
import type { CellEdits } from './use-cell-edits';
import type { ShownRows } from './use-shown-rows';

export interface RowActions extends Pick<CellEdits, 'commit' | 'discard' | 'noteDraft'> {
  /** Focuses the cell that many rows or cells on, and says whether there is one. */
  move: (creatorId: string, measure: TargetMeasure, step: number, unit: 'rows' | 'cells') => boolean;
  /** Typing is about to begin. */
  enter: () => void;
  /** Takes over a paste of several cells, and says whether it was one. */
  paste: (creatorId: string, measure: TargetMeasure, text: string) => boolean;
  toggle: (creatorId: string) => void;
  register: (creatorId: string, measure: TargetMeasure, input: TextInput | null) => void;
}

export interface TableState {
  rows: ShownRows;
  /** Those that have a column. */
  measures: readonly TargetMeasure[];
  selection: Selection;
  edits: CellEdits;
  /** Given rows with handles, and the measure of the cell that they were pasted into. */
  onPaste: (text: string, measure: TargetMeasure) => void;
}

/** The actions never change, so that an edit draws one row again and not all. */
export function useRowActions(table: TableState, list: RefObject<FlatList<TargetRow> | null>): RowActions {
  const inputs = useRef(new Map<string, TextInput | null>());
  const awaitingFocus = useRef<string>(undefined);
  const latest = useRef(table);
  useLayoutEffect(() => {
    latest.current = table;
  });
  return useMemo(() => {
    const indexOf = (id: string): number => latest.current.rows.shown.findIndex((row) => row.id === id);
    return {
      commit: (typing) => latest.current.edits.commit(typing),
      discard: (cell) => latest.current.edits.discard(cell),
      noteDraft: (drop) => latest.current.edits.noteDraft(drop),
      enter: () => latest.current.rows.hold(),
      toggle: (id) => latest.current.selection.toggle(id),
      paste: (id, measure, text) => {
        const handles = latest.current.rows.shown
          .slice(indexOf(id))
          .map(({ handle, portalCreatorId }) => handle || (portalCreatorId ?? ''));
        const rows = pastedRows(text, handles);
        if (rows !== null) latest.current.onPaste(rows, measure);
        return rows !== null;
      },
      register: (id, measure, input) => {
        inputs.current.set(id + measure, input);
        if (!input || awaitingFocus.current !== id + measure) return;
        awaitingFocus.current = undefined;
        input.focus();
      },
      move: (id, measure, step, unit) => {
        const { measures, rows } = latest.current;
        const across = measures.length;
        const place =
          indexOf(id) * across + measures.indexOf(measure) + step * (unit === 'rows' ? across : 1);
        const index = Math.floor(place / across);
        const next = rows.shown[index];
        if (!next) return false;
        list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
        const key = next.id + measures[place % across];
        const input = inputs.current.get(key);
        // A held arrow key can outrun the rows that are drawn.
        awaitingFocus.current = input ? undefined : key;
        input?.focus();
        return true;
      },
    };
  }, [list]);
}
