import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freshServer } from '../../support/fresh-server';
import { seedAgency, signInAgain } from '../../support/seed';
import { testClock } from '../../support/server';
import { startAppStore } from './app-store';
import { startGooglePlay } from './google-play';

/** A server whose every store address is a local one, with an agency that has no plan yet. */
export async function withStores(name) {
  const folder = await mkdtemp(join(tmpdir(), 'agency-stores-'));
  const clock = testClock();
  const stores = {
    app_store: await startAppStore(clock, folder),
    google_play: await startGooglePlay(clock, folder),
  };
  const env = { ...stores.app_store.env, ...stores.google_play.env };
  onTestFinished(() =>
    Promise.all([...Object.values(stores).map((store) => store.close()), rm(folder, { recursive: true })]),
  );
  const server = await freshServer({ clock, env });
  const owner = await seedAgency(server, { plan: 'none' });

  async function send(receipt, as = owner) {
    const reply = await (
      await signInAgain(server, as)
    ).send('verifySubscription', { body: { store: name, receipt } });
    await server.services.settled();
    return reply.status === 200 ? reply.body : `${reply.status} ${reply.body.error}`;
  }

  async function agencyAt(instant = clock(), as = owner) {
    clock.set(instant);
    await server.runJobs();
    return (await signInAgain(server, as)).call('getAgency');
  }

  async function subscribe(seats, options) {
    const purchase = await stores[name].buy(owner.agencyId, seats, options);
    await send(purchase.receipt);
    return purchase;
  }

  return { server, env, stores, store: stores[name], owner, send, agencyAt, subscribe };
}
