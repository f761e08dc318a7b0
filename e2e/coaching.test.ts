import { expect, test } from 'vitest';
import { seedAgency, seedAgent, seedCreators } from '../backend/tests/support/seed';
import { browserApp, expectPage, holdAnswer } from './support/app';

const app = browserApp();

async function seed() {
  const owner = await seedAgency(app.server);
  const agent = await seedAgent(app.server, owner, { displayName: 'Amir Agent' });
  const [creatorId] = await seedCreators(app.server, owner, [{ handle: 'luna', agent }]);
  return { owner, agent, creatorId, tab: `/creator/${creatorId}?tab=notes` };
}

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('an agent writes, edits and deletes a note, and its follow-up reaches the action list', async () => {
  const { agent, tab } = await seed();
  const page = await app.open(tab, { as: agent });
  await press(page, 'New note');
  await press(page, 'Save');
  await expectPage(page.getByText('Add a topic or an agreed action.')).toBeVisible();
  await page.getByLabel('Topics').fill('Schedule، Lighting, Schedule');
  await page.getByLabel('Date', { exact: true }).fill('2027-04-08');
  await page.getByLabel('Follow-up date').fill('2027-04-07');
  await press(page, 'Save');
  await expectPage(page.getByText("cannot be before the note's date")).toBeVisible();
  await page.getByLabel('Follow-up date').fill('2027-04-10');
  await press(page, 'Save');

  const note = page.getByTestId('note');
  await expectPage(note).toContainText('Amir Agent');
  await expectPage(note).toContainText('Follow-up due Apr 10');
  await expectPage(note.getByText('Schedule')).toHaveCount(1);
  expect((await agent.call('getToday')).actions).toMatchObject([{ reason: 'follow_up' }]);

  await press(page, 'Edit note');
  await page.getByLabel('Agreed actions').fill('Buy a ring light');
  await press(page, 'Save');
  await expectPage(note).toContainText('Buy a ring light');

  await press(page, 'Edit note');
  await expectPage(page.getByLabel('Agreed actions')).toHaveValue('Buy a ring light');
  await press(page, 'Delete');
  await press(page.getByRole('dialog').last(), 'Delete');
  await expectPage(page.getByText('No coaching notes yet')).toBeVisible();
});

test('an offline copy that set out before a note was written does not take it off the screen', async () => {
  const { agent, tab } = await seed();
  const page = await app.device({ as: agent });
  const handOver = await holdAnswer(page, '/api/offline/pages', () => page.goto(tab));
  await press(page, 'New note');
  await page.getByLabel('Topics').fill('Lighting');
  await press(page, 'Save');
  await expectPage(page.getByTestId('note')).toContainText('Amir Agent');
  // No later read can then put the note back.
  await page.route('**/api/creators/*/notes', (route) => route.abort());
  await handOver();
  expect(await page.getByTestId('note').count()).toBe(1);
});

test('editing a note without a connection says so and keeps the text', async () => {
  const { agent, creatorId } = await seed();
  const body = { creatorId, date: '2027-04-08', topics: ['Schedule'], actions: '' };
  const { id } = await agent.call('createNote', { body });
  const page = await app.open(`/note/${id}/edit`, { as: agent });
  await page.getByLabel('Agreed actions').fill('Start at eight');
  await page.context().setOffline(true);
  await press(page, 'Save');
  await expectPage(page.getByText('The server cannot be reached')).toBeVisible();
  await expectPage(page.getByLabel('Agreed actions')).toHaveValue('Start at eight');
});

test("editing keeps another's edit, and the form reopens offline with what was saved", async () => {
  const { owner, agent, creatorId } = await seed();
  const body = { creatorId, date: '2027-04-08', topics: ['Schedule'], actions: 'Start at eight.' };
  const params = { id: (await agent.call('createNote', { body })).id };
  const page = await app.open(`/note/${params.id}/edit`, { as: agent });
  await page.getByLabel('Topics').fill('Gifts');
  await owner.call('editNote', { params, body: { actions: 'Start at eight. Buy a light.' } });
  await press(page, 'Save');
  await expectPage(page.getByTestId('note')).toContainText(/Gifts.*Buy a light/);

  await page.context().setOffline(true);
  await press(page, 'Edit note');
  await expectPage(page.getByLabel('Topics')).toHaveValue('Gifts');
});

test('the notes of a deleted account remain, as "Former agent"', async () => {
  const { owner, agent, creatorId, tab } = await seed();
  await agent.call('createNote', {
    body: { creatorId, date: '2027-04-08', topics: ['Schedule'], actions: '' },
  });
  await agent.call('deleteAccount');
  const page = await app.open(tab, { as: owner });
  await expectPage(page.getByTestId('note')).toContainText('Former agent');
});
