import type { Writing } from '../access/scope';

const DEVICES_KEPT = 20;

/** A token belongs to whoever signed in on its device last. Each user's newest ones are kept. */
export async function registerDevice(
  { db, now }: Writing,
  userId: string,
  { token, platform }: { token: string; platform: string },
): Promise<void> {
  const registration = { userId, platform, registeredAt: now.toISOString() };
  await db
    .insertInto('devices')
    .values({ token, ...registration })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
    .execute();
  const newest = db
    .selectFrom('devices')
    .select('token')
    .where('userId', '=', userId)
    .orderBy('registeredAt', 'desc')
    .limit(DEVICES_KEPT);
  await db.deleteFrom('devices').where('userId', '=', userId).where('token', 'not in', newest).execute();
}
