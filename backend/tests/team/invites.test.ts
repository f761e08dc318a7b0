import { DEMO_DOMAIN } from '@agency/core/agency/demo';
import { describe, expect, onTestFinished, test } from 'vitest';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedAgent, seedUser, setPlan } from '../support/seed';

const withCode = (code) => ({ body: { code } });
const crowd = (server, size) => Promise.all(Array.from({ length: size }, () => seedUser(server)));
const tally = (outcomes) =>
  outcomes.reduce((counts, outcome) => ({ ...counts, [outcome]: (counts[outcome] ?? 0) + 1 }), {});

describe('joining', () => {
  test('a preview reveals the name alone, and the code is read however it is typed', async () => {
    const server = await freshServer();
    const owner = await seedAgency(server, { name: 'Northern Lights' });
    const user = await seedUser(server, { displayName: 'Ana', email: 'ana@example.com' });
    const typed = ` ${owner.inviteCode.slice(0, 4).toLowerCase()} – ${owner.inviteCode.slice(4)} `;

    expect(await user.call('previewInvite', withCode(typed))).toEqual({ agencyName: 'Northern Lights' });
    expect((await owner.call('listAgents')).agents).toEqual([]);
    const { membership } = await user.call('joinAgency', withCode(typed));

    expect(membership).toMatchObject({ agencyId: owner.agencyId, role: 'agent' });
    expect((await user.call('listCreators')).creators).toEqual([]);
    expect((await owner.call('listAgents')).agents).toMatchObject([
      {
        id: membership.id,
        displayName: 'Ana',
        email: 'ana@example.com',
        emailConfirmed: false,
        creatorCount: 0,
      },
    ]);
  });

  test("a member's preview says that they already belong, and a demo account takes no seat", async () => {
    const server = await freshServer();
    const owner = await seedAgency(server);
    const { membership } = await owner.call('previewInvite', withCode(owner.inviteCode));
    expect(membership).toMatchObject({ id: owner.membershipId, role: 'owner' });

    const demo = await seedUser(server, { email: `visitor@${DEMO_DOMAIN}` });
    expect(await demo.outcome('joinAgency', withCode(owner.inviteCode))).toBe('403 demo_account');
    expect((await owner.call('getAgency')).seatsUsed).toBe(0);
  });

  test('joining twice is harmless, even once the agency is full, and never demotes the owner', async () => {
    const server = await freshServer();
    const owner = await seedAgency(server, { seats: 1 });
    const user = await seedUser(server);
    const join = (who) => who.call('joinAgency', withCode(owner.inviteCode));

    const [first, second] = await Promise.all([join(user), join(user)]);
    expect([second, await join(user)]).toEqual([first, first]);
    expect((await join(owner)).membership).toMatchObject({ id: owner.membershipId, role: 'owner' });
    expect((await owner.call('listActivity')).entries).toMatchObject([{ kind: 'joined' }]);
  });

  test.each([
    ['none', '409 agency_locked'],
    ['grace', '200'],
    ['lapsed_readonly', '409 agency_locked'],
    ['locked', '409 agency_locked'],
  ])('with a plan that is %s: %s', async (plan, outcome) => {
    const server = await freshServer();
    const owner = await seedAgency(server, { plan });
    const user = await seedUser(server);
    expect(await user.outcome('joinAgency', withCode(owner.inviteCode))).toBe(outcome);
  });

  test('twenty simultaneous joins for the last seat admit one, on two instances too', async () => {
    const server = await freshServer({ onDisk: true });
    const twin = server.services.database.kind === 'postgres' ? await server.addInstance() : server;
    if (twin !== server) onTestFinished(() => twin.close());
    const owner = await seedAgency(server, { seats: 2 });
    await seedAgent(server, owner);
    const users = [...(await crowd(server, 10)), ...(await crowd(twin, 10))];

    const outcomes = await Promise.all(
      users.map((user) => user.outcome('joinAgency', withCode(owner.inviteCode))),
    );

    expect(tally(outcomes)).toEqual({ 200: 1, '409 agency_full': 19 });
    expect((await owner.call('listAgents')).agents).toHaveLength(2);
  });

  test('a new code stops the old one and keeps the team', async () => {
    const server = await freshServer();
    const owner = await seedAgency(server);
    const agent = await seedAgent(server, owner);
    const user = await seedUser(server);

    const { inviteCode } = await owner.call('regenerateInvite');

    expect(await owner.call('getAgency')).toMatchObject({ inviteCode });
    expect(await user.outcome('joinAgency', withCode(owner.inviteCode))).toBe('404 invalid_code');
    expect(await user.outcome('joinAgency', withCode(inviteCode))).toBe('200');
    expect(await agent.outcome('listCreators')).toBe('200');
  });

  test('when a reduction comes due, nobody joins and nothing is edited until the owner has chosen', async () => {
    const server = await freshServer();
    const owner = await seedAgency(server);
    const [stays, goes] = [await seedAgent(server, owner), await seedAgent(server, owner)];
    await setPlan(server, owner.agencyId, 'grace', { seats: 5, seatsPending: 1 });
    const user = await seedUser(server);

    expect(await user.outcome('joinAgency', withCode(owner.inviteCode))).toBe('409 agency_full');
    expect(await owner.outcome('regenerateInvite')).toBe('409 plan_required');
    expect(await goes.outcome('listCreators')).toBe('200');

    await owner.call('removeAgent', { params: { id: goes.membershipId } });
    expect(await owner.outcome('regenerateInvite')).toBe('200');
    expect(await stays.outcome('listCreators')).toBe('200');
  });
});

describe('guessing codes', () => {
  test('an account is stopped after 15 wrong codes, for the right one too, until 15 minutes pass', async () => {
    const server = await freshServer();
    const owner = await seedAgency(server);
    const user = await seedUser(server);
    const outcomes = [];
    for (let guess = 0; guess < 16; guess++) {
      outcomes.push(
        await user.outcome(guess % 2 ? 'joinAgency' : 'previewInvite', withCode(`WRONG${guess}`)),
      );
    }

    expect(tally(outcomes)).toEqual({ '404 invalid_code': 15, '429 too_many_attempts': 1 });
    expect(await user.outcome('joinAgency', withCode(owner.inviteCode))).toBe('429 too_many_attempts');
    server.clock.advance({ minutes: 16 });
    expect(await user.outcome('joinAgency', withCode(owner.inviteCode))).toBe('200');
  });

  test('an address is stopped after 100 wrong codes, however many accounts share them', async () => {
    const server = await freshServer();
    const [last, ...users] = await crowd(server, 11);
    for (const user of users) {
      await Promise.all(Array.from({ length: 10 }, () => user.send('previewInvite', withCode('WRONG'))));
    }
    expect(await last.outcome('previewInvite', withCode('WRONG'))).toBe('429 too_many_attempts');
  });

  test('a team of 30 joins at once from one office, each after two slips', async () => {
    const server = await freshServer();
    const owner = await seedAgency(server, { seats: 30 });
    const outcomes = await Promise.all(
      (await crowd(server, 30)).map(async (user) => {
        for (const code of ['SLIP1', 'SLIP2', owner.inviteCode])
          await user.send('previewInvite', withCode(code));
        return user.outcome('joinAgency', withCode(owner.inviteCode));
      }),
    );
    expect(tally(outcomes)).toEqual({ 200: 30 });
  });
});
