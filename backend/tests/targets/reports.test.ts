import { LANGUAGES } from '@agency/core/text/languages';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { translatorFor } from '../../src/reports/labels';
import { inventedRoster } from '../../src/sample/invented-creators';
import { exportName, exportRows } from '../../src/sample/invented-export';
import { importFiles } from '../imports/exports';
import { freshServer } from '../support/fresh-server';
import { dailyReadings, reading, seedAgency, seedAgent, seedCreators, seedReadings } from '../support/seed';
import { csv } from './support';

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

test('the CSV states each figure, and leaves unknown ones empty', async () => {
  const { owner, ids } = await setUp();
  await owner.call('setTargets', {
    body: { month: '2027-04', targets: [{ creatorId: ids[0], daysTarget: 8, hoursTarget: 20 }] },
  });
  const { chance } = await owner.call('getCreator', { params: { id: ids[0] } });
  const { headers, text } = await owner.send('getCreatorsCsv');
  expect(headers.get('content-disposition')).toBe('attachment; filename="creators-2027-04.csv"');
  expect(text.split('\r\n').slice(0, 2)).toEqual([
    '\ufeffHandle,Name,Creator ID,Agent,Target,Diamonds,% of target,Pace,Projected,Required daily,Last month,LIVE days,LIVE hours,Tier,Status,Figures through,At risk,Days without LIVE,Chance (%),To keep tier,Daily to keep tier,To next tier,Daily for next tier,Ranked up,Days target,Days pace,Hours target,Hours pace,Not in the export since',
    `ana,"Ána; ""A"", آنا",'${ID},Amy,30000,10000,33.3,On pace,30000,952,,6,12.5,,Active,2027-04-10,No,0,${Math.round(chance * 1000) / 10},0,,90000,4286,No,8,Still possible,20,On pace,`,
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
  expect(agents.data.slice(1).map((row) => row.slice(0, 7))).toEqual([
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

test('a creator who is at risk through silence is reported so, as on screen', async () => {
  const { server, owner } = await setUp();
  await seedCreators(server, owner, [
    { handle: 'quiet', target: 50, readings: dailyReadings('2027-04-01', [9, 9, 9, 9, 9, 9, 0, 0, 0]) },
  ]);
  const row = (await csv(owner, 'getCreatorsCsv')).find(({ Handle }) => Handle === 'quiet');
  expect(row).toMatchObject({
    '% of target': '108',
    Pace: 'At risk',
    'At risk': 'Yes',
    'Days without LIVE': '3',
  });
});

test("an agent's reports leave out the creators whom they only cover", async () => {
  const { owner, amy, ben } = await setUp();
  const reports = async () => [await csv(ben, 'getCreatorsCsv'), await csv(ben, 'getAgentsCsv')];
  const before = await reports();
  const body = { coverId: ben.membershipId, from: '2027-04-10', through: '2027-04-20' };
  await owner.call('setCover', { params: { id: amy.membershipId }, body });
  expect((await ben.call('listCreators')).creators).toHaveLength(3);
  expect(await reports()).toEqual(before);
});

test('the report by agent has goals and bonuses, and says when a bonus rests on final figures', async () => {
  const { server, owner, amy, ben, ids } = await setUp();
  const month = '2027-04';
  await owner.call('setAllBonusRules', { body: { rule: { type: 'percent_of_diamonds', value: '0.5' } } });
  await owner.call('setGoal', { body: { month, agentId: amy.membershipId, diamondsGoal: 38_000 } });
  await owner.call('setGoal', { body: { month, agentId: null, diamondsGoal: 30_000 } });
  const [hers, , , total] = await csv(owner, 'getAgentsCsv');
  expect(hers).toMatchObject({
    Goal: '38000',
    '% of goal': '28.7',
    'Goal pace': 'Behind',
    Bonus: '163.50',
    Currency: 'GBP',
    'Bonus rests on': 'Projection',
  });
  expect(total).toMatchObject({ Goal: '30000', 'Goal pace': 'On pace', Bonus: '171.00' });
  expect((await owner.send('getAgentsCsv', { query: { locale: 'de' } })).text).toContain(';163,50;GBP;');

  await owner.call('removeAgent', { params: { id: ben.membershipId } });
  server.clock.set('2027-05-02T09:00:00Z');
  await seedReadings(
    server,
    owner,
    Object.fromEntries(ids.slice(0, 3).map((id) => [id, [reading('2027-04-30', 20_000)]])),
  );
  const closed = await csv(owner, 'getAgentsCsv', { month });
  expect(closed[0]).toMatchObject({
    'Reached their target': '1',
    'Goal pace': 'Reached',
    Bonus: '200.00',
    'Bonus rests on': 'Final figures',
  });
  expect(closed[2]).toMatchObject({
    Agent: 'Ben',
    Bonus: '7.50',
    'Bonus rests on': 'Projection on leaving, 2027-04-10',
  });
});

test('a report made in any language can be edited and loaded back in another', async () => {
  const { owner, ids } = await setUp();
  const load = async (bytes) => {
    const { targets, problems, unsure } = await owner.call('previewTargetFile', {
      files: [{ name: 'report', bytes }],
    });
    expect([targets.length, problems, unsure]).toEqual([2 + AWKWARD.length, [], false]);
    return targets.filter((edit) => edit.diamondsTarget !== edit.expected);
  };
  const activity = { creatorId: ids[0], daysTarget: 8, hoursTarget: 20 };
  await owner.call('setTargets', { body: { month: '2027-04', targets: [activity] } });
  const edited = [
    { ...activity, diamondsTarget: 33_000, expected: 30_000, expectedDays: 8, expectedHours: 20 },
  ];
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

test('a roster of real shape, nameless creators included, is reported whole and loads back', async () => {
  const now = new Date('2027-04-10T12:00:00Z');
  const owner = await seedAgency(await freshServer());
  const rows = exportRows(
    inventedRoster({ size: 100, asOf: '2027-04-09' }),
    { from: '2027-04-01', through: '2027-04-09' },
    now,
  );
  await importFiles(owner, { name: `${exportName(now)}.csv`, bytes: rows.join('\n') });
  const { creators } = await owner.call('listCreators');
  const nameless = creators.filter(({ handle }) => handle === '');
  expect(new Set(nameless.map(({ status }) => status))).toEqual(new Set(['active', 'left']));
  const active = creators.flatMap(({ id, status }) => (status === 'active' ? id : []));
  await owner.call('setTargets', {
    body: { month: '2027-04', targets: active.map((creatorId) => ({ creatorId, diamondsTarget: 500 })) },
  });

  for (const month of ['2027-03', '2027-04', '2027-05']) {
    const query = { month };
    const { length } = (await owner.call('listCreators', { query })).creators;
    const [byCreator, byAgent] = await readWorkbook((await owner.send('getMonthWorkbook', { query })).bytes);
    expect([byCreator.data.length - 1, byAgent.data.at(-1)[1]]).toEqual([length, length]);
    expect(await csv(owner, 'getCreatorsCsv', query)).toHaveLength(length);
    expect((await csv(owner, 'getAgentsCsv', query)).at(-1).Creators).toBe(String(length));
  }
  for (const report of ['getMonthWorkbook', 'getCreatorsCsv']) {
    const files = [{ name: 'report', bytes: (await owner.send(report)).bytes }];
    const { targets, problems } = await owner.call('previewTargetFile', { files });
    expect([targets.map(({ creatorId }) => creatorId).sort(), problems]).toEqual([active.sort(), []]);
  }
});
