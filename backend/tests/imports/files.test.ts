import { readFileSync } from 'node:fs';
import { LIMITS } from '@agency/core/contract/limits';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { up as upgradeChoices } from '../../src/db/migrations/017-sources';
import { sheetsOf } from '../../src/files/sheets';
import { seedAgency } from '../support/seed';
import { startTestServer } from '../support/server';
import { exportOf, importFiles, rosterOf } from './exports';

const workbook = readFileSync(new URL('fixtures/first-file-1.xlsx', import.meta.url));
const SHEET = 'xl/worksheets/sheet1.xml';

let server;
let owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await seedAgency(server);
});
afterAll(() => server.close());

async function refusalOf(...contents) {
  const { status, body } = await owner.send('previewImport', {
    files: contents.map((bytes) => ({ name: 'file', bytes })),
  });
  return [status, body.error, body.details?.what].filter(Boolean).join(' ');
}

/** `edits` changes the text of a workbook's parts, by their names. */
function edited(bytes, edits) {
  const parts = unzipSync(bytes);
  for (const [name, edit] of Object.entries(edits)) parts[name] = strToU8(edit(strFromU8(parts[name])));
  return zipSync(parts, { level: 1 });
}

const withRows = (rows) => edited(workbook, { [SHEET]: (xml) => xml.replace('</sheetData>', `${rows}$&`) });

describe('what is not a table', () => {
  test.each([
    ['an empty file', ''],
    ['UTF-16 text', Buffer.from('\ufeffData period\tDiamonds', 'utf16le')],
    ['Windows-1252 text', Buffer.from('Período dos dados;Nome do criador;Diamantes', 'latin1')],
    ['an old .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['a zip of something else', zipSync({ 'notes.txt': strToU8('hello') })],
    ['half a workbook', workbook.subarray(0, workbook.length / 2)],
    [
      'a quote that never closes',
      exportOf('2027-04-09', [
        { handle: 'a', diamonds: 1, status: '"' },
        { handle: 'b', diamonds: 1 },
      ]).bytes,
    ],
  ])('%s is unreadable', async (_, bytes) => expect(await refusalOf(bytes)).toBe('422 unreadable_file'));

  test('a request without a file says so', async () => {
    expect(await refusalOf()).toBe('400 invalid_request');
    expect(await owner.outcome('previewImport', { body: {} })).toBe('400 invalid_request');
  });
});

test.each([
  ['Donn%C3%A9es%202027_04_10%2009_15%20UTC%2B0.csv', 'Données 2027_04_10 09_15 UTC+0.csv'],
  ['100% données.csv', '100% données.csv'],
])('a file sent as %s is called %s', async (sent, name) => {
  const files = [exportOf('2027-04-09', [{ handle: 'a', diamonds: 1 }], sent)];
  expect((await owner.call('previewImport', { files })).files).toMatchObject([{ name }]);
});

describe('limits', () => {
  const rows = (first, count) =>
    Array.from({ length: count }, (_, index) => ({
      id: first + index,
      handle: `c${first + index}`,
      diamonds: 1,
    }));

  test('10 MB a file, and 100 files', async () => {
    expect(await refusalOf(Buffer.alloc(LIMITS.uploadBytes + 1, 'a'))).toBe('413 too_large');
    expect(await refusalOf(...new Array(101).fill('a'))).toBe('413 too_large files');
  });

  test('100 MB unpacked, whatever size the workbook declares', async () => {
    const honest = Buffer.from(
      zipSync({ [SHEET]: Buffer.alloc(LIMITS.unpackedBytes + 1, '<a/>'.padEnd(10_000)) }, { level: 1 }),
    );
    const lying = Buffer.from(honest);
    lying.writeUInt32LE(1000, 22);
    lying.writeUInt32LE(1000, lying.lastIndexOf('PK\x01\x02') + 24);
    expect(await refusalOf(honest)).toBe('413 too_large unpacked');
    expect(await refusalOf(lying)).toBe('413 too_large unpacked');
  });

  test('a sheet that is vast but nearly empty', async () => {
    expect(await refusalOf(withRows('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'))).toBe(
      '413 too_large cells',
    );
    expect(await refusalOf(withRows('<row r="4000000000"/>'))).toBe('413 too_large rows');
    expect(await refusalOf(withRows('<row><c r="A4000000000"/></row>'))).toBe('413 too_large rows');
    expect(await refusalOf(','.repeat(3_000_000))).toBe('413 too_large cells');
  });

  test.each([
    ['spaces', ' '.repeat(3_000_000)],
    ['a comment', `<!--${'<c/>'.repeat(800_000)}-->`],
    ['empty elements', '<x/>'.repeat(6_000_000)],
  ])('a small workbook padded with %s is refused for that', async (_, padding) => {
    expect(await refusalOf(withRows(padding))).toBe('413 too_large padding');
  });

  test('a far cell that holds only a format is no reason to refuse', async () => {
    expect((await sheetsOf(withRows('<row r="90000"><c r="XFD90000" s="0"/></row>')))[0]).toHaveLength(3);
  });

  test('10,000 creators, in a file and in the agency', async () => {
    const bytesOf = (list) => exportOf('2027-04-09', list).bytes;
    expect(await refusalOf(bytesOf(rows(0, LIMITS.creators)))).toBe('200');
    expect(await refusalOf(bytesOf(rows(0, LIMITS.creators + 1)))).toBe('413 too_large creators');
    expect(await refusalOf(bytesOf(rows(0, 6000)), bytesOf(rows(6000, 4001)))).toBe('413 too_large creators');
  });
});

describe('a file that was saved again', () => {
  test.each([',', ';', '\t'])(
    'with %j between cells, under a title that has the others',
    async (delimiter) => {
      const lines = [
        'March, April; and May',
        'Totals, by creator',
        '',
        ['Period', 'Name', 'Hours'].join(delimiter),
        ['x', '"a,b;c"', '"1,5"'].join(delimiter),
      ];
      expect((await sheetsOf(Buffer.from(lines.join('\r\n'))))[0].at(-1)).toEqual({
        number: 5,
        cells: ['x', 'a,b;c', '1,5'],
      });
    },
  );

  test.each([
    ['1900 dates', '', 46_451.25],
    ['Excel’s 1904 dates', '<workbookPr date1904="1"/>', 44_989.25],
    ['LibreOffice’s 1904 dates', '<workbookPr date1904="true"/>', 44_989.25],
  ])('with a typed date and duration, in %s', async (_, properties, date) => {
    const typed = await writeWorkbook([
      [
        { value: date, format: 'dd/mm/yyyy' },
        { value: (90 * 3600 + 172) / 86_400, format: '[h]:mm:ss' },
      ],
    ]).toBuffer();
    const bytes = edited(typed, {
      'xl/workbook.xml': (xml) => xml.replace(/<workbook [^>]*>/, `$&${properties}`),
    });
    expect((await sheetsOf(bytes))[0][0].cells).toEqual(['2027-03-05T06:00:00.000Z', '90h 2m 52s']);
  });

  test('with a chart on a tab before the table', async () => {
    const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/chartsheet';
    const bytes = edited(workbook, {
      'xl/workbook.xml': (xml) => xml.replace('<sheets>', '$&<sheet name="Chart" sheetId="9" r:id="rId99"/>'),
      'xl/_rels/workbook.xml.rels': (xml) =>
        xml.replace(
          '</Relationships>',
          `<Relationship Id="rId99" Type="${type}" Target="chartsheets/sheet1.xml"/>$&`,
        ),
    });
    expect(await sheetsOf(bytes)).toEqual([[], ...(await sheetsOf(workbook))]);
  });

  test('with typed cells, where the ID has become a number', async () => {
    await importFiles(
      owner,
      exportOf('2027-04-04', [{ id: '7123456789012345678', handle: '12345', diamonds: 1 }]),
    );
    const bytes = await writeWorkbook([
      [
        'Data period',
        'Creator ID',
        "Creator's username",
        'Join time',
        'Diamonds',
        'LIVE duration (hours) last month',
      ],
      [
        '2027-04-01 ~ 2027-04-09',
        Number('7123456789012345678'),
        12345,
        { value: new Date('2026-06-05T02:07:59Z'), format: 'dd/mm/yyyy' },
        12_500,
        4.1,
      ],
    ]).toBuffer();
    await importFiles(owner, { name: 'typed.xlsx', bytes });
    expect(Object.values(await rosterOf(owner))).toMatchObject([
      { portalCreatorId: '7123456789012345678', diamonds: 12_500, joinedOn: '2026-06-05' },
    ]);
    expect((await rosterOf(owner, '2027-03'))[12345].liveMinutes).toBe(246);
  });
});

test('columns mapped in an earlier version still hold, and no longer hide the group', async () => {
  const mapper = await seedAgency(server);
  const earlier = { 'when:': 'period', who: 'handle', gems: 'diamonds', group: null, agent: null };
  await server.write(mapper.agencyId, async ({ db }) => {
    const rows = Object.entries(earlier).map(([header, field]) => ({
      agencyId: mapper.agencyId,
      header,
      field,
    }));
    await db.insertInto('columnChoices').values(rows).execute();
    await upgradeChoices(db);
  });
  const files = [
    { name: 'own.csv', bytes: 'When:,Who,Gems,Group,Agent\n2027-04-01 ~ 2027-04-09,ana,5,North,x' },
  ];
  const [{ layout }] = (await mapper.call('previewImport', { files })).files;
  expect(layout.fields).toEqual(['period', 'handle', 'diamonds', 'group', null]);
});
