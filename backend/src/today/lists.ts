import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import pLimit from 'p-limit';
import { writeAgency } from '../access/enter';
import type { Scope, WriteScope } from '../access/scope';
import type { Services } from '../access/services';
import { dueFollowUps, type DueFollowUp } from '../coaching/follow-ups';
import type { MarkRow } from '../db/tables/today';
import { criteriaChanges } from '../milestones/milestones';
import { RELEASE } from '../release';
import { appearanceOf, appearancesSince, rememberShown, type PersonScope } from './appearances';
import { buildMorning, type BuiltMorning, type ListInputs } from './build';

/** Raise it when `BuiltMorning` or a rule behind it changes, so that no stored list is served. */
const LIST_FORMAT = 2;

/** When many agencies open Today at once, other requests get in between a few builds, not after them all. */
const building = pLimit(4);

export interface PersonalList {
  membershipId: string;
  basis: string;
  built: BuiltMorning;
  isStored: boolean;
  /** Today's, by creator id. */
  appearances: Map<string, MarkRow>;
  followUps: DueFollowUp[];
}

export function notesClosedBy(mark: Pick<MarkRow, 'closedNotes'> | undefined): string[] {
  return mark ? (JSON.parse(mark.closedNotes) as string[]) : [];
}

function basisOf({ agency, today }: Scope, { changes, followUps }: ListInputs): string {
  const due = followUps.map(({ creatorId, followUp }) => [creatorId, followUp]);
  const parts = [RELEASE, LIST_FORMAT, today, agency.rosterVersion, agency.tierFloors, changes, due];
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

async function storedList({ db, member }: PersonScope, basis: string): Promise<BuiltMorning | undefined> {
  const row = await db
    .selectFrom('morningLists')
    .select('list')
    .where((list) => list.and({ membershipId: member.id, basis }))
    .executeTakeFirst();
  return row && (JSON.parse(row.list) as BuiltMorning);
}

/** The stored list while nothing behind it has changed, and otherwise one worked out now. Never call it in a write. */
export async function listFor(scope: PersonScope, { afresh = false } = {}): Promise<PersonalList> {
  const membershipId = scope.member.id;
  const appearances = await appearancesSince(scope, scope.today);
  // A follow-up keeps its place on the list of whoever closed it there today, so that they can undo that.
  const closedHere = new Set(appearances.flatMap(notesClosedBy));
  const followUps = (await dueFollowUps(scope)).filter(
    ({ noteId, closed }) => !closed || closedHere.has(noteId),
  );
  const inputs = { followUps, changes: await criteriaChanges(scope) };
  const basis = basisOf(scope, inputs);
  const stored = afresh ? undefined : await storedList(scope, basis);
  return {
    membershipId,
    basis,
    built: stored ?? (await building(buildMorning, scope, inputs)),
    isStored: stored !== undefined,
    appearances: new Map(appearances.map((appearance) => [appearance.creatorId, appearance])),
    followUps,
  };
}

export async function storeList(
  scope: WriteScope,
  { membershipId, basis, built }: PersonalList,
): Promise<void> {
  const columns = { basis, list: JSON.stringify(built) };
  await scope.db
    .insertInto('morningLists')
    .values({ agencyId: scope.agency.id, membershipId, ...columns })
    .onConflict((conflict) => conflict.column('membershipId').doUpdateSet(columns))
    .execute();
}

/** Keeps a list that its person has been shown. The read does not wait for this write, or fail with it. */
export function keepShown(services: Services, reader: PersonScope, list: PersonalList): void {
  const unrecorded = list.built.actions
    .map((action) => appearanceOf(reader, action))
    .filter((shown) => {
      const known = list.appearances.get(shown.creatorId);
      return !known || (known.status === 'open' && !isDeepStrictEqual({ ...known }, shown));
    });
  if (list.isStored && unrecorded.length === 0) return;
  services.background(
    writeAgency(services, reader.agency.id, async (scope) => {
      if (!list.isStored) await storeList(scope, list);
      await rememberShown(scope, unrecorded);
    }),
  );
}
