import { SHOWN_PACES } from '@agency/core/pace/display';
import { VIEWS, type RosterFilter, type View } from '@agency/core/roster/filter';
import { SORT_KEYS, sortOfView, type RosterSort } from '@agency/core/roster/sort';
import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';

/** Anyone can edit a URL, so a part that makes no sense is left out. */
function lenient<T extends z.ZodType>(schema: T): z.ZodCatch<z.ZodOptional<T>> {
  return schema.optional().catch(undefined);
}

const urlParams = z.object({
  q: lenient(z.string()),
  view: lenient(z.enum(VIEWS)),
  pace: lenient(z.enum(SHOWN_PACES)),
  tier: lenient(z.string().min(1)),
  agent: lenient(z.string().min(1)),
  sort: lenient(z.enum(SORT_KEYS)),
  order: lenient(z.enum(['asc', 'desc'])),
});
type UrlParams = z.infer<typeof urlParams>;

const TYPING_PAUSE_MS = 500;

export interface RosterQuery {
  filter: RosterFilter & { view: View };
  sort: RosterSort;
  /** The search has changed in the last moment, and will probably change again. */
  typing: boolean;
  setSearch: (text: string) => void;
  /** A part given as `undefined` is cleared. Choosing a view also brings its own order. */
  setFilter: (change: Omit<RosterFilter, 'search'>) => void;
  setSort: (sort: RosterSort) => void;
  clear: () => void;
}

/** Search, filters and sort, kept in the screen's URL so that they survive going back and can be linked to. */
export function useRosterQuery(): RosterQuery {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { q = '', view = 'all', pace, tier, agent, sort, order } = urlParams.parse(useLocalSearchParams());
  const write = (change: UrlParams): void => navigation.setParams(change);

  // Writing the URL renders the whole navigator, so typed text goes there only after a pause.
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === q) setDraft(null);
  useEffect(() => {
    if (draft === null) return undefined;
    const timer = setTimeout(() => navigation.setParams({ q: draft || undefined }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft, navigation]);

  return {
    filter: { search: draft ?? q, view, pace, tier, agent },
    sort: sort ? { key: sort, descending: order !== 'asc' } : sortOfView(view),
    typing: draft !== null,
    setSearch: setDraft,
    setFilter: (change) =>
      write('view' in change ? { pace: undefined, sort: undefined, order: undefined, ...change } : change),
    setSort: ({ key, descending }) => write({ sort: key, order: descending ? 'desc' : 'asc' }),
    clear: () => {
      setDraft(null);
      write({ q: undefined, view: undefined, pace: undefined, tier: undefined, agent: undefined });
    },
  };
}
