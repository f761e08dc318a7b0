import type { Period } from '@agency/core/pace/display';
import { filterRoster } from '@agency/core/roster/filter';
import { sortRoster } from '@agency/core/roster/sort';
import type { TargetRow } from '@agency/core/targets/table';
import { useMemo, useState } from 'react';
import type { RosterQuery } from '@/components/creators/use-roster-query';

export interface ShownRows {
  shown: TargetRow[];
  /** The same rows, in a list that a sort leaves alone, so that they are not added up again. */
  unordered: TargetRow[];
  /** Keeps rows in place until the filter or sort changes, so that an edited row does not jump away. */
  hold: () => void;
  release: () => void;
}

/** The held rows in their places, and then any that have come to match since. */
function inHeldOrder(ids: ReadonlySet<string>, rows: TargetRow[], matching: TargetRow[]): TargetRow[] {
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  return [...[...ids].flatMap((id) => rowOf.get(id) ?? []), ...matching.filter(({ id }) => !ids.has(id))];
}

export function useShownRows(rows: TargetRow[], { filter, sort }: RosterQuery, period: Period): ShownRows {
  const [held, setHeld] = useState<{ asked: string; ids: ReadonlySet<string> }>();
  const asked = JSON.stringify([filter, sort]);
  if (held && held.asked !== asked) setHeld(undefined);

  const { search, view, pace, tier, agent } = filter;
  const { key, descending } = sort;
  const filtered = useMemo(
    () => filterRoster(rows, { search, view, pace, tier, agent }, period),
    [rows, search, view, pace, tier, agent, period],
  );
  const matching = useMemo(() => sortRoster(filtered, { key, descending }), [filtered, key, descending]);
  const inPlace = useMemo(() => held && inHeldOrder(held.ids, rows, matching), [held, rows, matching]);
  return {
    shown: inPlace ?? matching,
    unordered: inPlace ?? filtered,
    hold: () => setHeld(held ?? { asked, ids: new Set(matching.map(({ id }) => id)) }),
    release: () => setHeld(undefined),
  };
}
