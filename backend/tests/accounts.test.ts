import { describe, expect, test } from 'vitest';
import { clientFor } from './support/client';
import { freshServer } from './support/fresh-server';
import { PASSWORD, seedUser } from './support/seed';

const email = 'owner@example.com';
const registration = { email, password: PASSWORD, displayName: 'Owner' };

async function register(server, changes = {}) {
  return clientFor(
    server,
    await server.anonymous.call('register', { body: { ...registration, ...changes } }),
  );
}

async function linkToken(server, purpose) {
  const letters = await server.mailTo(email);
  return letters.map((letter) => new RegExp(`/${purpose}#token=(\\S+)`).exec(letter)?.[1]).findLast(Boolean);
}

async function magicToken(server, purpose) {
  await server.anonymous.call('sendMagicLink', { body: { email, purpose } });
  return linkToken(server, 'magic');
}

const login = (server, password, address = email) =>
  server.anonymous.outcome('login', { body: { email: address, password } });

describe('passwords', () => {
  test('addresses ignore case and spaces; passwords are taken as typed', async () => {
    const server = await freshServer();
    await register(server, { email: '  Owner@Example.COM ', password: ' spaced password ' });
    expect(await login(server, ' spaced password ', 'OWNER@example.com')).toBe('200');
    expect(await login(server, 'spaced password')).toBe('403 wrong_credentials');
    expect(await server.anonymous.outcome('register', { body: registration })).toBe('409 email_taken');
  });

  test("one over bcrypt's 72 bytes is refused, and never matches by its beginning", async () => {
    const server = await freshServer();
    const { body } = await server.anonymous.send('register', {
      body: { ...registration, password: 'é'.repeat(37) },
    });
    expect(body).toMatchObject({ error: 'invalid_request', message: expect.stringContaining('72 bytes') });
    await register(server, { password: 'é'.repeat(36) });
    expect(await login(server, `${'é'.repeat(36)}x`)).toBe('403 wrong_credentials');
  });

  test('ten wrong guesses close an account for 15 minutes, also when made at once', async () => {
    const server = await freshServer();
    await seedUser(server, { email });
    const outcomes = await Promise.all(Array.from({ length: 25 }, () => login(server, 'wrong')));
    expect(outcomes.filter((outcome) => outcome === '403 wrong_credentials').length).toBeLessThanOrEqual(10);
    for (let guess = 0; guess < 10; guess++) await login(server, 'wrong');
    expect(await login(server, PASSWORD)).toBe('429 too_many_attempts');
    server.clock.advance({ minutes: 15 });
    for (let signIn = 0; signIn < 12; signIn++) expect(await login(server, PASSWORD)).toBe('200');
  });

  test('200 right ones at once from one address all sign in', async () => {
    const server = await freshServer();
    const users = await Promise.all(Array.from({ length: 10 }, () => seedUser(server)));
    const crowd = Array.from({ length: 200 }, (_, index) => login(server, PASSWORD, users[index % 10].email));
    expect(new Set(await Promise.all(crowd))).toEqual(new Set(['200']));
  });

  test('guesses and links made while the clock was ahead do not last until it catches up', async () => {
    const server = await freshServer();
    await seedUser(server, { email });
    server.clock.advance({ days: 31 });
    for (let guess = 0; guess < 10; guess++) await login(server, 'wrong');
    const token = await magicToken(server);
    server.clock.advance({ days: -31 });
    expect(await login(server, PASSWORD)).toBe('200');
    expect(await server.anonymous.outcome('exchangeMagicLink', { body: { token } })).toBe('400 invalid_link');
  });

  test('changing one needs the current one and ends other sessions', async () => {
    const server = await freshServer();
    const phone = await register(server);
    const laptop = clientFor(server, await server.anonymous.call('login', { body: registration }));
    expect(await laptop.outcome('setPassword', { body: { password: 'another password' } })).toBe(
      '403 wrong_password',
    );
    await laptop.call('setPassword', { body: { password: 'another password', currentPassword: PASSWORD } });
    expect([await phone.outcome('getAccount'), await laptop.outcome('getAccount')]).toEqual([
      '401 unauthorized',
      '200',
    ]);
  });
});

describe('sessions', () => {
  test('end on sign-out, and after 30 days', async () => {
    const server = await freshServer();
    const [leaving, staying] = [await seedUser(server), await seedUser(server)];
    await leaving.call('logout');
    expect(await leaving.outcome('getAccount')).toBe('401 unauthorized');
    server.clock.advance({ days: 29 });
    expect(await staying.outcome('getAccount')).toBe('200');
    server.clock.advance({ days: 1 });
    expect(await staying.outcome('getAccount')).toBe('401 unauthorized');
  });

  test("another installation's token is worthless", async () => {
    const [server, other] = [await freshServer(), await freshServer()];
    expect(await clientFor(server, await seedUser(other)).outcome('getAccount')).toBe('401 unauthorized');
  });
});

describe('magic links', () => {
  test('work once, for 15 minutes, and make an account for a new address', async () => {
    const server = await freshServer();
    const body = { token: await magicToken(server) };
    const { user } = await server.anonymous.call('exchangeMagicLink', { body });
    expect(user).toMatchObject({ email, emailConfirmed: true, hasPassword: false });
    expect(await server.anonymous.outcome('exchangeMagicLink', { body })).toBe('400 invalid_link');

    const token = await magicToken(server);
    server.clock.advance({ minutes: 15 });
    expect(await server.anonymous.outcome('exchangeMagicLink', { body: { token } })).toBe('400 invalid_link');
  });

  test("take an unconfirmed account away from whoever registered someone else's address", async () => {
    const server = await freshServer();
    const squatter = await register(server);
    const linked = await server.anonymous.call('exchangeMagicLink', {
      body: { token: await magicToken(server) },
    });
    expect(linked.user).toMatchObject({ hasPassword: false, passwordDropped: true });
    const same = { body: { password: PASSWORD } };
    expect([await squatter.outcome('setPassword', same), await login(server, PASSWORD)]).toEqual([
      '401 unauthorized',
      '403 wrong_credentials',
    ]);
    expect((await clientFor(server, linked).call('setPassword', same)).user.passwordDropped).toBe(false);
    expect(await login(server, PASSWORD)).toBe('200');
  });

  test('end when another is used, or when the password changes', async () => {
    const server = await freshServer();
    await seedUser(server, { email });
    const exchange = (token) => server.anonymous.send('exchangeMagicLink', { body: { token } });
    const [first, second] = [await magicToken(server), await magicToken(server, 'reset')];
    const linked = clientFor(server, (await exchange(second)).body);
    expect((await exchange(first)).body.error).toBe('invalid_link');
    const third = await magicToken(server);
    await linked.call('setPassword', { body: { password: 'a new password' } });
    expect((await exchange(third)).body.error).toBe('invalid_link');
  });

  test('reset a password in one step, which ends other sessions and forgives wrong guesses', async () => {
    const server = await freshServer();
    const elsewhere = await seedUser(server, { email, confirmedAt: server.clock().toISOString() });
    for (let guess = 0; guess < 10; guess++) await login(server, 'wrong');
    const token = await magicToken(server, 'reset');
    expect(await server.anonymous.call('previewLink', { body: { token } })).toEqual({
      email,
      purpose: 'reset',
      hasAccount: true,
    });
    await server.anonymous.call('exchangeMagicLink', { body: { token, password: 'a new password' } });
    expect([await login(server, 'a new password'), await elsewhere.outcome('getAccount')]).toEqual([
      '200',
      '401 unauthorized',
    ]);
  });

  test('are not sent for a reset of an unknown address, though the answer is the same', async () => {
    const server = await freshServer();
    expect(await magicToken(server, 'reset')).toBeUndefined();
    expect(await server.mailTo(email)).toEqual([expect.stringContaining('This address has no account')]);
  });

  test("reset a confirmed account's password, once", async () => {
    const server = await freshServer();
    const owner = await register(server);
    const confirmation = { body: { token: await linkToken(server, 'confirm') } };
    expect((await (await seedUser(server)).send('confirmEmail', confirmation)).body).toMatchObject({
      error: 'invalid_link',
      details: { email },
    });
    expect(await server.anonymous.outcome('exchangeMagicLink', confirmation)).toBe('400 invalid_link');
    expect((await owner.call('confirmEmail', confirmation)).user.emailConfirmed).toBe(true);

    const linked = clientFor(
      server,
      await server.anonymous.call('exchangeMagicLink', { body: { token: await magicToken(server) } }),
    );
    expect(await login(server, PASSWORD)).toBe('200');
    await linked.call('setPassword', { body: { password: 'a new password' } });
    expect(await login(server, 'a new password')).toBe('200');
    expect(await linked.outcome('setPassword', { body: { password: 'yet another one' } })).toBe(
      '403 wrong_password',
    );
  });

  test("come in the user's language", async () => {
    const server = await freshServer();
    await seedUser(server, { email, locale: 'ar' });
    await magicToken(server);
    expect((await server.mailTo(email))[0]).toContain('Subject: رابط تسجيل الدخول');
  });
});

describe('a write sent twice with one key', () => {
  const headers = { 'idempotency-key': 'first try' };

  test('is done once and answered the same', async () => {
    const server = await freshServer();
    const twice = (client, name, body) => Promise.all([1, 2].map(() => client.call(name, { body, headers })));
    const [first, second] = await twice(server.anonymous, 'register', registration);
    expect(second).toEqual(first);
    expect(await server.mailTo(email)).toHaveLength(1);

    const owner = clientFor(server, first);
    await twice(owner, 'createAgency', { name: 'Once', country: 'BR', timeZone: 'America/Sao_Paulo' });
    expect((await owner.call('getAccount')).memberships).toHaveLength(1);
  });

  test('is answered the same when it changed the password that it names', async () => {
    const user = await seedUser(await freshServer());
    const body = { password: 'another password', currentPassword: PASSWORD };
    const first = await user.call('setPassword', { body, headers });
    expect(await user.call('setPassword', { body, headers })).toEqual(first);
    expect(await user.outcome('setPassword', { body })).toBe('403 wrong_password');
  });

  test('gives nothing to a caller who only knows the key', async () => {
    const server = await freshServer();
    await server.anonymous.call('register', { body: registration, headers });
    const body = { ...registration, password: 'a different guess' };
    expect(await server.anonymous.outcome('register', { body, headers })).toBe('409 email_taken');
  });
});
