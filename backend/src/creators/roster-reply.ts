import type { Month } from '@agency/core/calendar/dates';
import type { Leavers, RosterReply } from '@agency/core/roster/api';
import { LRUCache } from 'lru-cache';
import type { MemberScope } from '../access/scope';
import type { Services } from '../access/services';
import { inBatches } from '../db/batches';
import { RawReply } from '../http/raw-reply';
import { RELEASE } from '../release';
import { changedSince } from './changes';
import { listCreators, listSome, movedAwayTotals } from './roster';

/** A smaller roster is read afresh every time. */
const WORTH_KEEPING = 300;
/** Over all agencies. A row takes about a kilobyte. */
const KEPT_ROWS = 30_000;

const COMMA = Buffer.from(',');

interface WrittenRoster {
  rosterVersion: number;
  /** Each creator as JSON, by id. */
  rows: Map<string, Buffer>;
}

/** The large rosters last sent, so that after a small change only the changed rows are read and written again. */
const written = new LRUCache<string, WrittenRoster>({
  maxSize: KEPT_ROWS,
  sizeCalculation: ({ rows }) => rows.size,
});

interface Wanted {
  month: Month;
  leavers: Leavers;
  since: string | undefined;
  ifNoneMatch: string | undefined;
}

async function allRows(scope: MemberScope, { month, leavers }: Wanted, view: string): Promise<Buffer[]> {
  const kept = written.get(view);
  const changed = kept && (await changedSince(scope, kept.rosterVersion));
  const creators = await (changed
    ? listSome(scope, month, changed, leavers)
    : listCreators(scope, month, leavers));
  const rows = new Map(changed ? kept.rows : []);
  for (const id of changed ?? []) rows.delete(id);
  await inBatches(creators, async (batch) =>
    batch.forEach((one) => rows.set(one.id, Buffer.from(JSON.stringify(one)))),
  );
  if (rows.size >= WORTH_KEEPING) written.set(view, { rosterVersion: scope.agency.rosterVersion, rows });
  return [...rows.values()];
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
  const rows = (await allRows(scope, wanted, view)).flatMap((row) => [COMMA, row]).slice(1);
  const opening = Buffer.from(`${JSON.stringify(head).slice(0, -1)},"creators":[`);
  return new RawReply(200, { ...json, etag }, Buffer.concat([opening, ...rows, Buffer.from(']}')]));
}
