import type { Month } from '@agency/core/calendar/dates';
import { MEGABYTE } from '@agency/core/contract/limits';
import type { Creator, Leavers, RosterReply } from '@agency/core/roster/api';
import { LRUCache } from 'lru-cache';
import type { MemberScope } from '../access/scope';
import type { Services } from '../access/services';
import { inBatches } from '../db/batches';
import { RawReply } from '../http/raw-reply';
import { RELEASE } from '../release';
import { changedSince } from './changes';
import { listCreators, listSome, movedAwayTotals } from './roster';

/** Over all agencies. A creator takes about a kilobyte. */
const KEPT_BYTES = 30 * MEGABYTE;
const COMMA = Buffer.from(',');

/** Some creators of a roster, as JSON without the brackets around them. */
interface Part {
  ids: string[];
  json: Buffer;
}

/** The large rosters last sent, so that after a small change only the parts that it touched are made again. */
const written = new LRUCache<string, { rosterVersion: number; parts: Part[] }>({
  maxSize: KEPT_BYTES,
  sizeCalculation: ({ parts }) => parts.reduce((sum, { json }) => sum + json.length, 0),
});

interface Wanted {
  month: Month;
  leavers: Leavers;
  since: string | undefined;
  ifNoneMatch: string | undefined;
}

function partOf(creators: readonly Creator[]): Part {
  return { ids: creators.map(({ id }) => id), json: Buffer.from(JSON.stringify(creators)).subarray(1, -1) };
}

/** The kept parts, brought up to date. `null` when there are none, or the roster may have gained or lost anyone. */
async function keptParts(
  scope: MemberScope,
  { month, leavers }: Wanted,
  view: string,
): Promise<Part[] | null> {
  const kept = written.get(view);
  const changed = kept && (await changedSince(scope, kept.rosterVersion));
  if (!changed) return null;
  const unplaced = new Set(changed);
  const parts: Part[] = [];
  for (const part of kept.parts) {
    const isStale = part.ids.filter((id) => unplaced.delete(id)).length > 0;
    const fresh = isStale ? partOf(await listSome(scope, month, part.ids, leavers)) : part;
    if (fresh.ids.length < part.ids.length) return null;
    parts.push(fresh);
  }
  return unplaced.size === 0 ? parts : null;
}

async function allParts(scope: MemberScope, wanted: Wanted, view: string): Promise<Part[]> {
  const parts =
    (await keptParts(scope, wanted, view)) ??
    (await inBatches(await listCreators(scope, wanted.month, wanted.leavers), async (some) => partOf(some)));
  if (parts.length > 1) written.set(view, { rosterVersion: scope.agency.rosterVersion, parts });
  return parts;
}

/** A version is the view, which says whose roster of which month and day it is, and then the agency's counter. */
export async function rosterReply(scope: MemberScope, services: Services, wanted: Wanted): Promise<RawReply> {
  const { member, today, agency } = scope;
  const { month, leavers, since = '' } = wanted;
  const stored = [RELEASE, await services.database.generation()];
  const view = services.secrets.fingerprint(
    [stored, member.id, member.scopeVersion, today, month, leavers].join(),
  );
  const version = `${view}.${agency.rosterVersion}`;
  const etag = `W/"${version}"`;
  if (wanted.ifNoneMatch?.includes(`"${version}"`)) return new RawReply(304, { etag });

  const [heldView, heldVersion] = since.split('.');
  const changed = heldView === view ? await changedSince(scope, Number(heldVersion)) : null;
  const head = {
    month,
    today,
    version,
    partial: changed !== null,
    movedAway: await movedAwayTotals(scope, month),
  };
  const json = { 'content-type': 'application/json; charset=utf-8' };
  if (changed) {
    const reply: RosterReply = { ...head, creators: await listSome(scope, month, changed) };
    return new RawReply(200, json, JSON.stringify(reply));
  }
  const rows = (await allParts(scope, wanted, view)).flatMap((part) => [COMMA, part.json]).slice(1);
  const opening = Buffer.from(`${JSON.stringify(head).slice(0, -1)},"creators":[`);
  return new RawReply(200, { ...json, etag }, Buffer.concat([opening, ...rows, Buffer.from(']}')]));
}
