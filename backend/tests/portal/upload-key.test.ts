import { expect, test } from 'vitest';
import { LIMITS } from '@agency/core/contract/limits';
import { exportOf, importFiles, rosterOf } from '../imports/exports';
import { clientFor } from '../support/client';
import { freshServer } from '../support/fresh-server';
import { seedAgency } from '../support/seed';

const file = (diamonds) => exportOf('2027-04-09', [{ id: 1, handle: 'ana', diamonds }], 'nightly.csv');

async function setUp() {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const { key, url } = await owner.call('createUploadKey');
  expect(url).toBe(`${server.url}/api/imports/automatic`);
  const refused = async () => (await owner.call('getFigureSources')).refusedUpload;
  return { server, owner, refused, script: clientFor(server, { token: key }) };
}

test('one request imports, and the owner sees it and can undo it', async () => {
  const { owner, script } = await setUp();
  const record = await script.call('importWithKey', { files: [file(700)] });
  expect((await rosterOf(owner)).ana.diamonds).toBe(700);
  expect((await owner.call('listImports')).imports).toEqual([{ ...record, appliedBy: null, canUndo: true }]);
  expect((await owner.call('getFigureSources')).uploadKey.lastUsedAt).toBe('2027-04-10T12:00:00.000Z');
});

test('the key can do nothing else, and nothing once replaced or revoked', async () => {
  const { server, owner, script } = await setUp();
  for (const name of ['listCreators', 'getAgency', 'listImports', 'createUploadKey']) {
    expect(await script.outcome(name)).toBe('401 unauthorized');
  }
  const next = clientFor(server, { token: (await owner.call('createUploadKey')).key });
  expect(await script.outcome('importWithKey', { files: [file(1)] })).toBe('401 unauthorized');
  await owner.call('revokeUploadKey');
  expect(await next.outcome('importWithKey', { files: [file(1)] })).toBe('401 unauthorized');
});

test('a refused file is shown to the owner until a good one arrives or it is dismissed', async () => {
  const { owner, script, refused } = await setUp();
  const mends = [
    () => script.call('importWithKey', { files: [file(1)] }),
    () => importFiles(owner, file(2)),
    () => owner.call('dismissRefusedUpload'),
  ];
  for (const mend of mends) {
    expect(await script.outcome('importWithKey', { files: [file('lots')] })).toBe('422 bad_rows');
    expect(await refused()).toMatchObject({ error: 'bad_rows', details: { fileName: 'nightly.csv' } });
    await mend();
    expect(await refused()).toBeNull();
  }
  const huge = { name: 'huge.csv', bytes: Buffer.alloc(LIMITS.uploadBytes + 1) };
  expect(await script.outcome('importWithKey', { files: [huge] })).toBe('413 too_large');
  expect(await refused()).toMatchObject({ error: 'too_large' });
});

test('an Idempotency-Key stands for its files, and only once they are in', async () => {
  const { owner, script } = await setUp();
  const headers = { 'idempotency-key': 'nightly' };
  const send = (upload) => script.outcome('importWithKey', { files: [upload], headers });
  const foreign = { name: 'foreign.csv', bytes: 'A,B,C\n2027-04-01 ~ 2027-04-08,ana,5' };
  expect(await send(foreign)).toBe('422 unknown_columns');
  const body = { headers: ['A', 'B', 'C'], fields: ['period', 'handle', 'diamonds'] };
  await owner.call('saveColumnChoices', { body });
  expect([await send(foreign), await send(file(700)), await send(file(700))]).toEqual(['200', '200', '200']);
  expect((await owner.call('listImports')).imports).toMatchObject([
    { fileNames: ['nightly.csv'] },
    { fileNames: ['foreign.csv'] },
  ]);

  await owner.call('previewImport', { files: [file(800)], headers });
  const { id } = await owner.call('previewImport', { files: [file(900)], headers });
  await owner.call('applyImport', { params: { id } });
  expect((await rosterOf(owner)).ana.diamonds).toBe(900);
});
