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

  function setAll(rows: Identified, on: boolean): void {
    const next = new Set(ids);
    for (const { id } of rows) next[on ? 'add' : 'delete'](id);
    setIds(next);
  }

  return {
    ids,
    setAll,
    toggle: (id) => setAll([{ id }], !ids.has(id)),
    hasAll: (rows) => rows.length > 0 && rows.every(({ id }) => ids.has(id)),
    clear: () => setIds(new Set()),
  };
}
