import type { Day } from '../calendar/dates';
import { handleKey, type Listing, type SourceFigures } from './source-figures';

/** What files and the feed decide about a creator, apart from figures. */
export interface CreatorFacts {
  id: string;
  portalCreatorId: string | null;
  /** Empty while no row has named them. */
  handle: string;
  displayName: string;
  status: 'active' | 'left';
  joinedOn: Day | null;
  manager: string | null;
  portalGroup: string | null;
  /** The `stampOf` the newest figures that listed them. */
  listedAt: string | null;
}

export const FACTS = [
  'portalCreatorId',
  'handle',
  'displayName',
  'status',
  'joinedOn',
  'manager',
  'portalGroup',
  'listedAt',
] as const;

export interface CreatorChange {
  /** `null` for a new creator. */
  before: CreatorFacts | null;
  after: CreatorFacts;
}

/** The facts of `one` that `other` does not share. */
export function differenceOf(one: CreatorFacts, other: CreatorFacts): Partial<CreatorFacts> {
  const differing = FACTS.filter((fact) => one[fact] !== other[fact]);
  return Object.fromEntries(differing.map((fact) => [fact, one[fact]]));
}

/** The one record that stands for all rows with neither ID nor name. */
export function isUnnamedLeaver({ portalCreatorId, handle }: CreatorFacts): boolean {
  return portalCreatorId === null && handle === '';
}

/** Orders figures as text: by their last day, then by when they were taken, if they say. */
export function stampOf({ through, dated, takenAt }: SourceFigures): string {
  return dated ? `${through} ${new Date(takenAt).toISOString()}` : through;
}

/** The last day of the newest figures that listed the creator; empty when none have. */
export function listedThrough({ listedAt }: CreatorFacts): Day {
  return listedAt?.split(' ')[0] ?? '';
}

/** Whether newer figures than these have listed the creator. As with readings, only a dated file can be outdated. */
export function isListedAfter(creator: CreatorFacts, stamp: string): boolean {
  return (creator.listedAt ?? '') > stamp && listedThrough(creator) !== stamp;
}

function laterStamp({ listedAt }: CreatorFacts, stamp: string): string {
  return listedAt !== null && listedAt > stamp ? listedAt : stamp;
}

export function markedAsLeft(creator: CreatorFacts, stamp: string): CreatorFacts {
  return { ...creator, status: 'left', listedAt: laterStamp(creator, stamp) };
}

export type Description = Omit<Listing, 'row' | 'totals' | 'lastMonth'>;

/** The newest figures have the say. Older ones, loaded to backfill, only fill in blanks. */
export function described(creator: CreatorFacts, listing: Description, stamp: string): CreatorFacts {
  const isNewest = !isListedAfter(creator, stamp);
  const choose = <Value>(listed: Value | null, known: Value | null): Value | null =>
    isNewest ? (listed ?? known) : (known ?? listed);
  const chosen = choose(listing.handle || null, creator.handle || null) ?? '';
  const handle = handleKey(chosen) === handleKey(creator.handle) ? creator.handle : chosen;
  const hasOwnName = creator.handle !== '' && creator.displayName !== creator.handle;
  return {
    id: creator.id,
    portalCreatorId: creator.portalCreatorId ?? listing.portalCreatorId,
    handle,
    displayName:
      choose(listing.displayName, hasOwnName ? creator.displayName : null) ?? (handle || creator.displayName),
    status: isNewest ? (listing.left ? 'left' : 'active') : creator.status,
    joinedOn: choose(listing.joinedOn, creator.joinedOn),
    manager: choose(listing.manager, creator.manager),
    portalGroup: choose(listing.group, creator.portalGroup),
    listedAt: laterStamp(creator, stamp),
  };
}

export interface Naming {
  /** Makes a new creator's id from a key that no other row of the import has. */
  newId(rowKey: string): string;
  /** What to call the unnamed leaver. */
  unnamedLeaver: string;
}

/** An agency's creators, found by ID and by handle. It changes as rows are matched to it. */
export class CreatorRegister {
  readonly creators = new Map<string, CreatorFacts>();
  private readonly byPortalId = new Map<string, string>();
  /** A handle that was given up can be taken by someone else, so it may lead to several creators. */
  private readonly byHandle = new Map<string, Set<string>>();
  private readonly naming: Naming;

  constructor(known: readonly CreatorFacts[], naming: Naming) {
    this.naming = naming;
    for (const creator of known) this.put(creator);
  }

  findById({ portalCreatorId }: Description): CreatorFacts | undefined {
    return this.creators.get(this.byPortalId.get(portalCreatorId ?? '') ?? '');
  }

  /** Of the creators who have the row's handle, no other ID and no other row, the one listed most recently. */
  findByHandle(listing: Description, taken: ReadonlyMap<string, unknown>): CreatorFacts | undefined {
    const key = handleKey(listing.handle);
    const ids = this.byHandle.get(listing.portalCreatorId === null ? key : withoutId(key)) ?? [];
    let found: CreatorFacts | undefined;
    for (const id of ids) {
      const creator = taken.has(id) ? undefined : this.creators.get(id);
      if (creator && (!found || (creator.listedAt ?? '') > (found.listedAt ?? ''))) found = creator;
    }
    return found;
  }

  /** A record for a row that is nobody's yet. One with no name goes by its ID until a row names it. */
  newFor({ handle, portalCreatorId }: Description, rowKey: string): CreatorFacts {
    return {
      id: this.naming.newId(rowKey),
      portalCreatorId,
      handle,
      displayName: handle || (portalCreatorId === null ? this.naming.unnamedLeaver : `ID ${portalCreatorId}`),
      status: 'active',
      joinedOn: null,
      manager: null,
      portalGroup: null,
      listedAt: null,
    };
  }

  put(creator: CreatorFacts): void {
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
  if (handle === '') return [];
  const key = handleKey(handle);
  return portalCreatorId === null ? [key, withoutId(key)] : [key];
}
