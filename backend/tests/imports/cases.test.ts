import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { freshServer } from '../support/fresh-server';
import { seedAgency } from '../support/seed';
import { diamondsOf } from './exports';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const { cases } = JSON.parse(fixture('cases.json').toString());

async function expectRoster(owner, { month, creators: expected, unnamedRows = 0, agencyDiamonds }) {
  const roster = (await owner.call('listCreators', { query: { month } })).creators;
  const creators = roster.filter(({ handle }) => handle !== '');
  expect(roster.length - creators.length).toBeLessThanOrEqual(unnamedRows);
  if (agencyDiamonds) expect(await diamondsOf(owner, month)).toBe(agencyDiamonds);
  expect(creators.map(({ handle }) => handle).sort()).toEqual(Object.keys(expected));
  for (const creator of creators) {
    const { days = {}, ...fields } = expected[creator.handle];
    expect(creator).toMatchObject(fields);
    const stats = await owner.call('getCreatorStats', { params: { id: creator.id } });
    expect(Object.fromEntries(stats.days.map(({ date, diamonds }) => [date, diamonds]))).toMatchObject(days);
  }
}

async function ownerOn(today) {
  return seedAgency(await freshServer({ now: `${today}T12:00:00Z` }));
}

test.each(cases)('$name: $about', async (sample) => {
  const owner = await ownerOn(sample.today);
  for (const name of sample.files) {
    const { status, body } = await owner.send('previewImport', { files: [{ name, bytes: fixture(name) }] });
    if (sample.refused && name === sample.files.at(-1))
      expect([status, body.error]).toEqual([422, sample.refused]);
    else await owner.call('applyImport', { params: { id: body.id } });
  }
  await expectRoster(owner, sample);
});

test.each(cases.filter(({ files, refused }) => files.length > 1 && !refused))(
  '$name: the same as one import',
  async (sample) => {
    const owner = await ownerOn(sample.today);
    const files = sample.files.map((name) => ({ name, bytes: fixture(name) }));
    const { id } = await owner.call('previewImport', { files });
    await owner.call('applyImport', { params: { id } });
    await expectRoster(owner, sample);
  },
);
