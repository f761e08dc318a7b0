import { randomUUID } from 'node:crypto';
import type { Account } from '@agency/core/accounts/api';
import type { Writing } from '../access/scope';
import type { Reader } from '../db/database';
import type { UserRow } from '../db/tables/auth';

type NewUser = Pick<UserRow, 'email' | 'displayName'> &
  Partial<Pick<UserRow, 'passwordHash' | 'locale' | 'timeZone' | 'confirmedAt'>>;

/** `undefined` when the address already has an account. */
export function createUser({ db, now }: Writing, user: NewUser): Promise<UserRow | undefined> {
  const defaults = { locale: 'en', timeZone: 'UTC', briefingTime: '08:00' } as const;
  return db
    .insertInto('users')
    .values({ ...defaults, ...user, id: randomUUID(), createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findUser(db: Reader, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function accountOf(db: Reader, userId: string): Promise<Account> {
  const { passwordHash, confirmedAt, createdAt, mailFailedAt, passwordDroppedAt, ...user } = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const memberships = await db
    .selectFrom('memberships')
    .innerJoin('agencies', 'agencies.id', 'memberships.agencyId')
    .select(['memberships.id', 'agencyId', 'agencies.name as agencyName', 'role', 'joinedAt'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('joinedAt')
    .orderBy('memberships.id')
    .execute();
  return {
    user: {
      ...user,
      emailConfirmed: confirmedAt !== null,
      hasPassword: passwordHash !== null,
      passwordDropped: passwordDroppedAt !== null,
      mailFailed: confirmedAt === null && mailFailedAt !== null,
    },
    memberships,
  };
}
