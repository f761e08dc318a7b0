import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SHOWN_PACES } from '../../pace/display';
import { countViews, filterRoster, UNASSIGNED, VIEWS } from '../filter';
import { SORT_KEYS, sortOfView, sortRoster, tiersAmong } from '../sort';
import { anyCreatorInPeriod, APRIL_10, creatorWith } from '../../../tests/support/creators';

const roster = [
  creatorWith({ handle: 'slow', diamonds: 5000, agentId: 'a', tier: '2' }),
  creatorWith({ handle: 'slower', diamonds: 0, neverLive: true, tier: '10' }),
  creatorWith({ handle: 'quiet', diamonds: 12_000, silent: true, agentId: 'b', tier: '2' }),
  creatorWith({ handle: 'close', diamonds: 8500, agentId: 'a', tier: '9' }),
  creatorWith({ handle: 'done', diamonds: 30_000, agentId: 'a' }),
  creatorWith({ handle: 'free', target: null, agentId: 'b' }),
  creatorWith({ handle: 'gone', target: null, status: 'left', neverLive: true, agentId: 'b' }),
];
const handles = (filter, period = APRIL_10) =>
  sortRoster(filterRoster(roster, filter, period), sortOfView(filter.view)).map(({ handle }) => handle);

test.each([
  [{ view: 'at_risk' }, ['slower', 'slow', 'quiet']],
  [{ view: 'behind' }, ['close']],
  [{ view: 'within_reach' }, ['quiet', 'close']],
  [{ view: 'no_target' }, ['free']],
  [{ view: 'never_live' }, ['slower']],
  [{ pace: 'at_risk' }, ['slow', 'slower']],
  [{ agent: UNASSIGNED }, ['slower']],
  [{ agent: 'a', tier: '2', search: 'SLO' }, ['slow']],
])('%j lists %j', (filter, expected) => {
  expect(handles(filter)).toEqual(expected);
});

test('leavers stay out of the default list, until they are searched for', () => {
  expect(handles({ view: 'all' })).not.toContain('gone');
  expect(handles({ view: 'all', search: 'go' })).toEqual(['gone']);
  expect(handles({ agent: 'b' })).toContain('gone');
});

const days = (liveDays, openDays) => ({ daysTarget: 8, liveDays, openDays });
const hours = (liveMinutes, hoursTarget) => ({ liveMinutes, hoursTarget });
const joined = (joinedOn) => ({ joinedOn });
const earned = (diamonds, rest = {}) => ({ diamonds, ...rest });

// Each view with those whom it lists, in order, and then some whom it leaves out.
test.each([
  ['at_risk', [earned(100), { quietDays: 13 }], [{ quietDays: 14 }, earned(100, { unlisted: true })]],
  [
    'slipping',
    [earned(9000, { quietDays: 13 }), earned(50, { quietDays: 3 })],
    [{ quietDays: 2 }, { quietDays: 14 }],
  ],
  ['dormant', [{ quietDays: 14 }], [{ quietDays: 13 }, { quietDays: 40, status: 'left' }]],
  ['within_reach', [earned(400_000, { target: 1_200_000 }), earned(13, { target: 15 })], [earned(30_000)]],
  ['near_tier', [earned(95_352), earned(60_000)], [earned(10_000), earned(99_000, { status: 'left' })]],
  [
    'days_hours',
    [days(1, 7), days(7, 7), hours(900, 20)],
    [days(0, 7), days(8, 7), hours(1200, 20), hours(0, 700)],
  ],
  ['new', [joined('2027-03-11'), joined('2027-04-09')], [joined('2027-03-10'), joined(null)]],
  ['gone', [earned(2, { unlisted: true }), earned(1, { status: 'left' })], [{}]],
])('the view %s', (view, listed, leftOut) => {
  const creators = [...listed, ...leftOut].map((given, index) =>
    creatorWith({ handle: `${index}`, ...given }),
  );
  const shown = sortRoster(filterRoster([...creators].reverse(), { view }, APRIL_10), sortOfView(view));
  expect(shown).toEqual(creators.slice(0, listed.length));
});

test('follow-ups are listed where they are known', () => {
  expect(handles({ view: 'follow_ups' })).toEqual([]);
  expect(handles({ view: 'follow_ups' }, { ...APRIL_10, followUps: new Set(['free']) })).toEqual(['free']);
});

test('nobody is behind or within reach once the month is over', () => {
  const past = { month: '2027-04', today: '2027-05-01' };
  expect(handles({ view: 'within_reach' }, past)).toEqual([]);
  expect(handles({ pace: 'awaiting' }, past)).toEqual(['quiet', 'close', 'slow', 'slower']);
  expect(handles({ view: 'awaiting' }, past)).toEqual(['done', 'quiet', 'free', 'close', 'slow', 'slower']);
});

test('tiers are ordered as numbers', () => {
  expect(tiersAmong(roster)).toEqual(['2', '9', '10']);
});

const anyRoster = fc.uniqueArray(
  anyCreatorInPeriod.map(({ creator }) => creator),
  { selector: ({ id }) => id, maxLength: 30 },
);

test('each count is the length of its list, and every creator has exactly one pace', () => {
  fc.assert(
    fc.property(anyRoster, (creators) => {
      const counts = countViews(creators, APRIL_10);
      for (const view of VIEWS) expect(filterRoster(creators, { view }, APRIL_10)).toHaveLength(counts[view]);
      expect(SHOWN_PACES.flatMap((pace) => filterRoster(creators, { pace }, APRIL_10))).toHaveLength(
        creators.length,
      );
    }),
  );
});

test('a sort keeps everyone and does not depend on the order they came in', () => {
  fc.assert(
    fc.property(anyRoster, fc.constantFrom(...SORT_KEYS), fc.boolean(), (creators, key, descending) => {
      const sorted = sortRoster(creators, { key, descending });
      expect(new Set(sorted)).toEqual(new Set(creators));
      expect(sortRoster([...creators].reverse(), { key, descending })).toEqual(sorted);
    }),
  );
});

test('unknown values come last in both directions', () => {
  fc.assert(
    fc.property(anyRoster, fc.boolean(), (creators, descending) => {
      const values = sortRoster(creators, { key: 'target', descending }).map(({ target }) => target);
      const known = values.filter((value) => value !== null).sort((a, b) => (descending ? b - a : a - b));
      expect(values.slice(0, known.length)).toEqual(known);
    }),
  );
});
