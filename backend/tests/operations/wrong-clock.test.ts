import { randomUUID } from 'node:crypto';
import { addDays, addMonths, dayOfMonth, firstDayOf, monthOf, monthsFrom } from '@agency/core/calendar/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exportOf, importFiles, rosterOf, row, takenAt } from '../imports/exports';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedAgent, signInAgain } from '../support/seed';

const FIRST_DAY = '2027-01-25';
const HANDLES = ['demo_a', 'demo_b', 'demo_c'];

/** One agency on a server of its own. */
async function installation(standingRule) {
  const server = await freshServer({ now: `${FIRST_DAY}T12:00:00Z` });
  const place = { server, owner: await seedAgency(server), ids: {} };
  place.agentId = (await seedAgent(server, place.owner)).membershipId;
  await ACTIONS.import(place, { day: FIRST_DAY, amount: 1, turn: 0 });
  for (const { handle, id } of Object.values(await rosterOf(place.owner))) place.ids[handle] = id;
  if (standingRule) await place.owner.call('updateTargetSettings', { body: { standingRule } });
  return place;
}

/** The server notices the time, as it would by a request and by its jobs. */
async function setClock(place, day, hour = '12') {
  place.server.clock.set(`${day}T${hour}:00:00Z`);
  place.owner = await signInAgain(place.server, place.owner);
  await place.owner.call('getAgency');
  await place.server.runJobs();
}

/** Its action tells whether anything was changed. */
function setTarget(monthsAhead) {
  return async ({ owner, ids }, { day, handle, amount }) => {
    const targets = [{ creatorId: ids[handle], diamondsTarget: amount * 10_000 || null }];
    const { body } = await owner.send('setTargets', {
      body: { month: addMonths(monthOf(day), monthsAhead), targets },
    });
    expect([undefined, 'month_closed']).toContain(body.error);
    return body.changed > 0;
  };
}

/** Each is given the true day, which the portal and the owner know whatever the server believes. */
const ACTIONS = {
  async import({ owner }, { day, amount, turn }) {
    const through = addDays(day, -1);
    const rows = HANDLES.map((handle, id) => row(id, handle, (id + 1) * 1_000 * dayOfMonth(through) + turn));
    const name = amount % 2 ? takenAt(`${day} 09:${10 + turn}`) : 'export.csv';
    await importFiles(owner, exportOf(through, rows, name));
  },
  target: setTarget(0),
  targetAhead: setTarget(1),
  async assign({ owner, ids, agentId }, { handle, amount }) {
    await owner.call('assignCreators', {
      body: { creatorIds: [ids[handle]], agentId: amount ? agentId : null },
    });
  },
  async note({ owner, ids }, { handle, turn }) {
    const note = { date: FIRST_DAY, topics: ['pace'], actions: `Note ${turn}`, followUp: null };
    await owner.call('createNote', { body: { ...note, creatorId: ids[handle], clientId: randomUUID() } });
  },
};

/** All that the owner can read, without the ids that differ between installations. */
async function everything({ owner, ids }, day) {
  const read = { today: (await owner.call('getAgency')).today };
  for (const month of monthsFrom(monthOf(FIRST_DAY), addMonths(monthOf(day), 1))) {
    for (const { id, agentId, ...creator } of Object.values(await rosterOf(owner, month)))
      read[`${month} ${creator.handle}`] = { ...creator, assigned: agentId !== null };
  }
  for (const [handle, id] of Object.entries(ids)) {
    read[handle] = (await owner.call('listNotes', { params: { id } })).notes
      .map(({ actions }) => actions)
      .sort();
  }
  return read;
}

const step = fc.record({
  daysLater: fc.constantFrom(0, 0, 1, 4, 7, 12),
  daysWrong: fc.constantFrom(0, 9, 31, 31, 400, -9, -31),
  action: fc.constantFrom('import', ...Object.keys(ACTIONS)),
  handle: fc.constantFrom(...HANDLES),
  amount: fc.nat(4),
});
const standingRule = fc.constantFrom(null, { diamonds: { kind: 'last_result', percent: '10', step: 100 } });
const histories = fc.sample(fc.tuple(standingRule, fc.array(step, { minLength: 16, maxLength: 16 })), {
  numRuns: 3,
  seed: Number(process.env.PROPERTY_SEED ?? 18),
});

test.each(histories)(
  'history %# ends the same with a clock that jumps both ways as with a right one',
  async (rule, steps) => {
    const [right, jumping] = [await installation(rule), await installation(rule)];
    let day = FIRST_DAY;
    for (const [index, { daysLater, daysWrong, action, ...details }] of steps.entries()) {
      const before = day;
      day = addDays(day, daysLater);
      // A running server does not sleep through the 1st.
      const first = firstDayOf(monthOf(day));
      if (first > before) await Promise.all([setClock(right, first, '00'), setClock(jumping, first, '00')]);
      const act = (place) => ACTIONS[action](place, { day, turn: index + 1, ...details });
      await setClock(right, day);
      await setClock(jumping, day);
      await setClock(jumping, addDays(day, daysWrong));
      // A server that is behind refuses the day's file, so the owner waits. One that is ahead is simply used.
      if (daysWrong < 0) await setClock(jumping, day);
      if ((await act(jumping)) !== false) await act(right);
      await setClock(jumping, day);
      expect(await everything(jumping, day), JSON.stringify([day, steps[index]])).toEqual(
        await everything(right, day),
      );
    }
  },
);

test('a month that a mistaken time zone closed opens again when the zone is changed back', async () => {
  const place = await installation();
  const { server, owner } = place;
  const change = { day: '2027-01-31', handle: 'demo_a' };
  await owner.call('updateAgency', { body: { timeZone: 'Europe/Brussels' } });
  server.clock.set('2027-01-31T17:00:00+01:00');
  await ACTIONS.target(place, { ...change, amount: 1 });
  const before = await everything(place, change.day);
  expect((await owner.call('updateAgency', { body: { timeZone: 'Asia/Tokyo' } })).today).toBe('2027-02-01');
  await owner.call('updateAgency', { body: { timeZone: 'Europe/Brussels' } });
  expect(await everything(place, change.day)).toEqual(before);
  expect(await ACTIONS.target(place, { ...change, amount: 2 })).toBe(true);
});
