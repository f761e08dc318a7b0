import type { Month } from '../calendar/dates';
import type { StoredDoubt } from './doubts';
import { differenceOf, type CreatorChange, type CreatorFacts } from './register';

/** A creator whom an import touched: the stamp that it left, and the facts that it replaced (`null` if it made them). */
export type Touch = [id: string, listedAt: string | null, replaced: Partial<CreatorFacts> | null];

/** What an undo needs besides the readings, which carry their import's number. A stored format. */
export interface UndoRecord {
  months: Month[];
  creators: Touch[];
  /** The rows that it added to the rosters of closed months. */
  closedRows?: { creatorId: string; month: Month }[];
  /** The open doubts that it closed by listing their creators. */
  doubts?: StoredDoubt[];
}

export function touchOf({ before, after }: CreatorChange): Touch {
  return [after.id, after.listedAt, before && differenceOf(before, after)];
}

/** The record of an import once another step of it has changed these months, creators and closed rosters. */
export function undoRecordWith(
  record: UndoRecord,
  months: readonly Month[],
  later: readonly Touch[],
  closedRows: UndoRecord['closedRows'] = [],
): UndoRecord {
  const touches = new Map(record.creators.map((touch) => [touch[0], touch]));
  for (const [id, listedAt, replaced] of later) {
    const [, , earlier = {}] = touches.get(id) ?? [];
    touches.set(id, [id, listedAt, replaced && earlier && { ...replaced, ...earlier }]);
  }
  return {
    ...record,
    months: [...new Set([...record.months, ...months])].sort(),
    creators: [...touches.values()],
    closedRows: [...(record.closedRows ?? []), ...closedRows],
  };
}

/** The creator as they were before the import, or `null` if it made them. What a later sync has confirmed stays. */
export function beforeTouch(creator: CreatorFacts, touch: Touch | undefined): CreatorFacts | null {
  if (touch?.[1] !== creator.listedAt) return creator;
  return touch[2] && { ...creator, ...touch[2] };
}
