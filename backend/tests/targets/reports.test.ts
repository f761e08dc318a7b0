import { addMonths } from '@agency/core/calendar/dates';
import { LANGUAGES } from '@agency/core/text/languages';
import fc from 'fast-check';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { translatorFor } from '../../src/reports/labels';
import { freshServer } from '../support/fresh-server';
import { reading, seedAgency, seedAgent, seedCreators, seedReadings, signInAgain } from '../support/seed';

const ID = '7100000000000000011';
const AWKWARD = ['=2+5', '+1', '-x', '007', '1e5', 'may12', 'TRUE'];

async function setUp() {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const amy = await seedAgent(server, owner, { displayName: 'Amy' });
  const ben = await seedAgent(server, owner, { displayName: 'Ben' });
  const earned = (diamonds) => [reading('2027-04-10', diamonds, { liveMinutes: 750, liveDays: 6 })];
  const ana = { handle: 'ana', displayName: 'Ána; "A", آنا', portalCreatorId: ID };
  const ids = await seedCreators(server, owner, [
    { ...ana, agent: amy, target: 30_000, readings: earned(10_000) },
    { handle: 'mover', agent: amy, target: 1000, readings: earned(900) },
    { handle: 'joiner', agent: ben, readings: earned(500) },
    ...AWKWARD.map((handle) => ({ handle, target: 50 })),
  ]);
  return { server, owner, amy, ben, ids };
}

async function csv(caller, name, query = {}) {
  const { text } = await caller.send(name, { query });
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('the CSV states each figure, and leaves unknown ones empty', async () => {
  const { owner } = await setUp();
  const { headers, text } = await owner.send('getCreatorsCsv');
  expect(headers.get('content-disposition')).toBe('attachment; filename="creators-2027-04.csv"');
  expect(text.split('\r\n').slice(0, 2)).toEqual([
    '\ufeffHandle,Name,Creator ID,Agent,Target,Diamonds,% of target,Pace,Projected,Required daily,Last month,LIVE days,LIVE hours,Tier,Status,Figures through',
    `ana,"Ána; ""A"", آنا",'${ID},Amy,30000,10000,33.3,On pace,30000,952,,6,12.5,,Active,2027-04-10`,
  ]);
  const german = await owner.send('getCreatorsCsv', { query: { locale: 'de' } });
  expect(german.text).toContain(';Amy;30000;10000;33,3;');
});

test('LIVE hours are rounded down, as on screen', async () => {
  const { server, owner } = await setUp();
  const readings = [reading('2027-04-10', 1, { liveMinutes: 599 })];
  await seedCreators(server, owner, [{ handle: 'nearly', readings }]);
  const rows = await csv(owner, 'getCreatorsCsv');
  expect(rows.find((row) => row.Handle === 'nearly')['LIVE hours']).toBe('9.9');
});

test('text that a spreadsheet would run or convert stays text', async () => {
  const { owner } = await setUp();
  const handles = (await csv(owner, 'getCreatorsCsv')).map((row) => row.Handle);
  expect(handles.slice(3).sort()).toEqual(AWKWARD.map((handle) => `'${handle}`).sort());
  const [creators, agents] = await readWorkbook((await owner.send('getMonthWorkbook')).bytes);
  expect(creators.data[1].slice(2, 7)).toEqual([ID, 'Amy', 30_000, 10_000, 0.333]);
  expect(
    creators.data
      .slice(4)
      .map(([handle]) => handle)
      .sort(),
  ).toEqual(AWKWARD.toSorted());
  expect(agents.data.slice(1)).toEqual([
    ['Amy', 2, 10_900, 31_000, 10_900, 0.352, 32_700],
    ['Ben', 1, 500, null, null, null, 1500],
    ['Unassigned', 7, null, 350, null, null, null],
    ['Total', 10, 11_400, 31_350, 10_900, 0.348, 34_200],
  ]);
});

test('a past month credits the agent it ended with, and names nobody who has moved on', async () => {
  const { server, owner, amy, ben, ids } = await setUp();
  const [ana, mover, joiner] = ids;
  server.clock.set('2027-05-02T09:00:00Z');
  await owner.call('assignCreators', { body: { creatorIds: [mover], agentId: ben.membershipId } });
  await owner.call('assignCreators', { body: { creatorIds: [joiner], agentId: amy.membershipId } });
  const month = '2027-04';
  const lines = async (caller) =>
    (await csv(caller, 'getCreatorsCsv', { month })).map((row) => [
      row.Handle,
      row.Agent,
      row.Diamonds,
      row.Pace,
    ]);
  expect(await lines(amy)).toEqual([
    ['ana', 'Amy', '10000', 'Awaiting final figures'],
    ['joiner', '', '500', 'No target'],
    ['', 'Amy', '900', ''],
  ]);
  const workbook = await readWorkbook((await amy.send('getMonthWorkbook', { query: { month } })).bytes);
  expect(JSON.stringify(workbook)).not.toMatch(/mover|Ben|=2\+5/);
  const [credited] = await csv(owner, 'getAgentsCsv', { month });
  expect(credited).toMatchObject({ Agent: 'Amy', Creators: '2', Diamonds: '10900', Projected: '' });
  expect(await csv(amy, 'getAgentsCsv', { month })).toEqual([credited]);

  await seedReadings(server, owner, { [ana]: [reading('2027-04-30', 29_999)] });
  const [closed] = await csv(owner, 'getCreatorsCsv', { month });
  expect(closed).toMatchObject({ Pace: 'Missed', '% of target': '99.9' });
});

test('the reports agree with the list and the overview after any figures, targets, moves and month ends', async () => {
  const { server, ids, ...people } = await setUp();
  const step = fc.record({
    days: fc.constantFrom(0, 1, 12),
    creatorId: fc.constantFrom(...ids.slice(0, 4)),
    diamonds: fc.nat(50_000),
    target: fc.option(fc.integer({ min: 1, max: 50_000 })),
    agentId: fc.constantFrom(people.amy.membershipId, people.ben.membershipId, null),
  });
  const sum = (rows, column) => rows.reduce((total, row) => total + Number(row[column]), 0);
  for (const { days, creatorId, diamonds, target, agentId } of fc.sample(step, 16)) {
    server.clock.advance({ days });
    const [owner, amy] = [await signInAgain(server, people.owner), await signInAgain(server, people.amy)];
    const { today, month: open } = await owner.call('listCreators');
    await seedReadings(server, owner, { [creatorId]: [reading(today, diamonds)] });
    await owner.call('setTargets', {
      body: { month: open, targets: [{ creatorId, diamondsTarget: target }] },
    });
    await owner.call('assignCreators', { body: { creatorIds: [creatorId], agentId } });
    for (const [caller, month] of [owner, amy].flatMap((who) => [
      [who, open],
      [who, addMonths(open, -1)],
    ])) {
      const { creators } = await caller.call('listCreators', { query: { month } });
      const { totals } = await caller.call('getOverview', { query: { month } });
      const rows = await csv(caller, 'getCreatorsCsv', { month });
      expect(
        rows
          .filter((row) => row.Handle)
          .map((row) => [row.Handle.replace("'", ''), row.Diamonds, row.Target].join())
          .sort(),
      ).toEqual(creators.map((creator) => [creator.handle, creator.diamonds, creator.target].join()).sort());
      const credited = rows.filter((row) => row.Agent);
      const byAgent = (await csv(caller, 'getAgentsCsv', { month })).filter((row) => row.Agent !== 'Total');
      for (const lines of [credited, byAgent]) {
        expect([sum(lines, 'Diamonds'), sum(lines, 'Target')]).toEqual([
          totals.diamonds ?? 0,
          totals.target ?? 0,
        ]);
      }
    }
  }
});

test('a report made in any language can be edited and loaded back in another', async () => {
  const { owner, ids } = await setUp();
  const load = async (bytes) => {
    const { targets, problems } = await owner.call('previewTargetFile', {
      files: [{ name: 'report', bytes }],
    });
    expect([targets.length, problems]).toEqual([2 + AWKWARD.length, []]);
    return targets.filter((edit) => edit.diamondsTarget !== edit.expected);
  };
  const edited = [{ creatorId: ids[0], diamondsTarget: 33_000, expected: 30_000 }];
  for (const locale of LANGUAGES) {
    const { text } = await owner.send('getCreatorsCsv', { query: { locale } });
    expect(text).toContain(translatorFor(locale)('figures.target'));
    expect(await load(text.replace('30000', '33000')), locale).toEqual(edited);

    const { bytes } = await owner.send('getMonthWorkbook', { query: { locale } });
    expect(await load(bytes), locale).toEqual([]);
    const [{ data }] = await readWorkbook(bytes);
    data[1][4] *= 1.1;
    expect(await load(await writeExcelFile(data, { dateFormat: 'd/m/yy' }).toBuffer()), locale).toEqual(
      edited,
    );
  }
});
