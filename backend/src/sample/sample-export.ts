import { addDays, firstDayOf, monthOf, utcDay } from '@agency/core/calendar/dates';
import writeWorkbook from 'write-excel-file/node';
import { SAMPLE_SIZE, sampleRoster } from './invented-creators';
import { exportName, exportRows } from './invented-export';

/** A 41-column workbook of invented creators, from the 1st to yesterday. */
export async function sampleExport(now: Date, size = SAMPLE_SIZE): Promise<{ name: string; bytes: Buffer }> {
  const through = addDays(utcDay(now.getTime()), -1);
  const rows = exportRows(sampleRoster(now, size), { from: firstDayOf(monthOf(through)), through }, now);
  return { name: `${exportName(now)}.xlsx`, bytes: await writeWorkbook(rows).toBuffer() };
}
