import { availableParallelism } from 'node:os';
import { fitsPasswordLimit } from '@agency/core/accounts/api';
import bcrypt from 'bcrypt';
import type { Writing } from '../access/scope';
import type { Services } from '../access/services';
import { forgetTries, limitGuesses } from '../access/throttle';
import type { UserRow } from '../db/tables/auth';
import { fairQueue } from '../fair-queue';
import { refuse } from '../refusal';
import { endSignInLinks } from './links';

const COST = 11;
const TRIES_PER_ACCOUNT = 10;
/** Room for a whole office's typing mistakes. */
const TRIES_PER_ADDRESS = 100;

/** Compared when there is no account, so that the answer takes as long as for a wrong password. */
const DECOY = `${bcrypt.genSaltSync(COST)}${'.'.repeat(31)}`;

/** bcrypt runs on Node's pool of four threads, where every request's session is checked too. One stays free. */
const HASHES_AT_ONCE = Math.max(1, Math.min(3, availableParallelism() - 1));
const inTurn = fairQueue(HASHES_AT_ONCE, HASHES_AT_ONCE);

function triesAt(email: string): string {
  return `password for ${email}`;
}

/** `address` is the caller's: addresses take turns. */
export function hashPassword(password: string, address: string): Promise<string> {
  return inTurn(address, () => bcrypt.hash(password, COST));
}

/** A new password ends the links that could replace it, and forgives the wrong guesses at the old one. */
export async function storePassword(
  services: Services,
  writing: Writing,
  { id, email }: UserRow,
  passwordHash: string,
): Promise<void> {
  const { db } = writing;
  await endSignInLinks(writing, email);
  await db.updateTable('users').set({ passwordHash, passwordDroppedAt: null }).where('id', '=', id).execute();
  await forgetTries(services, db, triesAt(email));
}

interface Guess {
  email: string;
  address: string;
  password: string;
  hash: string | null | undefined;
}

/** Refuses with `code` unless the password is right. Wrong guesses are throttled. */
export function checkPassword(
  services: Services,
  { email, address, password, hash }: Guess,
  code: 'wrong_credentials' | 'wrong_password',
): Promise<void> {
  const allowances = [
    { subject: triesAt(email), most: TRIES_PER_ACCOUNT },
    { subject: `password from ${address}`, most: TRIES_PER_ADDRESS },
  ];
  return limitGuesses(services, allowances, code, async () => {
    const matches = await inTurn(address, () => bcrypt.compare(password, hash ?? DECOY));
    if (matches && hash && fitsPasswordLimit(password)) return;
    refuse(
      code,
      code === 'wrong_password' ? 'The current password is wrong' : 'Wrong e-mail address or password',
    );
  });
}
