import type { Day } from '../calendar/dates';
import { LIMITS } from '../contract/limits';
import { badRows, tooManyCreators, type BadCell } from './refusals';
import { handleKey, type Listing, type SourceFigures } from './source-figures';
import { HEADER_NAMES } from './vocabulary';

/** What reports decide about a creator, apart from figures. */
export interface CreatorFacts {
  id: string;
  portalCreatorId: string | null;
  handle: string;
  displayName: string;
  status: 'active' | 'left';
  joinedOn: Day | null;
  manager: string | null;
  /** The `stampOf` the newest report that spoke of them. */
  listedAt: string | null;
}

/** Makes a new creator's id. The seed tells them from everyone else in the same reports. */
export type NewId = (seed: string) => string;

/** Orders reports as text: by their last day, then by when they were taken. */
export function stampOf(report: Pick<SourceFigures, 'through' | 'takenAt'>): string {
  return `${report.through} ${new Date(report.takenAt).toISOString()}`;
}

/** The newest report has the say. An older one, loaded to backfill, only fills in blanks. */
function described(creator: CreatorFacts, listing: Listing, stamp: string): CreatorFacts {
  const portalCreatorId = creator.portalCreatorId ?? listing.portalCreatorId;
  if (stamp < (creator.listedAt ?? '')) {
    const joinedOn = creator.joinedOn ?? listing.joinedOn;
    return { ...creator, portalCreatorId, joinedOn, manager: creator.manager ?? listing.manager };
  }
  const handle = handleKey(listing.handle) === handleKey(creator.handle) ? creator.handle : listing.handle;
  return {
    id: creator.id,
    portalCreatorId,
    handle,
    displayName:
      listing.displayName ?? (creator.displayName === creator.handle ? handle : creator.displayName),
    status: listing.left ? 'left' : 'active',
    joinedOn: listing.joinedOn ?? creator.joinedOn,
    manager: listing.manager ?? creator.manager,
    listedAt: stamp,
  };
}

function haveSameFigures(one: Listing, other: Listing): boolean {
  return JSON.stringify([one.totals, one.lastMonth]) === JSON.stringify([other.totals, other.lastMonth]);
}

/** An agency's creators, which changes as reports are matched to it. */
export class CreatorRegister {
  readonly creators = new Map<string, CreatorFacts>();
  private readonly byPortalId = new Map<string, string>();
  /** A handle that was given up can be taken by someone else, so it may lead to several creators. */
  private readonly byHandle = new Map<string, Set<string>>();
  private readonly newId: NewId;

  constructor(known: readonly CreatorFacts[], newId: NewId) {
    this.newId = newId;
    for (const creator of known) this.put(creator);
  }

  /** Gives each listed creator's listing by their id, adding those who are new. */
  match(report: SourceFigures): Map<string, Listing> {
    const stamp = stampOf(report);
    const matched = new Map<string, Listing>();
    const listedHandles = new Map<string, string>();
    const faults: BadCell[] = [];

    // Sure matches go first, so that a handle cannot claim a creator whom an ID names.
    const rank = ({ portalCreatorId }: Listing): number =>
      portalCreatorId === null ? 2 : this.byPortalId.has(portalCreatorId) ? 0 : 1;
    for (const listing of [...report.listings].sort((one, other) => rank(one) - rank(other))) {
      const key = handleKey(listing.handle);
      const id =
        listing.portalCreatorId === null
          ? listedHandles.get(key)
          : this.byPortalId.get(listing.portalCreatorId);
      const creator =
        this.creators.get(id ?? '') ?? this.findByHandle(listing, matched) ?? this.create(listing, stamp);
      const earlier = matched.get(creator.id);
      if (!earlier) {
        this.put(described(creator, listing, stamp));
        matched.set(creator.id, listing);
        listedHandles.set(key, creator.id);
      } else if (!haveSameFigures(earlier, listing)) {
        const column = HEADER_NAMES.handle[0] ?? '';
        faults.push({ row: listing.row, column, value: listing.handle, repeats: earlier.row });
      }
    }
    if (faults.length > 0) throw badRows(faults, { fileName: report.source });
    return matched;
  }

  /** Of the unmatched creators with this handle and no other ID, the one listed most recently. */
  private findByHandle(listing: Listing, matched: Map<string, Listing>): CreatorFacts | undefined {
    const key = handleKey(listing.handle);
    const ids = this.byHandle.get(listing.portalCreatorId === null ? key : withoutId(key)) ?? [];
    let found: CreatorFacts | undefined;
    for (const id of ids) {
      const creator = matched.has(id) ? undefined : this.creators.get(id);
      if (creator && (!found || (creator.listedAt ?? '') > (found.listedAt ?? ''))) found = creator;
    }
    return found;
  }

  private create({ handle, row, portalCreatorId }: Listing, stamp: string): CreatorFacts {
    if (this.creators.size >= LIMITS.creators) throw tooManyCreators();
    const id = this.newId([stamp, row, portalCreatorId, handle].join());
    return {
      id,
      portalCreatorId,
      handle,
      displayName: handle,
      status: 'active',
      joinedOn: null,
      manager: null,
      listedAt: null,
    };
  }

  private put(creator: CreatorFacts): void {
    const before = this.creators.get(creator.id);
    this.creators.set(creator.id, creator);
    if (before?.handle === creator.handle && before.portalCreatorId === creator.portalCreatorId) return;
    for (const key of before ? keysOf(before) : []) this.byHandle.get(key)?.delete(creator.id);
    for (const key of keysOf(creator)) {
      this.byHandle.set(key, (this.byHandle.get(key) ?? new Set<string>()).add(creator.id));
    }
    if (creator.portalCreatorId !== null) this.byPortalId.set(creator.portalCreatorId, creator.id);
  }
}

/** Creators who have no ID yet are indexed a second time, under a key that no handle can have. */
function withoutId(key: string): string {
  return `\n${key}`;
}

function keysOf({ handle, portalCreatorId }: CreatorFacts): string[] {
  const key = handleKey(handle);
  return portalCreatorId === null ? [key, withoutId(key)] : [key];
}
