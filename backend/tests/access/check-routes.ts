import { unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROUTES } from '../../src/server/routes';
import { setPlan } from '../support/seed';
import { startTestServer } from '../support/server';
import { CALLERS, IN, marksOf } from './callers';
import { CASES, seedWorld } from './world';

const REFUSED_BY_PLAN = {
  none: { paid: '409 plan_required' },
  grace: {},
  lapsed_readonly: { edit: '409 plan_required', paid: '409 plan_required' },
  locked: { read: '409 agency_locked', edit: '409 agency_locked', paid: '409 agency_locked' },
};

/** A workbook is a zip file, whose text has to be unpacked to be searched. */
function readable({ text, bytes }) {
  if (!text.startsWith('PK')) return text;
  return Object.values(unzipSync(bytes))
    .map((part) => Buffer.from(part))
    .join();
}

const leaked = (reply, hidden) => hidden.filter((mark) => readable(reply).includes(mark));

async function attempt(world, name, caller, before = () => undefined) {
  const entry = CASES[name];
  const input = await entry.input?.(world.ours, caller, world);
  await before();
  const reply = await caller.send(name, input);
  const succeeded = reply.status < 300;
  const refusal = `${reply.status} ${reply.body?.error}`;
  return { reply, succeeded, outcome: succeeded || entry.allowed?.includes(refusal) ? IN : refusal };
}

/** Calls each chosen route as every kind of caller, and in every plan state. Reads share one world. */
export function checkRoutes(isChosen) {
  let server, world;
  beforeAll(async () => {
    server = await startTestServer();
    world = await seedWorld(server);
  });
  afterAll(() => server.close());

  async function renew(caller?) {
    const isTheirs = caller?.userId === world.theirs.owner.userId;
    world = await seedWorld(server, isTheirs ? undefined : world.theirs);
  }

  async function checkCallers({ name, endpoint }, entry) {
    let anySuccess = false;
    for (const [label, { of, expected, hidden }] of Object.entries(CALLERS)) {
      const caller = await of(world);
      const { reply, succeeded, outcome } = await attempt(world, name, caller);
      expect.soft(outcome, label).toBe(expected(entry, endpoint));
      expect.soft(leaked(reply, hidden(world, endpoint)), label).toEqual([]);
      anySuccess ||= succeeded;
      if (entry.destroys && succeeded) await renew(caller);
    }
    return anySuccess;
  }

  /** A refusal holds no records, so a route that never succeeds has not been searched for leaks. */
  async function checkSuccess({ name }, entry) {
    const caller = (await entry.caller?.(world.ours, world)) ?? world.ours.owner;
    const reply = await caller.send(
      name,
      await (entry.rightInput ?? entry.input)?.(world.ours, caller, world),
    );
    expect.soft(reply.status, `it must really succeed for someone: ${reply.body?.error}`).toBeLessThan(400);
    expect.soft(leaked(reply, marksOf(world.theirs))).toEqual([]);
    await renew();
  }

  async function checkPlans({ name }, entry) {
    for (const [state, refusals] of Object.entries(REFUSED_BY_PLAN)) {
      const { owner, agent } = world.ours;
      const caller = (await entry.caller?.(world.ours, world)) ?? (entry.who === 'member' ? agent : owner);
      const enter = (plan) => setPlan(server, owner.agencyId, plan, { seats: 10 });
      const { succeeded, outcome } = await attempt(world, name, caller, () => enter(state));
      expect.soft(outcome, state).toBe(refusals[entry.plan] ?? IN);
      await (entry.destroys && succeeded ? renew() : enter('active'));
    }
  }

  test.each(ROUTES.filter((route) => CASES[route.name] && isChosen(route)))(
    '$name answers each caller as their place and the plan allow, and shows nothing foreign',
    async (route) => {
      const entry = CASES[route.name];
      if (route.endpoint.method !== 'GET') await renew();
      if (!(await checkCallers(route, entry))) await checkSuccess(route, entry);
      if (entry.plan) await checkPlans(route, entry);
    },
  );
}
