import { daysFrom } from '@agency/core/calendar/dates';
import { expect, test } from 'vitest';
import { inventedRoster } from '../src/sample/invented-creators';
import { inventedTotals } from '../src/sample/invented-days';
import { exportName, exportRows } from '../src/sample/invented-export';
import { freshServer } from './support/fresh-server';
import { liveThrough } from './support/mornings';

test('on a roster of real shape, the list is fresh, keeps promises and catches large creators falling silent', async () => {
  const roster = inventedRoster({ size: 230, asOf: '2027-04-30' });
  const march = daysFrom('2027-03-01', '2027-03-31');
  const lastMonth = new Map(roster.map((creator) => [creator.id, inventedTotals(creator, march).diamonds]));

  const seen = await liveThrough(await freshServer(), {
    month: '2027-04',
    agentCount: 2,
    exportThrough: (through, now) => ({
      name: `${exportName(now)}.csv`,
      bytes: exportRows(roster, { from: '2027-04-01', through }, now).join('\n'),
    }),
    targetOf: ({ portalCreatorId }) => Math.max(1_000, lastMonth.get(portalCreatorId) ?? 0),
  });

  expect(seen.items).toBeGreaterThan(800);
  expect(seen.repeats / seen.items).toBeLessThanOrEqual(0.15);
  expect(seen.followUps).toEqual([true, true, true, true]);
  expect(seen.fallingSilent.length).toBeGreaterThan(3);
  expect(seen.fallingSilent).not.toContain(false);
  expect(seen.mostDormant).toBe(2);
}, 180_000);
