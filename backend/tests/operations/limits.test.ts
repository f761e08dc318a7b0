import { randomUUID } from 'node:crypto';
import { UNPAID_LIMITS } from '@agency/core/contract/limits';
import { describe, expect, onTestFinished, test } from 'vitest';
import { addMessage } from '../../src/chat/messages';
import { exportOf, importFiles } from '../imports/exports';
import { freshServer } from '../support/fresh-server';
import { PRODUCTION } from '../support/production';
import { seedAgency, seedCreators, seedUser, setPlan } from '../support/seed';

const body = { name: 'Another', country: 'GB', timeZone: 'UTC' };

test('an account has a limited number of agencies without a plan, also when asked for at once', async () => {
  const server = await freshServer();
  const user = await seedUser(server);
  const replies = await Promise.all(Array.from({ length: 12 }, () => user.send('createAgency', { body })));
  const made = replies.filter(({ status }) => status === 200);
  expect(made).toHaveLength(UNPAID_LIMITS.agencies);
  expect(replies.find(({ status }) => status === 409).body).toMatchObject({
    error: 'plan_required',
    message: 'Without a plan, the limit on agencies is 5',
  });
  await setPlan(server, made[0].body.id, 'active');
  expect(await user.outcome('createAgency', { body })).toBe('200');
});

test('in production, more accounts do not give one address more agencies', async () => {
  const server = await freshServer({ env: PRODUCTION });
  const create = async (address) =>
    (await seedUser(server)).outcome('createAgency', { body, headers: { 'x-forwarded-for': address } });
  for (let made = 0; made < 30; made++) expect(await create('203.0.113.1')).toBe('200');
  expect([await create('203.0.113.1'), await create('203.0.113.2')]).toEqual([
    '429 too_many_attempts',
    '200',
  ]);
});

test('an operator can close the creation of agencies, or keep it for confirmed addresses', async () => {
  const confirmedAt = '2027-01-01T00:00:00.000Z';
  const create = async (server, profile) =>
    (await seedUser(server, profile)).outcome('createAgency', { body });
  expect(await create(await freshServer({ env: { NEW_AGENCIES: 'closed' } }), { confirmedAt })).toBe(
    '403 forbidden',
  );

  const server = await freshServer({ env: { NEW_AGENCIES: 'A@example.com, b@example.com' } });
  expect([
    await create(server, { email: 'a@example.com', confirmedAt }),
    await create(server, { email: 'b@example.com' }),
    await create(server, { email: 'c@example.com', confirmedAt }),
  ]).toEqual(['200', '403 forbidden', '403 forbidden']);
});

describe('an agency without a plan', () => {
  const recruit = {
    name: 'Demo',
    followers: 1,
    ageConfirmed: true,
    noOtherAgency: true,
    liveDaysLast30: 1,
    notes: '',
  };
  const adders = {
    notes: (owner, creatorId) =>
      owner.call('createNote', {
        body: {
          creatorId,
          clientId: randomUUID(),
          date: '2027-04-10',
          topics: ['a'],
          actions: 'b',
          followUp: null,
        },
      }),
    messages: (owner, _creatorId, turn, server) =>
      server.write(owner.agencyId, (scope) =>
        addMessage(scope, owner.membershipId, {
          threadId: owner.agencyId,
          body: 'Hello',
          clientId: `${turn}`,
        }),
      ),
    recruits: (owner, _creatorId, turn) =>
      owner.call('createRecruit', { body: { ...recruit, handle: `demo_${turn}` } }),
    targetChanges: (owner, creatorId, turn) =>
      owner.call('setTargets', {
        body: { month: '2027-04', targets: [{ creatorId, diamondsTarget: turn }] },
      }),
    assignmentChanges: (owner, creatorId, turn) =>
      owner.call('assignCreators', {
        body: { creatorIds: [creatorId], agentId: turn % 2 ? owner.membershipId : null },
      }),
    async imports(owner) {
      await importFiles(owner, exportOf('2027-04-09', [{ id: 1, handle: 'demo_b', diamonds: 5 }]));
      const [{ id }] = (await owner.call('listImports')).imports;
      await owner.call('undoImport', { params: { id } });
    },
  };

  test.each(Object.keys(adders))('stores a limited number of %s, until it subscribes', async (kind) => {
    const stated = UNPAID_LIMITS[kind];
    UNPAID_LIMITS[kind] = 2;
    onTestFinished(() => void (UNPAID_LIMITS[kind] = stated));
    const server = await freshServer();
    const owner = await seedAgency(server, { plan: 'none' });
    const [creatorId] = await seedCreators(server, owner, [{ handle: 'demo_a' }]);
    const add = (turn) => adders[kind](owner, creatorId, turn, server);
    await add(1);
    await add(2);
    await expect(add(3)).rejects.toThrow(`the limit on ${kind} is 2`);
    await setPlan(server, owner.agencyId, 'active');
    await add(3);
  });
});
