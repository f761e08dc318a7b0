import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, dayOfMonth, monthOf } from '@agency/core/calendar/dates';
import bcrypt from 'bcrypt';
import { insertCreators } from '../../src/access/creators';
import { transact } from '../../src/access/transact';
import { addMember, touchRoster } from '../../src/agencies/agencies';
import { createUser } from '../../src/auth/accounts';
import { openSession } from '../../src/auth/sessions';
import { loadStoredMonth } from '../../src/figures/read-ledger';
import { revisionAdding, writeRevisions } from '../../src/figures/write-ledger';
import { putTargets } from '../../src/targets/store';
import { clientFor } from './client';

// Invented people and figures, put in through the server's own functions.

export const PASSWORD = 'correct horse battery';
const passwordHash = bcrypt.hashSync(PASSWORD, 4);

/** A signed-in user with no agency: a client with `userId`, `email` and `token`. */
export async function seedUser(server, { displayName = 'Test User', ...profile } = {}) {
  const email = profile.email ?? `${randomUUID()}@example.com`;
  const { services } = server;
  const { id: userId } = await transact(services, (writing) =>
    createUser(writing, { displayName, passwordHash, ...profile, email }),
  );
  return signInAgain(server, { userId, email, displayName });
}

/** The same person with a new session. Sessions last 30 days, so a moved clock may need one. */
export async function signInAgain(server, person) {
  const token = await transact(server.services, (writing) =>
    openSession(server.services, writing, person.userId),
  );
  return { ...person, ...clientFor(server, { token, membershipId: person.membershipId }) };
}

function asMember(server, user, agencyId, membershipId) {
  return { ...user, ...clientFor(server, { token: user.token, membershipId }), agencyId };
}

/** Puts the agency's plan into a state, as of the clock's present. An active one renews for ever. */
export async function setPlan(server, agencyId, state, { seats = 5, seatsPending = null } = {}) {
  await server.write(agencyId, async ({ db, now }) => {
    await db.deleteFrom('subscriptions').where('agencyId', '=', agencyId).execute();
    if (state === 'none') return;
    const [status, days] = {
      active: ['active', 30],
      grace: ['grace', -1],
      lapsed_readonly: ['ended', -1],
      locked: ['ended', -31],
    }[state];
    const periodEnd = new Date(now.getTime() + days * DAY_MS).toISOString();
    const renews = status === 'ended' ? 0 : 1;
    const purchase = {
      store: 'local',
      reference: `${seats}:${randomUUID()}:renews`,
      status,
      seats,
      seatsPending,
      periodEnd,
      renews,
    };
    await db
      .insertInto('subscriptions')
      .values({ agencyId, ...purchase })
      .execute();
  });
}

/** Returns the owner: a client that also has `agencyId`, `membershipId` and `inviteCode`. */
export async function seedAgency(server, { plan = 'active', seats = 5, owner = {}, ...details } = {}) {
  const user = await seedUser(server, { displayName: 'Test Owner', ...owner });
  const body = { name: 'Test Agency', country: 'GB', timeZone: 'UTC', ...details };
  const { id, membershipId, inviteCode } = await user.call('createAgency', { body });
  await setPlan(server, id, plan, { seats });
  return { ...asMember(server, user, id, membershipId), inviteCode };
}

export async function seedAgent(server, owner, profile = {}) {
  const user = await seedUser(server, { displayName: 'Test Agent', ...profile });
  const { id } = await server.write(owner.agencyId, (scope) => addMember(scope, user.userId, 'agent'));
  return asMember(server, user, owner.agencyId, id);
}

/** An agent who may upload the daily file. */
export async function seedDeputy(server, owner, profile = {}) {
  const deputy = await seedAgent(server, owner, profile);
  await server.write(owner.agencyId, ({ db }) =>
    db.updateTable('memberships').set({ deputy: 1 }).where('id', '=', deputy.membershipId).execute(),
  );
  return deputy;
}

/** The month's totals through a day. Taken at the clock's present unless `takenAt` says otherwise. */
export function reading(through, diamonds, { takenAt, ...rest } = {}) {
  const stated = {
    diamonds,
    liveMinutes: null,
    liveDays: null,
    from: 1,
    dated: true,
    origin: 'row',
    importNumber: null,
    tier: null,
    tierMove: null,
    ...rest,
  };
  return {
    month: monthOf(through),
    day: dayOfMonth(through),
    takenAt: takenAt && Date.parse(takenAt),
    ...stated,
  };
}

/**
 * A reading per day from `first`, as a daily feed gives. Each value is the day's diamonds, or
 * `[diamonds, liveMinutes]`; by default a day with diamonds has two hours LIVE.
 */
export function dailyReadings(first, values) {
  let totals = [0, 0, 0];
  return values.map((value, offset) => {
    const day = addDays(first, offset);
    const [diamonds, minutes] = Array.isArray(value) ? value : [value, value > 0 ? 120 : 0];
    const before = dayOfMonth(day) === 1 ? [0, 0, 0] : totals;
    totals = [before[0] + diamonds, before[1] + minutes, before[2] + (minutes >= 60 ? 1 : 0)];
    return reading(day, totals[0], { liveMinutes: totals[1], liveDays: totals[2] });
  });
}

/** `readingsByCreator` maps a creator's id to readings made by `reading` or `dailyReadings`. */
export function seedReadings(server, owner, readingsByCreator) {
  return server.write(owner.agencyId, async (scope) => {
    const added = new Map();
    for (const [creatorId, readings] of Object.entries(readingsByCreator)) {
      for (const { month, takenAt = scope.now.getTime(), ...rest } of readings) {
        if (!added.has(month)) added.set(month, new Map());
        if (!added.get(month).has(creatorId)) added.get(month).set(creatorId, []);
        added
          .get(month)
          .get(creatorId)
          .push({ ...rest, takenAt });
      }
    }
    const revisions = [];
    for (const [month, ofMonth] of added) {
      const stored = await loadStoredMonth(scope, [...ofMonth.keys()], month);
      revisions.push(await revisionAdding({ month, stored, added: ofMonth }, Infinity));
    }
    await writeRevisions(scope, revisions);
  });
}

/**
 * Each creator is `{ handle, agent?, target?, readings?, joinedOn?, status?, … }`, where `agent` is a seeded
 * member and `target` is this month's. Returns their ids in order.
 */
export async function seedCreators(server, owner, creators) {
  const ids = creators.map(() => randomUUID());
  await server.write(owner.agencyId, async (scope) => {
    const rows = creators.map(({ agent, target, readings, ...columns }, index) => ({
      id: ids[index],
      displayName: columns.handle,
      status: 'active',
      joinedOn: '2025-01-01',
      portalCreatorId: null,
      manager: null,
      agentId: agent?.membershipId ?? null,
      everAssigned: agent ? 1 : 0,
      ...columns,
    }));
    await insertCreators(scope, rows);
    await touchRoster(scope);
    const targets = creators.flatMap(({ target }, index) =>
      target ? [{ creatorId: ids[index], diamonds: target }] : [],
    );
    await putTargets(scope, scope.month, targets);
  });
  const withFigures = creators.flatMap(({ readings }, index) => (readings ? [[ids[index], readings]] : []));
  if (withFigures.length > 0) await seedReadings(server, owner, Object.fromEntries(withFigures));
  return ids;
}
