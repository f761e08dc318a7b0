import { route, type Route } from '../access/route';
import { takeTry } from '../access/throttle';
import type { UserRow } from '../db/tables/auth';
import { acceptedEdits } from '../edits';
import { pushEnded } from '../live/push';
import { refuse } from '../refusal';
import { accountOf, createUser, findUser } from './accounts';
import { claimAddress } from './claim';
import { sendConfirmation, sendLetter } from './letters';
import { consumeConfirmation, findLink } from './links';
import { checkPassword, hashPassword, storePassword } from './passwords';
import { endSessions, mayReset, signIn } from './sessions';

const REGISTRATIONS_PER_ADDRESS = 100;

export const authRoutes: Route[] = [
  route(
    'register',
    { who: 'public' },
    async ({ body: { password, ...profile }, services, request, write }) => {
      // In local mode every caller is this machine.
      if (services.config.mode === 'production') {
        await takeTry(services, [
          { subject: `register from ${request.ip}`, most: REGISTRATIONS_PER_ADDRESS },
        ]);
      }
      const passwordHash = await hashPassword(password, request.ip);
      // A repeated request gets the first one's session, and sends no second letter.
      let created: UserRow | undefined;
      const { token, user } = await write(async (writing) => {
        created = await createUser(writing, { ...profile, passwordHash });
        if (!created)
          refuse('email_taken', 'This address already has an account. Sign in, or ask for a sign-in link');
        return signIn(services, writing, created.id);
      });
      // The account stands without the letter, and the reply's `mailFailed` tells of it.
      if (created) await sendConfirmation(services, created, request.ip).catch(() => undefined);
      return { token, ...(await accountOf(services.database.reader, user.id)) };
    },
  ),

  route('login', { who: 'public' }, async ({ body, services, request, write }) => {
    const hash = (await findUser(services.database.reader, body.email))?.passwordHash ?? null;
    await checkPassword(services, { ...body, address: request.ip, hash }, 'wrong_credentials');
    return write(async (writing) => {
      // The password may have been dropped or changed while it was being compared.
      const user = await writing.db
        .updateTable('users')
        .set({ passwordHash: hash })
        .where('email', '=', body.email)
        .where('passwordHash', '=', hash)
        .returning('id')
        .executeTakeFirst();
      return signIn(
        services,
        writing,
        user?.id ?? refuse('wrong_credentials', 'The password has just changed'),
      );
    });
  }),

  route('sendMagicLink', { who: 'public' }, async ({ body, services, request }) => {
    const user = await findUser(services.database.reader, body.email);
    const letter = body.purpose === 'reset' && !user ? 'noAccount' : body.purpose;
    await sendLetter(services, letter, user ?? body, request.ip);
    return {};
  }),

  route('previewLink', { who: 'public' }, async ({ body, services: { database, clock } }) => {
    const { email, purpose } = await findLink(database.reader, clock(), body.token);
    return { email, purpose, hasAccount: (await findUser(database.reader, email)) !== undefined };
  }),

  route('exchangeMagicLink', { who: 'public' }, async ({ body, services, request, write }) => {
    const passwordHash = body.password && (await hashPassword(body.password, request.ip));
    return write(async (writing) => {
      const user = await claimAddress(writing, body.token);
      if (passwordHash) {
        await storePassword(services, writing, user, passwordHash);
        await endSessions(writing, user.id);
      }
      return signIn(services, writing, user.id, !passwordHash);
    });
  }),

  route('confirmEmail', { who: 'user' }, ({ body, session, write }) =>
    write(async (writing) => {
      const { id, email } = session.user;
      await consumeConfirmation(writing, body.token, email);
      await writing.db
        .updateTable('users')
        .set({ confirmedAt: writing.now.toISOString() })
        .where('id', '=', id)
        .execute();
      return accountOf(writing.db, id);
    }),
  ),

  route('resendConfirmation', { who: 'user' }, async ({ session: { user }, services, request }) => {
    if (user.confirmedAt === null) await sendConfirmation(services, user, request.ip);
    return {};
  }),

  route('logout', { who: 'user' }, ({ session, write }) =>
    write(async (writing) => {
      await writing.db.deleteFrom('sessions').where('id', '=', session.id).execute();
      pushEnded(writing, [session.id]);
      return {};
    }),
  ),

  route('getAccount', { who: 'user' }, ({ session, services }) =>
    accountOf(services.database.reader, session.user.id),
  ),

  route('updateProfile', { who: 'user' }, ({ body, session: { user }, write }) =>
    write(async ({ db }) => {
      const row = db.updateTable('users').where('id', '=', user.id);
      // An update that changes nothing locks the row, and gives it as it stands.
      const stored = await row.set({ createdAt: user.createdAt }).returningAll().executeTakeFirstOrThrow();
      const changes = acceptedEdits(body, stored);
      if (Object.keys(changes).length > 0) await row.set(changes).execute();
      return accountOf(db, user.id);
    }),
  ),

  route('setPassword', { who: 'user' }, async ({ body, session, services, request, write }) => {
    const { user } = session;
    if (!mayReset(session, services.clock())) {
      const password = body.currentPassword ?? '';
      const guess = { email: user.email, hash: user.passwordHash, address: request.ip, password };
      try {
        await checkPassword(services, guess, 'wrong_password');
      } catch (refusal) {
        // A repeat of a change that went through names the password before it, and is owed the first answer.
        return write(() => Promise.reject(refusal));
      }
    }
    const passwordHash = await hashPassword(body.password, request.ip);
    return write(async (writing) => {
      await storePassword(services, writing, user, passwordHash);
      await endSessions(writing, user.id, { except: session.id });
      const own = writing.db
        .updateTable('sessions')
        .set({ mayResetUntil: null })
        .where('id', '=', session.id);
      if (!(await own.returning('id').executeTakeFirst()))
        refuse('unauthorized', 'This session has just ended');
      return accountOf(writing.db, user.id);
    });
  }),
];
