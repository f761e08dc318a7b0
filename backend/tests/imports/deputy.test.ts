import { expect, test } from 'vitest';
import { seedDeputy } from '../support/seed';
import { diamondsOf, exportOf, leaver, rosterOf, row } from './exports';
import { setUp } from './set-up';

async function withDeputy() {
  const world = await setUp();
  const { server, owner, load } = world;
  const deputy = await seedDeputy(server, owner, { displayName: 'Dee Deputy' });
  await load('2027-04-04', [row(1, 'mine', 100), row(2, 'secret_a', 777_000), row(3, 'secret_b', 777_000)]);
  const roster = await rosterOf(owner);
  await owner.call('assignCreators', {
    body: { creatorIds: [roster.mine.id], agentId: deputy.membershipId },
  });
  return { ...world, deputy, roster };
}

test('a deputy loads everyone’s figures, sees only their own, and is named to the owner', async () => {
  const { owner, deputy, roster, undo } = await withDeputy();
  const rows = [row(1, 'mine', 150), row(2, 'secret_z', 666_000), row(4, 'secret_c', 0), leaver('', 777_001)];
  const { body: preview, text } = await deputy.send('previewImport', {
    files: [exportOf('2027-04-05', rows)],
  });
  expect(text).not.toMatch(/secret|77700|66600/);
  expect(preview).toMatchObject({
    creators: 1,
    files: [{ rows: 1 }],
    added: { count: 0 },
    lowered: { count: 0 },
    months: [{ before: 100, after: 150 }],
  });

  const params = { id: preview.id };
  expect(await deputy.outcome('applyImport', { params, body: { markLeft: [roster.mine.id] } })).toBe(
    '403 forbidden',
  );
  expect(await deputy.call('applyImport', { params })).toMatchObject({
    creators: 1,
    added: 0,
    canUndo: false,
  });
  expect((await rosterOf(owner)).secret_z.diamonds).toBe(666_000);
  const [record] = (await owner.call('listImports')).imports;
  expect(record).toMatchObject({ appliedBy: 'Dee Deputy', creators: 4, canUndo: true });
  await undo(record);
  expect(await diamondsOf(owner)).toBe(1_554_100);
});

test('a deputy’s refusals quote no cell, and the owner’s previews and imports are not theirs', async () => {
  const { deputy, preview, apply } = await withDeputy();
  const refusals = {
    bad_rows: exportOf('2027-04-05', [row(2, 'secret_a', 777_000), row(2, 'secret_a', 777_001)]),
    unknown_columns: { name: 'a.csv', bytes: 'Период,Имя,Алмазы\n2027-04-01 ~ 2027-04-05,secret_a,777000' },
    undated_lower: exportOf('2027-04-04', [row(2, 'secret_a', 5)]),
  };
  for (const [code, file] of Object.entries(refusals)) {
    const { body, text } = await deputy.send('previewImport', { files: [file] });
    expect(body.error).toBe(code);
    expect(text).not.toMatch(/secret|77700/);
  }
  const owners = await preview('2027-04-05', [row(2, 'secret_a', 777_001)]);
  const applyAsDeputy = () => deputy.outcome('applyImport', { params: { id: owners.id } });
  expect(await applyAsDeputy()).toBe('404 not_found');
  await apply(owners);
  expect(await applyAsDeputy()).toBe('404 not_found');
});
