import type { Reading } from '../figures/readings';
import { described, type CreatorFacts } from './register';
import { beforeTouch, touchOf, type UndoRecord } from './undo';

// Two records of one person become one. `kept` gives its id, and `other` goes.

type Identity = Pick<CreatorFacts, 'id' | 'portalCreatorId'>;

/** Two IDs are two accounts, which the next file would list apart again. */
export function mayBeOnePerson(one: Identity, other: Identity): boolean {
  return one.id !== other.id && (one.portalCreatorId === null || other.portalCreatorId === null);
}

/** Whether one file gives both records diamonds of their own, so that a merge would lose some. */
export function areListedApart(one: readonly Reading[], other: readonly Reading[]): boolean {
  const sourceOf = ({ importNumber, takenAt, from, day }: Reading): string =>
    [importNumber, takenAt, from, day].join();
  const earning = (readings: readonly Reading[]): Reading[] => readings.filter(({ diamonds }) => diamonds);
  return earning(one).some((first) =>
    earning(other).some(
      (second) => sourceOf(first) === sourceOf(second) && first.diamonds !== second.diamonds,
    ),
  );
}

/** The record that was listed last has the say, as if its row had been matched. */
export function mergedFacts(kept: CreatorFacts, other: CreatorFacts): CreatorFacts {
  const hasOwnName = other.handle !== '' && other.displayName !== other.handle;
  const listing = {
    ...other,
    displayName: hasOwnName ? other.displayName : null,
    group: other.portalGroup,
    left: other.status === 'left',
  };
  const merged = described(kept, listing, other.listedAt ?? '');
  return { ...merged, listedAt: merged.listedAt || null };
}

/** Where one file listed both records, the larger figure counts as the later. */
function isAppliedBefore(one: Reading, other: Reading): boolean {
  const imports =
    one.importNumber !== null && other.importNumber !== null && one.importNumber - other.importNumber;
  const larger = (one.diamonds ?? 0) - (other.diamonds ?? 0);
  return (imports || one.day - other.day || one.takenAt - other.takenAt || larger) < 0;
}

/** Both records' readings of a month, in the order applied. Each list keeps its own order. */
export function mergedReadings(kept: readonly Reading[], other: readonly Reading[]): Reading[] {
  const waiting = [...other];
  const merged = kept.flatMap((reading) => {
    const later = waiting.findIndex((next) => !isAppliedBefore(next, reading));
    return [...waiting.splice(0, later < 0 ? waiting.length : later), reading];
  });
  merged.push(...waiting);
  // The person was not first seen when their second record began.
  return merged.map((reading, index) =>
    index > 0 && reading.origin === 'first_seen' ? { ...reading, origin: 'row' } : reading,
  );
}

/** Undo records, newest first, as they would be had the two records always been one. */
export function mergedUndoRecords(
  records: readonly UndoRecord[],
  kept: CreatorFacts,
  other: CreatorFacts,
): UndoRecord[] {
  const asOne = ([first, second]: CreatorFacts[]): CreatorFacts | null =>
    first ? { ...(second ? mergedFacts(first, second) : first), id: kept.id } : null;
  let pair = [kept, other];
  return records.map(({ creators, ...rest }) => {
    const after = asOne(pair);
    const own = creators.filter(([id]) => id === kept.id || id === other.id);
    pair = pair.flatMap(
      (creator) =>
        beforeTouch(
          creator,
          own.find(([id]) => id === creator.id),
        ) ?? [],
    );
    const touch = after && own.length > 0 ? [touchOf({ before: asOne(pair), after })] : [];
    return { ...rest, creators: [...creators.filter((some) => !own.includes(some)), ...touch] };
  });
}
