import fc from 'fast-check';
import { expect, test } from 'vitest';
import { freshServer } from '../support/fresh-server';
import { seedAgency } from '../support/seed';
import { diamondsOf, exportOf, leaver, portalId, row } from './exports';
import { storedState } from './set-up';

const DAYS = [1, 2, 3, 4, 5, 6];
const date = (day) => `2027-04-0${day}`;
const someDay = fc.constantFrom(...DAYS, Infinity, Infinity);

const person = fc
  .record({
    joinsOn: fc.constantFrom(0, 0, 0, 2, 3),
    staysFor: someDay,
    awayFor: someDay,
    leavesAs: fc.constantFrom('named', 'renamed', 'nameless', 'vanished'),
    renamesOn: someDay,
    namelessOn: fc.subarray(DAYS, { maxLength: 2 }),
    earnedLastMonth: fc.boolean(),
    earns: fc.array(fc.nat(9), { minLength: DAYS.length, maxLength: DAYS.length }),
  })
  .map(({ staysFor, awayFor, ...rest }) => {
    const quitsOn = Math.max(rest.joinsOn, 1) + staysFor;
    return { ...rest, quitsOn, returnsOn: quitsOn + awayFor };
  });

/** Each person earns in a unit of their own, so that no two have the same total by chance. */
function earned({ id, joinsOn, quitsOn, returnsOn, leavesAs, earns }, from, through) {
  const lastDay = leavesAs === 'vanished' ? quitsOn - 1 : quitsOn;
  return DAYS.filter((day) => day >= Math.max(from, joinsOn) && day <= through)
    .filter((day) => day <= lastDay || day >= returnsOn)
    .reduce((sum, day) => sum + earns[day - 1] * 60 ** id, 0);
}

function rowOf(one, from, day) {
  const { id, joinsOn, quitsOn, returnsOn, leavesAs } = one;
  const name = `p${id}${Math.min(day, quitsOn - 1) >= one.renamesOn ? '_new' : ''}`;
  const diamonds = earned(one, from, day);
  const lastMonth = from > 1 ? '-' : one.earnedLastMonth && joinsOn === 0 ? 7000 + id : 0;
  if (day < joinsOn) return null;
  if (day >= quitsOn && day < returnsOn) {
    const handle = { named: name, renamed: `gone${id}`, nameless: '' }[leavesAs];
    return leavesAs === 'vanished' || from > quitsOn ? null : leaver(handle, diamonds, { lastMonth });
  }
  const joined = day >= returnsOn ? date(returnsOn) : joinsOn > 0 ? date(joinsOn) : '2026-01-01';
  return row(id, one.namelessOn.includes(day) ? '' : name, diamonds, { joined, lastMonth });
}

/** Whether the files alone show whose the leaver's row is. */
function isToldApart(one, singleDays) {
  if (one.quitsOn > DAYS.length || one.leavesAs === 'vanished') return true;
  if (!singleDays && one.earnedLastMonth && one.joinsOn === 0) return true;
  return one.leavesAs === 'named' && !one.namelessOn.includes(one.quitsOn - 1);
}

test('any history, in either rhythm, gives the true totals, and undo walks all the way back', async () => {
  const server = await freshServer();
  const people = fc
    .array(person, { minLength: 2, maxLength: 5 })
    .map((list) => list.map((one, id) => ({ ...one, id })));
  const steady = row(9, 'steady', 0);

  await fc.assert(
    fc.asyncProperty(people, fc.boolean(), fc.boolean(), async (everyone, singleDays, ownerAnswers) => {
      const owner = await seedAgency(server);
      const recordOf = (creators, { id }) =>
        creators.find((creator) => creator.portalCreatorId === portalId(id));
      const applied = [];
      let creators = [];
      for (const day of DAYS) {
        const from = singleDays ? day : 1;
        const listed = everyone.filter((one) => rowOf(one, from, day));
        const rows = [...listed.map((one) => rowOf(one, from, day)), steady];
        const before = await storedState(server, owner);
        const files = [exportOf(`${date(from)} ~ ${date(day)}`, rows)];
        const { id, questions } = await owner.call('previewImport', { files });
        const matches = questions.map(({ creator, rows: options }) => ({
          creatorId: creator.id,
          row:
            options.find((option) => recordOf(creators, listed[option.row - 2])?.id === creator.id)?.key ??
            null,
        }));
        await owner.call('applyImport', { params: { id }, body: ownerAnswers ? { matches } : {} });
        applied.unshift({ id, before });

        ({ creators } = await owner.call('listCreators'));
        const known = everyone.filter((one) => ownerAnswers || isToldApart(one, singleDays));
        for (const one of known) expect(recordOf(creators, one)?.diamonds ?? 0).toBe(earned(one, 1, day));
        if (singleDays || known.length === everyone.length) {
          expect(await diamondsOf(owner)).toBe(everyone.reduce((sum, one) => sum + earned(one, 1, day), 0));
        }
      }
      for (const { id, before } of applied) {
        await owner.call('undoImport', { params: { id } });
        expect(await storedState(server, owner)).toEqual(before);
      }
    }),
    { numRuns: 25 },
  );
});
