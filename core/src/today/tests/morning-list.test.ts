import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../../calendar/dates';
import { dayAfterRest } from '../actions';
import { needsAttention } from '../appearances';
import { morningListOf } from '../morning-list';

const TODAY = '2027-04-11';

const missed = { kind: 't14', dueDate: TODAY, met: false };
const risky = { pace: 'at_risk', atRisk: true, diamonds: 8_000, projected: 24_000 };
const quiet = (quietDays) => ({ quietDays, atRisk: true });

function candidate(id, figures = {}, rest = {}) {
  const creator = {
    id,
    status: 'active',
    unlisted: false,
    newSince: null,
    diamonds: 10_000,
    diamondsAtClose: null,
    lastMonthDiamonds: null,
    figuresThrough: '2027-04-10',
    finishedThrough: '2027-04-10',
    quietThrough: '2027-04-10',
    quietDays: 0,
    target: 30_000,
    projected: 30_000,
    pace: 'on_pace',
    atRisk: false,
    neverLive: false,
    ...figures,
  };
  return { creator, milestones: [], followUps: [], appearances: [], ...rest };
}

function shown(date, rest = {}) {
  const blank = { backOn: null, quietThrough: null, milestoneDue: null, milestoneVerdict: null };
  return { date, reason: 'at_risk', status: 'open', ...blank, ...rest };
}
const done = (date, rest = {}) => shown(date, { status: 'done', backOn: dayAfterRest(date, false), ...rest });
const snoozed = (date, backOn, rest = {}) => shown(date, { status: 'snoozed', backOn, ...rest });

const listOf = (candidates, today = TODAY) =>
  morningListOf(candidates, { today, firstFiguresOn: '2027-04-01' });
const idsIn = (candidates, today?) => listOf(candidates, today).actions.map(({ creator }) => creator.id);
const several = (count, name, figures, rest?) =>
  Array.from({ length: count }, (_, n) => candidate(`${name}${n}`, figures, rest));

test('each creator gets one item at their highest priority, with the other reasons as tags', () => {
  const { actions } = listOf([
    candidate('fine'),
    candidate('follow', {}, { followUps: ['2027-04-09'] }),
    candidate('behind', { pace: 'behind' }),
    candidate('new', { pace: 'behind' }, { milestones: [missed] }),
    candidate('slipping', quiet(13), { followUps: [TODAY] }),
    candidate('dormant', { ...risky, ...quiet(14) }),
    candidate('gone', { status: 'left' }, { milestones: [missed], followUps: [TODAY] }),
    candidate('unlisted', { unlisted: true, quietDays: 5 }, { milestones: [missed] }),
  ]);
  expect(actions.map(({ creator, reason, priority, tags }) => [creator.id, reason, priority, tags])).toEqual([
    ['slipping', 'at_risk', 100, ['no_live_3_days', 'follow_up']],
    ['new', 'milestone_due', 80, ['behind_pace']],
    ['behind', 'behind_pace', 60, []],
    ['dormant', 'no_live_3_days', 50, []],
    ['follow', 'follow_up', 40, []],
  ]);
});

describe('within a priority, the most diamonds that contact could win come first', () => {
  test('the usual day counts for the days left, and for no more than a mere shortfall', () => {
    expect(
      idsIn([
        candidate('never', { ...quiet(5), diamonds: 0, neverLive: true }),
        candidate('nothing', { ...quiet(5), diamonds: 0 }),
        candidate('6,000 short', risky),
        candidate('hopeless, 100 a day', { ...risky, diamonds: 1_000, projected: 3_000 }),
        candidate('quiet, 400 a day', { ...quiet(3), diamonds: 4_000 }),
        candidate('quiet, 500 a day last month', { ...quiet(10), diamonds: 0, lastMonthDiamonds: 15_500 }),
      ]),
    ).toEqual([
      'quiet, 500 a day last month',
      'quiet, 400 a day',
      '6,000 short',
      'hopeless, 100 a day',
      'nothing',
      'never',
    ]);
  });

  test("a month's last day still counts seven", () => {
    const short = candidate('3,500 short', { ...risky, projected: 26_500, diamonds: 8_800 });
    expect(idsIn([short, candidate('quiet', { ...quiet(3), diamonds: 6_000 })], '2027-04-30')[0]).toBe(
      'quiet',
    );
  });
});

test('what is due gets its place before any other, and the list is still shown by priority', () => {
  const { actions, more } = listOf([
    ...several(25, 'risky', risky),
    candidate('follow', {}, { followUps: [TODAY] }),
    candidate('milestone', {}, { milestones: [missed] }),
    candidate('back', {}, { appearances: [snoozed('2027-04-10', TODAY, { reason: 'behind_pace' })] }),
    candidate('newly', { ...quiet(3), diamonds: 0 }),
    candidate(
      'told',
      { ...quiet(4), diamonds: 0 },
      { appearances: [shown('2027-04-10', { quietThrough: '2027-04-09' })] },
    ),
  ]);
  expect(actions.slice(-4).map(({ creator }) => creator.id)).toEqual([
    'newly',
    'milestone',
    'back',
    'follow',
  ]);
  expect(actions.at(-2)).toMatchObject({ reason: 'behind_pace', returned: true, cleared: true });
  expect([actions.length, more]).toEqual([20, 10]);
});

test('promises keep their places on a first day, when every slipping creator is due', () => {
  const list = idsIn([...several(30, 'slipping', quiet(5)), candidate('follow', {}, { followUps: [TODAY] })]);
  expect(list).toContain('follow');
});

test('the dormant get two places, of which one that is due takes the first', () => {
  const dormant = several(5, 'dormant', quiet(20));
  expect(listOf(dormant)).toMatchObject({ actions: { length: 2 }, more: 3 });
  expect(idsIn([...dormant, candidate('promised', quiet(20), { followUps: [TODAY] })])).toEqual([
    'dormant0',
    'promised',
  ]);
});

describe('after Done', () => {
  const daysListed = (figures, mark) =>
    [1, 3, 4, 14, 15].filter(
      (days) => idsIn([candidate('a', figures, { appearances: [mark] })], addDays(mark.date, days)).length,
    );

  test('a creator rests for three days, or fourteen if dormant', () => {
    expect(daysListed(risky, done(TODAY))).toEqual([4, 14, 15]);
    expect(daysListed(quiet(20), done(TODAY, { backOn: dayAfterRest(TODAY, true) }))).toEqual([15]);
  });

  test.each([
    ['a follow-up', risky, { followUps: [TODAY] }],
    ['a milestone', risky, { milestones: [missed] }],
    ['a new silence', quiet(3), {}],
    ['having been listed since', risky, { appearances: [done('2027-04-09'), shown('2027-04-10')] }],
  ])('%s ends the rest', (_, figures, rest) => {
    expect(idsIn([candidate('a', figures, { appearances: [done('2027-04-10')], ...rest })])).toEqual(['a']);
  });

  test.each([
    ['the same silence', '2027-04-08', []],
    ['a silence that late figures show to be a new one', '2027-04-05', ['a']],
  ])('%s', (_, quietThrough, ids) => {
    expect(
      idsIn([candidate('a', quiet(5), { appearances: [done('2027-04-10', { quietThrough })] })]),
    ).toEqual(ids);
  });
});

test('a snooze holds through a silence and the follow-up that it put off, but not a later one', () => {
  const appearances = [snoozed('2027-04-05', '2027-04-20')];
  expect(idsIn([candidate('a', quiet(3), { appearances, followUps: ['2027-04-05'] })])).toEqual([]);
  expect(idsIn([candidate('a', {}, { appearances, followUps: ['2027-04-05', '2027-04-10'] })])).toEqual([
    'a',
  ]);
});

test('a snoozed item waits for someone who was away on its day, and comes back once', () => {
  const appearances = [snoozed('2027-04-05', '2027-04-08')];
  expect(idsIn([candidate('a', {}, { appearances })])).toEqual(['a']);
  expect(idsIn([candidate('a', {}, { appearances: [...appearances, shown('2027-04-09')] })])).toEqual([]);
});

test('the list holds at most 20, and depends neither on the order given nor on what is marked today', () => {
  const kind = fc.constantFrom(risky, { pace: 'behind' }, quiet(4), quiet(30));
  const person = fc.record({ kind, diamonds: fc.nat(5), follow: fc.nat(9), marked: fc.boolean() });
  fc.assert(
    fc.property(fc.array(person, { maxLength: 80, size: 'max' }), (people) => {
      const all = people.map(({ kind, diamonds, follow }, index) =>
        candidate(`c${index}`, { ...kind, diamonds: diamonds * 100 }, { followUps: follow ? [] : [TODAY] }),
      );
      const list = listOf(all);
      const ids = idsIn(all);
      expect(ids.length).toBeLessThanOrEqual(20);
      expect(ids.length + list.more).toBe(all.length);
      expect(listOf([...all].reverse())).toEqual(list);
      const marked = all.map((each, index) =>
        people[index].marked && ids.includes(each.creator.id)
          ? { ...each, appearances: [done(TODAY)] }
          : each,
      );
      expect(listOf(marked)).toEqual(list);
    }),
  );
});

describe('a milestone due on 11 April', () => {
  const unknown = { ...missed, met: null };
  const carried = (milestoneVerdict) => ({ milestoneDue: TODAY, milestoneVerdict });

  test.each([
    ['the day before', missed, '2027-04-10', [], false],
    ['missed, on the day', missed, TODAY, [], true],
    ['undecided, on the day', unknown, TODAY, [], true],
    ['undecided, the day after', unknown, '2027-04-12', [], false],
    ['met', { ...missed, met: true }, TODAY, [], false],
    ['missed, six days on', missed, '2027-04-17', [], true],
    ['missed, a week on', missed, '2027-04-18', [], false],
    [
      'snoozed on its last day',
      missed,
      '2027-04-18',
      [snoozed('2027-04-17', '2027-04-18', carried('missed'))],
      true,
    ],
    ['snoozed until later', missed, '2027-04-12', [snoozed(TODAY, '2027-04-18', carried('missed'))], false],
    ['done yesterday', missed, '2027-04-12', [done(TODAY, carried('missed'))], false],
    ['done while undecided, and still so', unknown, '2027-04-12', [done(TODAY, carried('undecided'))], false],
    ['done while undecided, and missed', missed, '2027-04-20', [done(TODAY, carried('undecided'))], true],
  ])('%s', (_, milestone, today, earlier, listed) => {
    expect(needsAttention(milestone, { today, firstFiguresOn: TODAY }, earlier)).toBe(listed);
  });

  test("is not listed when the agency's first figures came later", () => {
    expect(needsAttention(missed, { today: '2027-04-12', firstFiguresOn: '2027-04-12' }, [])).toBe(false);
  });
});
