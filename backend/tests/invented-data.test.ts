import { daysFrom } from '@agency/core/calendar/dates';
import { readExport } from '@agency/core/imports/export-file';
import { expect, test } from 'vitest';
import { sheetsOf } from '../src/files/sheets';
import { inventedRoster } from '../src/sample/invented-creators';
import { inventedDay } from '../src/sample/invented-days';
import { sampleExport } from '../src/sample/sample-export';
import { shapeOf } from './support/roster-shape';

/** Around the figures of a real agency of 1,145: 59%, 4,374, 15%, 38%, 4%, 20% and 23%. */
const REAL_SHAPE = {
  topShare: [0.54, 0.66],
  medianMonth: [3_500, 5_600],
  earnNothing: [0.12, 0.18],
  silent: [0.34, 0.42],
  silentShare: [0.02, 0.07],
  dormant: [0.17, 0.24],
  bestDayShare: [0.2, 0.26],
};

test.each([
  [0, '2027-04'],
  [1, '2027-09'],
  [2, '2028-01'],
])('seed %i makes a roster of real shape in %s', (seed, month) => {
  const days = daysFrom(`${month}-01`, `${month}-30`);
  const members = inventedRoster({ size: 1_270, asOf: days[0], seed }).filter(({ leftOn }) => !leftOn);
  const shape = shapeOf(members.map((creator) => days.map((day) => inventedDay(creator, day))));
  for (const [fact, [least, most]] of Object.entries(REAL_SHAPE)) {
    expect(shape[fact], fact).toBeGreaterThan(least);
    expect(shape[fact], fact).toBeLessThan(most);
  }
});

test('an invented export is as untidy as a real one', async () => {
  const now = new Date('2027-04-18T09:15:00Z');
  const { name, bytes } = await sampleExport(now, 600);
  const { layout, figures } = readExport(await sheetsOf(bytes), {
    fileName: name,
    now: +now,
    choices: new Map(),
  });
  const [{ listings, ...period }] = figures;
  const count = (holds) => listings.filter(holds).length;
  expect(period).toMatchObject({ from: '2027-04-01', through: '2027-04-17', dated: true });
  expect({
    columns: layout.headers.length,
    leavers: count(({ left, portalCreatorId }) => left && !portalCreatorId),
    namelessLeavers: count(({ left, handle }) => left && !handle),
    namelessMembers: count(({ left, handle }) => !left && !handle),
    joiners: count(({ joinedOn }) => joinedOn >= '2027-04'),
    managers: new Set(listings.map(({ manager }) => manager)).size,
    groups: new Set(listings.map(({ group }) => group)).size,
  }).toEqual({
    columns: 41,
    leavers: 60,
    namelessLeavers: 12,
    namelessMembers: 6,
    joiners: 60,
    managers: 33,
    groups: 6,
  });
});
