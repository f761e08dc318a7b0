import { expect, test } from 'vitest';
import { dailyReadings, seedAgency, seedAgent, seedCreators } from '../backend/tests/support/seed';
import { wholeThread } from '../backend/tests/support/sockets';
import { labelsOf } from './support/labels';
import { browserApp, expectPage, settled } from './support/app';

const labels = labelsOf('en');
const app = browserApp({ onDisk: true });

const kept = (page) => page.evaluate(() => Object.values(localStorage).join(''));

test('with the server down, a restarted app shows lists and unvisited creators, and queues writing', async () => {
  const owner = await seedAgency(app.server);
  const agent = await seedAgent(app.server, owner);
  const readings = dailyReadings('2027-04-01', new Array(10).fill(1000));
  const creators = Array.from({ length: 30 }, (_, index) => ({
    handle: `star${index}`,
    agent,
    target: 30_000,
    readings,
  }));
  const creatorId = (await seedCreators(app.server, owner, creators)).sort().at(-1);
  await agent.call('createNote', {
    body: { creatorId, date: '2027-04-08', topics: ['Lighting'], actions: '' },
  });

  const first = await app.device({ as: agent });
  const requests = [];
  first.on('request', (request) => requests.push(new URL(request.url()).pathname));
  await first.goto('/today');
  await expect.poll(() => kept(first), { timeout: 60_000 }).toContain('Lighting');
  await expect
    .poll(() => first.evaluate(async () => !!(await caches.match('/'))), { timeout: 60_000 })
    .toBe(true);
  expect(requests.filter((path) => path.startsWith('/api/creators/'))).toEqual([]);
  await app.server.stop();
  await expectPage(first.getByText('You are offline')).toBeVisible();
  const page = await first.context().newPage();
  await first.close();

  for (const address of ['/today', '/creators', '/chat', '/pipeline', '/bonus', `/creator/${creatorId}`]) {
    await page.goto(address);
    await settled(page);
    await expectPage(page.getByText(/offline/i).first()).toBeVisible();
    await expectPage(page.getByRole('main').getByText(labels.states.offlineHelp), address).toHaveCount(0);
  }
  await expectPage(page.getByText('952').first()).toBeVisible();

  await page.goto(`/creator/${creatorId}?tab=notes`);
  await expectPage(page.getByTestId('note')).toContainText('Lighting');
  await page.getByRole('button', { name: 'New note' }).click();
  await page.getByLabel('Agreed actions').fill('Written on the train');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectPage(page.getByTestId('note').first()).toContainText('Pending');
  await page.goto(`/chat/${creatorId}`);
  for (const text of ['First', 'Second']) {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
  }
  await page.reload();
  await expectPage(page.getByText('Pending')).toHaveCount(2);

  await app.server.resume();
  await expectPage(page.getByText('Pending')).toHaveCount(0);
  expect((await wholeThread(agent, creatorId)).map(({ body }) => body)).toEqual(['First', 'Second']);
  const { notes } = await agent.call('listNotes', { params: { id: creatorId } });
  expect(notes.map(({ actions }) => actions)).toEqual(['Written on the train', '']);
  await expect.poll(() => kept(page), { timeout: 30_000 }).not.toContain('queuedAt');
});
