import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { putRows } from '../../src/db/put-rows';
import { freshServer } from '../support/fresh-server';
import { reading, seedAgency, seedAgent, seedCreators } from '../support/seed';

const CREATORS = 1000;
/** Comparing every row with every creator would take hundreds. */
const MOST_ROWS_PER_CREATOR = 40;

/** One agent has every creator, and each creator has a target, a former agent, a thread and a follow-up. */
async function busyAgency(server, size, halfway = async () => undefined) {
  const owner = await seedAgency(server);
  const [former, agent] = [await seedAgent(server, owner), await seedAgent(server, owner)];
  const readings = [reading('2027-03-31', 900), reading('2027-04-09', 300)];
  const creators = Array.from({ length: size }, (_, n) => ({
    handle: `c${n}`,
    agent: former,
    target: 900,
    readings,
  }));
  const ids = await seedCreators(server, owner, creators);
  await halfway();
  await owner.call('removeAgent', { params: { id: former.membershipId } });
  await owner.call('assignCreators', { body: { creatorIds: ids, agentId: agent.membershipId } });
  const { agencyId, membershipId: memberId } = owner;
  await server.write(agencyId, async ({ db, now, today }) => {
    const put = (table, rowOf) =>
      putRows(
        db,
        table,
        ids.map((id) => ({ agencyId, ...rowOf(id) })),
      );
    const message = { position: 1, senderId: memberId, clientId: '1', body: 'Hi', sentAt: now.toISOString() };
    const note = {
      authorId: memberId,
      clientId: '1',
      topics: '[]',
      actions: 'Call',
      createdAt: message.sentAt,
    };
    await put('threads', (id) => ({ id, creatorId: id, newest: 1 }));
    await put('messages', (threadId) => ({ ...message, id: randomUUID(), threadId }));
    await put('readMarks', (threadId) => ({ threadId, memberId, readThrough: 1, sentSince: 0 }));
    await put('notes', (creatorId) => ({
      ...note,
      id: randomUUID(),
      creatorId,
      date: today,
      followUp: today,
    }));
  });
  return { owner, agent, ids };
}

function rowsHandled(plan) {
  const removed = (plan['Rows Removed by Filter'] ?? 0) + (plan['Rows Removed by Join Filter'] ?? 0);
  const own = (plan['Actual Rows'] + removed) * plan['Actual Loops'];
  return (plan.Plans ?? []).reduce((sum, part) => sum + rowsHandled(part), own);
}

/** From now on, the most rows that each select has handled, by its text. */
function watchSelects() {
  const handled = new Map();
  const { query } = pg.Client.prototype;
  async function explained(client, text, values) {
    const { rows } = await query.call(client, `explain (analyze, timing off, format json) ${text}`, values);
    handled.set(text, Math.max(handled.get(text) ?? 0, rowsHandled(rows[0]['QUERY PLAN'][0].Plan)));
    return query.call(client, text, values);
  }
  const spy = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
    return /^select .* from /.test(args[0]) ? explained(this, ...args) : query.apply(this, args);
  });
  onTestFinished(() => spy.mockRestore());
  return handled;
}

test.each(['never', 'before the agency came', 'before its new months, notes and chat'])(
  'work follows the size of an agency when statistics were gathered %s',
  async (when) => {
    const server = await freshServer();
    const { admin } = server.services.database;
    for (const { name } of await admin.introspection.getTables()) {
      await sql`alter table ${sql.table(name)} set (autovacuum_enabled = false)`.execute(admin);
    }
    const analyzeIf = async (moment) => when.includes(moment) && (await sql`analyze`.execute(admin));
    await busyAgency(server, 100);
    await analyzeIf('agency came');
    const { owner, agent, ids } = await busyAgency(server, CREATORS, () => analyzeIf('new months'));

    const handled = watchSelects();
    server.clock.set('2027-05-02T12:00:00Z');
    for (const diamondsTarget of [1000, 2000]) {
      const targets = ids.map((creatorId) => ({ creatorId, diamondsTarget }));
      await owner.call('setTargets', { body: { month: '2027-06', targets } });
    }
    for (const [caller, ownCalls] of [
      [owner, ['listAgents', 'getTargetBaselines']],
      [agent, ['getMyBonus']],
    ]) {
      for (const name of ['getToday', 'listThreads']) await caller.call(name);
      for (const month of ['2027-04', '2027-05', '2027-06']) {
        for (const name of ['listCreators', 'getOverview', ...ownCalls])
          await caller.call(name, { query: { month } });
      }
    }

    expect(Math.max(...handled.values())).toBeGreaterThan(CREATORS);
    const wasteful = [...handled].filter(([, rows]) => rows > MOST_ROWS_PER_CREATOR * CREATORS);
    expect(wasteful.map(([text, rows]) => [text.replace(/(\$\d+, )+/g, ''), rows])).toEqual([]);
  },
);
