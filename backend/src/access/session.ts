import { jwtVerify } from 'jose';
import type { UserRow } from '../db/tables/auth';
import { refuse } from '../refusal';
import type { Services } from './services';

export interface Session {
  id: string;
  user: UserRow;
  mayResetUntil: string | null;
}

function signedOut(): never {
  refuse('unauthorized', 'Sign in first');
}

export async function findSession(services: Services, token: string | undefined): Promise<Session> {
  const options = { algorithms: ['HS256'], currentDate: services.clock() };
  const { payload } = await jwtVerify(token ?? signedOut(), services.secrets.sessionKey, options).catch(
    signedOut,
  );
  const id = payload.jti ?? signedOut();
  const row = await services.database.reader
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('mayResetUntil')
    .where('sessions.id', '=', id)
    .executeTakeFirst();
  const { mayResetUntil, ...user } = row ?? signedOut();
  return { id, user, mayResetUntil };
}
