import type { SortKey } from '@agency/core/roster/sort';

export interface TableColumn {
  key: SortKey;
  width: number;
}

export const BADGE_WIDTH = 132;
/** Beside the columns: the name, a tick box and the padding. */
const NAME_WIDTH = 200;

/** In the order shown. Those of a higher `rank` give way first. */
const COLUMNS: (TableColumn & { rank: number; needs?: ('target' | 'open month')[] })[] = [
  { key: 'tier', width: 56, rank: 2 },
  { key: 'diamonds', width: 96, rank: 0 },
  { key: 'target', width: 92, rank: 6, needs: ['target'] },
  { key: 'reached', width: 92, rank: 1, needs: ['target'] },
  { key: 'projected', width: 96, rank: 5, needs: ['open month'] },
  { key: 'requiredDaily', width: 96, rank: 7, needs: ['target', 'open month'] },
  { key: 'chance', width: 92, rank: 8, needs: ['target', 'open month'] },
  { key: 'liveDays', width: 68, rank: 3 },
  { key: 'liveHours', width: 80, rank: 4 },
];

/** The columns that say something about a month and fit `width`. */
export function tableColumns(width: number, hasTargets: boolean, isOpen: boolean): TableColumn[] {
  const has = { target: hasTargets, 'open month': isOpen };
  const useful = COLUMNS.filter(({ needs = [] }) => needs.every((need) => has[need]));
  const widthUpTo = (rank: number): number =>
    useful.reduce((sum, column) => sum + (column.rank <= rank ? column.width : 0), NAME_WIDTH + BADGE_WIDTH);
  return useful.filter(({ rank }) => widthUpTo(rank) <= width);
}
