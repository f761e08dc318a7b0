import type { Day } from '../calendar/dates';
import { stampOf } from './register';
import { handleKey, type Listing, type SourceFigures } from './source-figures';

export interface Row {
  /** Tells the row from all others of its import, and is the same in the preview and when applied. */
  key: string;
  source: SourceFigures;
  stamp: string;
  listing: Listing;
}

/** The roster as listed for one period: by one file, by a file for each group, or by the pages of a feed. */
export interface Round {
  from: Day;
  through: Day;
  /** The `stampOf` its last source. */
  stamp: string;
  /** The name of its first source. */
  name: string;
  rows: Row[];
}

function identityOf({ portalCreatorId, handle }: Listing): string {
  return portalCreatorId ?? handleKey(handle);
}

function continues(round: Round, source: SourceFigures, listed: ReadonlySet<string>): boolean {
  const samePeriod = round.from === source.from && round.through === source.through;
  return samePeriod && !source.listings.some((listing) => listed.has(identityOf(listing)));
}

/**
 * Groups sources, which are in the order of their last days. A period's file that lists anyone a second time
 * is another export of it, and begins a new round.
 */
export function roundsOf(sources: readonly SourceFigures[]): Round[] {
  const rounds: Round[] = [];
  const listed = new Set<string>();
  let place = 0;
  for (const [index, source] of sources.entries()) {
    const { from, through, listings } = source;
    const stamp = stampOf(source);
    let round = rounds.at(-1);
    place = round?.through === through ? place + 1 : 0;
    if (!round || !continues(round, source, listed)) {
      round = { from, through, stamp, name: source.source, rows: [] };
      rounds.push(round);
      listed.clear();
    }
    round.stamp = stamp;
    for (const listing of listings) {
      round.rows.push({ key: `${through}/${place}/${listing.row}`, source, stamp, listing });
    }
    if (sources[index + 1]?.through !== through) continue;
    for (const listing of listings) listed.add(identityOf(listing)).add(handleKey(listing.handle));
    listed.delete('');
  }
  return rounds;
}
