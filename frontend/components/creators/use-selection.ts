import { useState } from 'react';

type Identified = readonly { id: string }[];

export interface Selection {
  ids: ReadonlySet<string>;
  toggle: (id: string) => void;
  hasAll: (rows: Identified) => boolean;
  setAll: (rows: Identified, on: boolean) => void;
  clear: () => void;
}

/** It outlasts a change of filter, so that a selection can be gathered by searching. */
export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());

  function change(edit: (next: Set<string>) => void): void {
    setIds((before) => {
      const next = new Set(before);
      edit(next);
      return next;
    });
  }

  return {
    ids,
    toggle: (id) => change((next) => next.delete(id) || next.add(id)),
    hasAll: (rows) => rows.length > 0 && rows.every(({ id }) => ids.has(id)),
    setAll: (rows, on) => change((next) => rows.forEach(({ id }) => (on ? next.add(id) : next.delete(id)))),
    clear: () => setIds(new Set()),
  };
}
