import { expect, test } from 'vitest';
import { seedAgency, seedAgent } from '../backend/tests/support/seed';
import { connectAs } from '../backend/tests/support/sockets';
import { browserApp, settled } from './support/app';

const app = browserApp();

test('a read mark that waits on the device is sent, though the socket opens before anything is drawn', async () => {
  const owner = await seedAgency(app.server);
  const agent = await seedAgent(app.server, owner);
  await (await connectAs(app.server, owner)).say(owner.agencyId, 'Morning');
  const unread = async (): Promise<number> => (await agent.call('listThreads')).threads[0].unread;
  const { user } = await agent.call('getAccount');
  const page = await app.open('/today', { as: agent });
  await settled(page);
  expect(await unread()).toBe(1);

  const mark = `user:${user.id}:read:${agent.membershipId}:${owner.agencyId}`;
  await page.evaluate((key) => localStorage.setItem(key, '1'), mark);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await page.reload();
  await expect.poll(unread, { timeout: 30_000 }).toBe(0);
});
