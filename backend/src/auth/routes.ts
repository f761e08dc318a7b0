import { route, type Route } from '../access/route';
import { takeTry } from '../access/throttle';
import { refuse } from '../refusal';
import { accountOf, createUser, findUser } from './accounts';
import { badLink, claimAddress, consumeLink, mailLink } from './links';
import { checkPassword, hashPassword } from './passwords';
import { signIn } from './sessions';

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
      const passwordHash = await hashPassword(password);
      return write(async (writing) => {
        const user = await createUser(writing, { ...profile, passwordHash });
        if (!user)
          refuse('email_taken', 'This address already has an account. Sign in, or ask for a sign-in link');
        writing.afterCommit(() => mailLink(services, 'confirm', user, request.ip));
        return signIn(services, writing, user.id);
      });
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
    await mailLink(services, 'magic', user ?? body, request.ip);
    return {};
  }),

  route('exchangeMagicLink', { who: 'public' }, ({ body, services, write }) =>
    write(async (writing) => {
      const link = await consumeLink(writing, 'magic', body.token);
      return signIn(services, writing, await claimAddress(writing, link), true);
    }),
  ),

  route('confirmEmail', { who: 'user' }, ({ body, session: { user }, write }) =>
    write(async (writing) => {
      const link = await consumeLink(writing, 'confirm', body.token);
      if (link.email !== user.email) badLink();
      await writing.db
        .updateTable('users')
        .set({ confirmedAt: writing.now.toISOString() })
        .where('id', '=', user.id)
        .execute();
      return accountOf(writing.db, user.id);
    }),
  ),

  route('resendConfirmation', { who: 'user' }, async ({ session: { user }, services, request }) => {
    if (user.confirmedAt === null) await mailLink(services, 'confirm', user, request.ip);
    return {};
  }),

  route('logout', { who: 'user' }, async ({ session, write }) => {
    await write(
      async ({ db }) => void (await db.deleteFrom('sessions').where('id', '=', session.id).execute()),
    );
    return {};
  }),

  route('getAccount', { who: 'user' }, ({ session, services }) =>
    accountOf(services.database.reader, session.user.id),
  ),

  route('updateProfile', { who: 'user' }, ({ body, session: { user }, write }) =>
    write(async ({ db }) => {
      if (Object.keys(body).length > 0)
        await db.updateTable('users').set(body).where('id', '=', user.id).execute();
      return accountOf(db, user.id);
    }),
  ),

  route('setPassword', { who: 'user' }, async ({ body, session, services, request, write }) => {
    const { id: userId, email, passwordHash: hash } = session.user;
    const mayReset = hash === null || (session.mayResetUntil ?? '') > services.clock().toISOString();
    if (!mayReset) {
      const guess = { email, hash, address: request.ip, password: body.currentPassword ?? '' };
      try {
        await checkPassword(services, guess, 'wrong_password');
      } catch (refusal) {
        // A repeat of a change that went through names the password before it, and is owed the first answer.
        return write(() => Promise.reject(refusal));
      }
    }
    const passwordHash = await hashPassword(body.password);
    return write(async ({ db }) => {
      await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
      await db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', session.id).execute();
      const own = db.updateTable('sessions').set({ mayResetUntil: null }).where('id', '=', session.id);
      if (!(await own.returning('id').executeTakeFirst()))
        refuse('unauthorized', 'This session has just ended');
      return accountOf(db, userId);
    });
  }),
];
