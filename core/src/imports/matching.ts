import { MEASURES } from '../figures/readings';
import { badRows, type BadCell } from './refusals';
import { described, isUnnamedLeaver, type CreatorFacts, type CreatorRegister } from './register';
import type { Row } from './rounds';
import { handleKey, type Amounts, type Listing } from './source-figures';
import { HEADER_NAMES } from './vocabulary';

/** Says whose row each stray is, among the known creators whom no other row lists. */
export type Identify = (
  strays: Row[],
  missing: CreatorFacts[],
  unnamed: CreatorFacts | undefined,
) => Map<Row, CreatorFacts>;

interface Matches {
  /** Each listed creator's row, by their id. */
  matched: Map<string, Row>;
  /** The id of the record that each stray went to. */
  strayHolders: Map<Row, string>;
}

function haveSameFigures(one: Listing, other: Listing): boolean {
  return JSON.stringify([one.totals, one.lastMonth]) === JSON.stringify([other.totals, other.lastMonth]);
}

/** The sum of `parts`, in the measures that any of `stated` gives. */
function sumOf(parts: readonly Amounts[], stated: readonly Amounts[]): Amounts {
  const [diamonds = null, liveMinutes = null, liveDays = null] = MEASURES.map((measure) =>
    stated.some((amounts) => amounts[measure] !== null)
      ? parts.reduce((sum, amounts) => sum + (amounts[measure] ?? 0), 0)
      : null,
  );
  return { diamonds, liveMinutes, liveDays };
}

/** One leaver's row, in the place of `model`, that holds the figures of all these rows. */
function together(rows: readonly Row[], model: Row): Row {
  const sum = (amountsOf: (row: Row) => Amounts | Amounts[]): Amounts =>
    sumOf(rows.flatMap(amountsOf), [model, ...rows].flatMap(amountsOf));
  const totals = { through: model.source.through, tier: null, tierMove: null };
  const listing: Listing = {
    ...model.listing,
    joinedOn: null,
    manager: null,
    group: null,
    left: true,
    totals: [{ ...totals, ...sum((row) => row.listing.totals) }],
    lastMonth: sum((row) => row.listing.lastMonth ?? []),
  };
  return { ...model, listing };
}

/**
 * Gives each row to a creator, and updates the register with what the rows say of them.
 * A stray is a row with no ID and no known handle that is a leaver's or has no name.
 */
export function matchRows(register: CreatorRegister, rows: Row[], identify: Identify): Matches {
  const matched = new Map<string, Row>();
  const strayHolders = new Map<Row, string>();
  const listedHandles = new Map<string, CreatorFacts>();
  const repeats: { row: Row; earlier: Row }[] = [];

  const give = (row: Row, creator = register.newFor(row.listing, row.key)): string => {
    const earlier = matched.get(creator.id);
    if (!earlier) {
      register.put(described(creator, row.listing, row.stamp));
      matched.set(creator.id, row);
      if (row.listing.handle !== '') listedHandles.set(handleKey(row.listing.handle), creator);
    } else if (!haveSameFigures(earlier.listing, row.listing)) repeats.push({ row, earlier });
    return creator.id;
  };
  const byHandle = ({ listing }: Row): CreatorFacts | undefined => {
    const listed = listedHandles.get(handleKey(listing.handle));
    const unlisted = register.findByHandle(listing, matched);
    // A leaver's handle may already be someone else's.
    return listing.left ? (unlisted ?? listed) : (listed ?? unlisted);
  };

  // Sure matches go first, so that a handle cannot claim a creator whom an ID names.
  const withNewId: Row[] = [];
  const withoutId: Row[] = [];
  for (const row of rows) {
    const creator = register.findById(row.listing);
    if (creator) give(row, creator);
    else (row.listing.portalCreatorId === null ? withoutId : withNewId).push(row);
  }
  for (const row of withNewId) {
    give(row, register.findById(row.listing) ?? register.findByHandle(row.listing, matched));
  }
  const strays: Row[] = [];
  for (const row of withoutId) {
    const creator = byHandle(row);
    if (creator || (row.listing.handle !== '' && !row.listing.left)) give(row, creator);
    else strays.push(row);
  }

  if (strays.length > 0) {
    const missing = [...register.creators.values()].filter(({ id }) => !matched.has(id));
    const unnamed = missing.find(isUnnamedLeaver);
    const identified = identify(
      strays,
      missing.filter((creator) => creator !== unnamed),
      unnamed,
    );
    const nameless: Row[] = [];
    for (const row of strays) {
      if (!identified.has(row) && row.listing.handle === '') nameless.push(row);
      else strayHolders.set(row, give(row, identified.get(row) ?? byHandle(row)));
    }
    // Once every nameless row has an owner, the unnamed leaver must give up what it held for them.
    const model = nameless[0] ?? (unnamed && strays.find(({ listing }) => listing.handle === ''));
    if (model) {
      const id = give(together(nameless, model), unnamed);
      for (const row of nameless) strayHolders.set(row, id);
    }
  }

  if (repeats.length === 0) return { matched, strayHolders };
  const column = HEADER_NAMES.handle[0] ?? '';
  const cells = repeats.map(({ row: { listing }, earlier }): BadCell => ({
    row: listing.row,
    column,
    value: listing.handle || (listing.portalCreatorId ?? ''),
    repeats: earlier.listing.row,
  }));
  throw badRows(cells, { fileName: repeats[0]?.row.source.source });
}
