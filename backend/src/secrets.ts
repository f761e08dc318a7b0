import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Database } from './db/database';

export interface Secrets {
  sessionKey: CryptoKey;
  /** Encrypts text for storage. */
  seal(text: string): Promise<string>;
  unseal(sealed: string): Promise<string>;
  /** A keyed hash, for looking up by something guessable without storing it. */
  fingerprint(text: string): string;
}

type CryptoKey = Awaited<ReturnType<typeof crypto.subtle.importKey>>;

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** How a `randomToken` is stored. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Local mode's secret lives in the database, so backups and further instances have it. */
export async function storedSecret(database: Database): Promise<string> {
  return database.transact(async (db) => {
    await db
      .insertInto('installation')
      .values({ key: 'secret', value: randomToken() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const row = db.selectFrom('installation').select('value').where('key', '=', 'secret');
    return (await row.executeTakeFirstOrThrow()).value;
  });
}

export async function secretsFrom(secret: string): Promise<Secrets> {
  const keyFor = (purpose: string): Buffer => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  const sealKey = keyFor('seal');
  const fingerprintKey = keyFor('fingerprint');
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  return {
    sessionKey: await crypto.subtle.importKey('raw', keyFor('session'), hmac, false, ['sign', 'verify']),
    seal: (text) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(sealKey),
    unseal: async (sealed) => Buffer.from((await compactDecrypt(sealed, sealKey)).plaintext).toString(),
    fingerprint: (text) => createHmac('sha256', fingerprintKey).update(text).digest('base64url'),
  };
}
