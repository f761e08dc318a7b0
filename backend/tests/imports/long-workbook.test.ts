import { columnsRead } from '@agency/core/imports/columns';
import { readExport } from '@agency/core/imports/export-file';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { sheetsOf } from '../../src/files/sheets';
import { sampleExport } from '../../src/sample/sample-export';

// A long workbook is read without the columns that the export does not use.

const NOW = new Date('2027-04-10T12:00:00Z');
const SHEET = 'xl/worksheets/sheet1.xml';
const context = { fileName: 'export.xlsx', now: NOW.getTime(), choices: new Map() };
const { bytes: sample } = await sampleExport(NOW, 80);
const cells = (await sheetsOf(sample))[0].map((row) => row.cells);

const narrowed = (bytes) => sheetsOf(bytes, (top) => columnsRead(top, context.choices));

function edited(edit) {
  const parts = unzipSync(sample);
  return zipSync({ ...parts, [SHEET]: strToU8(edit(strFromU8(parts[SHEET]))) });
}

test('only the thirteen columns in use are read to the end', async () => {
  const [table] = await narrowed(sample);
  expect(table[1].cells).toEqual(cells[1]);
  expect(table.at(-1).cells.filter((cell) => cell !== '')).toHaveLength(13);
});

test('it reads as the whole does, wherever its header and columns are', async () => {
  const arranged = fc.record({
    order: fc.shuffledSubarray([...cells[0].keys()], { minLength: 41 }),
    emptyRows: fc.constantFrom(0, 2, 57, 58, 70),
    sheets: fc.constantFrom(['data'], ['data'], ['cover', 'data'], ['data', 'cover'], ['data', 'data']),
  });
  await fc.assert(
    fc.asyncProperty(arranged, async ({ order, emptyRows, sheets }) => {
      const above = [['Creator data'], ...Array.from({ length: emptyRows }, () => [null])];
      const data = [...above, ...cells.map((row) => order.map((column) => row[column]))];
      const bytes = await writeWorkbook(
        sheets.map((kind, index) => ({ sheet: `${kind}${index}`, data: kind === 'data' ? data : above })),
      ).toBuffer();
      const read = readExport(await narrowed(bytes), context);
      expect(read).toEqual(readExport(await sheetsOf(bytes), context));
      expect(read.reports[0].listings).toHaveLength(80);
    }),
    { numRuns: 20 },
  );
});

test('cells written in other ways are read as well', async () => {
  const strings = cells.flat();
  let place = 0;
  const inline = edited((xml) =>
    xml.replace(/<c (r="\w+")[^>]*><v>\d+<\/v><\/c>/g, (_, address) => {
      const attributes = place % 2 ? `${address} t="inlineStr"` : `t="inlineStr" ${address}`;
      return `<c ${attributes}><is><t>${strings[place++]}</t></is></c>`;
    }),
  );
  expect(place).toBe(strings.length);
  expect(readExport(await narrowed(inline), context)).toEqual(readExport(await sheetsOf(sample), context));
});

test('a far cell is refused below the top rows too', async () => {
  const far = '<row r="1048576"><c r="H1048576"><v>1</v></c></row></sheetData>';
  await expect(narrowed(edited((xml) => xml.replace('</sheetData>', far)))).rejects.toThrow(/spans more/);
});
