import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editsBetween, overwrittenBy } from '../edits';

const value = fc.constantFrom(null, 0, '', 'a', ['a'], ['a', 'b'], [], { days: 7 }, { days: 8 });
const record = fc.record({ name: value, topics: value, rule: value }, { noNullPrototype: true });
const overTheWire = (edits) => JSON.parse(JSON.stringify(edits));

test('of two people who edit one record, each keeps their change or the second is refused', () => {
  fc.assert(
    fc.property(record, record, record, (start, theirs, mine) => {
      const edits = overTheWire(editsBetween(start, mine));
      const clashes = Object.keys(start).filter(
        (name) => new Set([start[name], theirs[name], mine[name]]).size === 3,
      );
      expect(Object.keys(overwrittenBy(edits, theirs))).toEqual(clashes);
      for (const name of Object.keys(start))
        expect({ ...theirs, ...edits }[name]).toEqual(mine[name] === start[name] ? theirs[name] : mine[name]);
    }),
  );
});

test('an edit that does not say what it started from is never refused', () => {
  expect(overwrittenBy({ name: 'Mine' }, { name: 'Theirs' })).toEqual({});
});

test('a refusal shows no stored field that the edit does not send', () => {
  expect(overwrittenBy({ was: { inviteCode: 'guess' } }, { inviteCode: 'SECRET' })).toEqual({});
});

test('the order of keys is no change', () => {
  expect(editsBetween({ rule: { days: 7, hours: 10 } }, { rule: { hours: 10, days: 7 } })).toEqual({
    was: {},
  });
});
