import { pastedRows } from '@agency/core/text/pasted-cells';
import type { TargetRow } from '@agency/core/targets/table';
import { useLayoutEffect, useMemo, useRef, type RefObject } from 'react';
import type { FlatList, TextInput } from 'react-native';
import type { Selection } from '@/components/creators/use-selection';
import type { CellEdits } from './use-cell-edits';
import type { ShownRows } from './use-shown-rows';

export interface RowActions {
  commit: (row: TargetRow, text: string) => void;
  discard: (creatorId: string) => void;
  /** Focuses the cell that many rows on, and says whether there is one. */
  move: (creatorId: string, step: number) => boolean;
  /** Typing is about to begin. */
  enter: () => void;
  /** Takes over a paste of several cells, and says whether it was one. */
  paste: (creatorId: string, text: string) => boolean;
  toggle: (creatorId: string) => void;
  register: (creatorId: string, input: TextInput | null) => void;
}

export interface TableState {
  rows: ShownRows;
  selection: Selection;
  edits: CellEdits;
  /** Given rows of handle and target. */
  onPaste: (text: string) => void;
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
      commit: (row, text) => latest.current.edits.commit(row, text),
      discard: (id) => latest.current.edits.discard(id),
      enter: () => latest.current.rows.hold(),
      toggle: (id) => latest.current.selection.toggle(id),
      paste: (id, text) => {
        const handles = latest.current.rows.shown.slice(indexOf(id)).map(({ handle }) => handle);
        const rows = pastedRows(text, handles);
        if (rows !== null) latest.current.onPaste(rows);
        return rows !== null;
      },
      register: (id, input) => {
        inputs.current.set(id, input);
        if (!input || awaitingFocus.current !== id) return;
        awaitingFocus.current = undefined;
        input.focus();
      },
      move: (id, step) => {
        const index = indexOf(id) + step;
        const next = latest.current.rows.shown[index];
        if (!next) return false;
        list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
        const input = inputs.current.get(next.id);
        // A held arrow key can outrun the rows that are drawn.
        awaitingFocus.current = input ? undefined : next.id;
        input?.focus();
        return true;
      },
    };
  }, [list]);
}
