import type { FigureSources, RefusedUpload } from '@agency/core/portal/api';
import type { Scope, WriteScope } from '../access/scope';
import type { Reader } from '../db/database';
import type { Refusal } from '../refusal';
import { hashToken, randomToken } from '../secrets';
import { announceImports } from './history';

export async function agencyOfUploadKey(db: Reader, key: string): Promise<string | undefined> {
  const row = db.selectFrom('uploadKeys').select('agencyId').where('hash', '=', hashToken(key));
  return (await row.executeTakeFirst())?.agencyId;
}

export async function revokeUploadKey(scope: WriteScope): Promise<void> {
  await scope.db.deleteFrom('uploadKeys').where('agencyId', '=', scope.agency.id).execute();
  announceImports(scope);
}

/** Only its hash is kept. */
export async function createUploadKey(scope: WriteScope): Promise<string> {
  const key = `upload_${randomToken()}`;
  await revokeUploadKey(scope);
  await scope.db
    .insertInto('uploadKeys')
    .values({ agencyId: scope.agency.id, hash: hashToken(key), createdAt: scope.now.toISOString() })
    .execute();
  return key;
}

export async function noteKeyUse(scope: WriteScope, refusal: Refusal | null): Promise<void> {
  const { db, agency, now } = scope;
  const at = now.toISOString();
  const refused: RefusedUpload | null = refusal && { ...refusal.body, details: refusal.details ?? {}, at };
  await db
    .updateTable('uploadKeys')
    .set({ lastUsedAt: at, refusal: refused && JSON.stringify(refused) })
    .where('agencyId', '=', agency.id)
    .execute();
  announceImports(scope);
}

export async function clearRefusedUpload(scope: WriteScope): Promise<void> {
  await scope.db
    .updateTable('uploadKeys')
    .set({ refusal: null })
    .where('agencyId', '=', scope.agency.id)
    .execute();
  announceImports(scope);
}

export async function uploadKeyState({
  db,
  agency,
}: Scope): Promise<Pick<FigureSources, 'uploadKey' | 'refusedUpload'>> {
  const row = await db
    .selectFrom('uploadKeys')
    .selectAll()
    .where('agencyId', '=', agency.id)
    .executeTakeFirst();
  return {
    uploadKey: row ? { createdAt: row.createdAt, lastUsedAt: row.lastUsedAt } : null,
    refusedUpload: row?.refusal ? (JSON.parse(row.refusal) as RefusedUpload) : null,
  };
}
