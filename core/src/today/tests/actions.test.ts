import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { needsAttention, rankActions, type ActionMark, type Candidate } from '../actions';
import type { Creator } from '../../roster/api';
import type { Milestone } from '../../milestones/milestones';

const missed: Milestone = {
  kind: 't14',
  dueDate: '2027-04-11',
  criteria: { liveDays: 7, liveHours: 10 },
  liveDays: { least: 5, most: 5 },
  liveMinutes: { least: 700, most: 700 },
  met: false,
};

function candidate(id: string, figures: Partial<Creator> = {}, rest: Partial<Candidate> = {}): Candidate {
  const creator = {
    id,
    status: 'active',
    diamonds: 10_000,
    diamondsAtClose: null,
    figuresThrough: '2027-04-10',
    finishedThrough: '2027-04-10',
    target: 30_000,
    projected: 30_000,
    pace: 'on_pace',
    silent: false,
    atRisk: false,
    neverLive: false,
    ...figures,
  } as Creator;
  return { creator, milestone: null, followUpOn: null, ...rest };
}

const risky = { pace: 'at_risk', atRisk: true } as const;

test('each creator gets one item at their highest priority, with the other reasons as tags', () => {
  const { actions } = rankActions([
    candidate('fine'),
    candidate('follow', {}, { followUpOn: '2027-04-09' }),
    candidate('behind', { pace: 'behind' }),
    candidate('new', { pace: 'behind' }, { milestone: missed }),
    candidate('silent', { silent: true, atRisk: true }, { followUpOn: '2027-04-11' }),
    candidate('gone', { status: 'left' }, { milestone: missed, followUpOn: '2027-04-11' }),
  ]);
  expect(actions.map(({ creator, reason, priority, tags }) => [creator.id, reason, priority, tags])).toEqual([
    ['silent', 'at_risk', 100, ['no_live_3_days', 'follow_up']],
    ['new', 'milestone_due', 80, ['behind_pace']],
    ['behind', 'behind_pace', 60, []],
    ['follow', 'follow_up', 40, []],
  ]);
});

test('ties go to the larger shortfall, and those never LIVE come last', () => {
  const { actions } = rankActions([
    candidate('never', { ...risky, projected: 0, neverLive: true }),
    candidate('small', { ...risky, target: 1_000, projected: 100 }),
    candidate('large', { ...risky, projected: 24_000 }),
  ]);
  expect(actions.map(({ creator }) => creator.id)).toEqual(['large', 'small', 'never']);
});

test('the average leaves out a running day that has barely started', () => {
  const early = candidate('a', {
    ...risky,
    diamonds: 8_010,
    diamondsAtClose: 8_000,
    figuresThrough: '2027-04-11',
  });
  expect(rankActions([early]).actions[0]?.averageDaily).toBe(800);
});

test('the list holds at most 20, counts the rest, and does not depend on the order given', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5), { maxLength: 60, size: 'max' }), (levels) => {
      const all = levels.map((level, index) => candidate(`c${index}`, { ...risky, projected: level }));
      const list = rankActions(all);
      expect(list.actions).toHaveLength(Math.min(20, all.length));
      expect(list.actions.length + list.more).toBe(all.length);
      expect(rankActions([...all].reverse())).toEqual(list);
    }),
  );
});

describe('a milestone due on 11 April', () => {
  const unknown = { ...missed, met: null };
  const enough = { ...unknown, liveDays: { least: 7, most: null } };
  const mark = (date: string, status: ActionMark['status']) => [
    { date, status, milestoneDue: missed.dueDate },
  ];

  test.each([
    ['the day before', missed, '2027-04-10', [], false],
    ['missed, on the day', missed, '2027-04-11', [], true],
    ['undecided, on the day', unknown, '2027-04-11', [], true],
    ['undecided, the day after', unknown, '2027-04-12', [], false],
    ['undecided but already reached', enough, '2027-04-11', [], false],
    ['missed, six days on', missed, '2027-04-17', [], true],
    ['missed, a week on', missed, '2027-04-18', [], false],
    ['snoozed on its last day', missed, '2027-04-18', mark('2027-04-17', 'snoozed'), true],
    ['done today', missed, '2027-04-11', mark('2027-04-11', 'done'), true],
    ['done yesterday', missed, '2027-04-12', mark('2027-04-11', 'done'), false],
  ])('%s', (_, milestone, today, marks, listed) => {
    expect(needsAttention(milestone, { today, firstFiguresOn: '2027-04-11', marks })).toBe(listed);
  });

  test("is not listed when the agency's first figures came later", () => {
    expect(needsAttention(missed, { today: '2027-04-12', firstFiguresOn: '2027-04-12', marks: [] })).toBe(
      false,
    );
  });
});
