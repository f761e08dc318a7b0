import { expect, test } from 'vitest';
import { seedAgency, seedAgent, seedCreators } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';

// What every form gets from the form hook and the kit, tried on the forms for notes and recruits.

const app = browserApp();

test('a form follows the server, sends only its edits, and keeps its text through a conflict', async () => {
  const owner = await seedAgency(app.server);
  const agent = await seedAgent(app.server, owner);
  const [creatorId, otherId] = await seedCreators(app.server, owner, [
    { handle: 'luna', agent },
    { handle: 'sol' },
  ]);
  const note = { creatorId, date: '2027-04-08', topics: ['Light'], actions: 'Buy a lamp.' };
  const params = { id: (await agent.call('createNote', { body: note })).id };
  const ownerWrites = (actions) => owner.call('editNote', { params, body: { actions } });
  const page = await app.open(`/note/${params.id}/edit`, { as: agent });
  const [topics, actions] = [page.getByLabel('Topics'), page.getByLabel('Agreed actions')];
  const save = () => page.getByRole('button', { name: 'Save' }).click();

  await topics.fill('Light, Sound');
  await ownerWrites('Buy a lamp. And a stand.');
  await expectPage(actions).toHaveValue('Buy a lamp. And a stand.');
  await expectPage(topics).toHaveValue('Light, Sound');

  // Gaining a creator empties the cache, which must not close the form.
  await actions.fill('Mine');
  const reread = page.waitForResponse('**/api/offline/pages*');
  await owner.call('assignCreators', { body: { creatorIds: [otherId], agentId: agent.membershipId } });
  await reread;
  await ownerWrites('Theirs');
  await save();
  await expectPage(page.getByText('Someone else changed this')).toBeInViewport();
  await expectPage(page.getByText('Their version: Theirs')).toBeVisible();
  await expectPage(actions).toHaveValue('Mine');
  expect(await owner.call('getNote', { params })).toMatchObject({ topics: ['Light'], actions: 'Theirs' });

  await page.getByRole('button', { name: 'Use their version' }).click();
  await expectPage(actions).toHaveValue('Theirs');
  await expectPage(topics).toHaveValue('Light, Sound');

  await actions.fill('Mine after all');
  await ownerWrites('Theirs again');
  await save();
  await expectPage(page.getByText('Their version: Theirs again')).toBeVisible();
  const request = page.waitForRequest((sent) => sent.method() === 'PATCH');
  await save();
  expect(Object.keys((await request).postDataJSON()).sort()).toEqual(['actions', 'topics', 'was']);
  await expectPage(page.getByTestId('note')).toContainText('Mine after all');
  expect(await owner.call('getNote', { params })).toMatchObject({ topics: ['Light', 'Sound'] });

  await page.getByRole('button', { name: 'New note' }).click();
  await actions.fill('Call again');
  await page.getByLabel('Follow-up').last().pressSequentially('0420');
  await save();
  await expectPage(page.getByText('Enter the day, month and year.')).toBeInViewport();
  await page.getByLabel('Follow-up').last().fill('2027-04-20');
  await save();
  await expect
    .poll(async () => (await agent.call('listNotes', { params: { id: creatorId } })).notes, {
      timeout: 30_000,
    })
    .toMatchObject([{ followUp: '2027-04-20' }, { followUp: null }]);
});

test('a refused number says what is allowed, a slow save says so, and a failure comes into view', async () => {
  const owner = await seedAgency(app.server);
  const page = await app.open('/recruit/new', { as: owner });
  await page.setViewportSize({ width: 360, height: 480 });
  const field = (name) => page.getByRole('textbox', { name });
  const save = () => page.getByRole('button', { name: 'Save' }).click();
  await field(/^Name/).fill('\u200b');
  await field('Handle').fill('rae.live');
  await field('Followers').fill('-1');
  await field('LIVE days').fill('7.5');
  await save();
  await expectPage(field(/^Name/)).toBeFocused();
  await expectPage(page.getByText('Fill this in.')).toBeInViewport();
  await expectPage(page.getByText('Enter a whole number')).toHaveCount(2);
  await expectPage(page.getByText('Enter a whole number from 0 to 30.')).toBeVisible();

  await field(/^Name/).fill('Rae');
  await field('Followers').fill('1200');
  await field('LIVE days').fill('7');
  let fail;
  const hanging = new Promise((resolve) => (fail = resolve));
  await page.route('**/api/recruits', (route) => hanging.then(() => route.abort()));
  await save();
  await expectPage(page.getByText('Still saving')).toBeInViewport();
  const asksOnLeaving = () =>
    page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));
  expect(await asksOnLeaving()).toBe(true);
  await field(/^Name/).scrollIntoViewIfNeeded();
  fail();
  await expectPage(page.getByText('The server cannot be reached.')).toBeInViewport();
  await expectPage(page.getByText('Still saving')).toBeHidden();

  await page.unroute('**/api/recruits');
  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expectPage(page.getByRole('heading', { name: 'Rae' })).toBeVisible();
  expect((await owner.call('listRecruits')).recruits).toHaveLength(1);
  expect(await asksOnLeaving()).toBe(false);
});
