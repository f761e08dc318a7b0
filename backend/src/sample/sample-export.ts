import { addDays, firstDayOf, monthOf, utcDay } from '@agency/core/calendar/dates';
import writeWorkbook from 'write-excel-file/node';
import { inventedRoster, type InventedCreator } from './invented-creators';
import { exportName, exportRows } from './invented-export';

export const SAMPLE_SIZE = 40;

/** The creators of the sample export and of the stand-in portal, so that the two agree. */
export function sampleRoster(now: Date, size = SAMPLE_SIZE): InventedCreator[] {
  return inventedRoster({ size, asOf: firstDayOf(monthOf(utcDay(now.getTime()))) });
}

/** A 41-column workbook of invented creators, from the 1st to yesterday. */
export async function sampleExport(now: Date, size = SAMPLE_SIZE): Promise<{ name: string; bytes: Buffer }> {
  const through = addDays(utcDay(now.getTime()), -1);
  const rows = exportRows(sampleRoster(now, size), { from: firstDayOf(monthOf(through)), through }, now);
  return { name: `${exportName(now)}.xlsx`, bytes: await writeWorkbook(rows).toBuffer() };
}
