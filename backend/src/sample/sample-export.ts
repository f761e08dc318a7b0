import {
  addDays,
  addMonths,
  daysBetween,
  daysFrom,
  firstDayOf,
  monthOf,
  utcDay,
  type Day,
} from '@agency/core/calendar/dates';
import writeWorkbook from 'write-excel-file/node';
import { INVENTED_CREATORS, inventedCreator, inventedDay } from './invented-creators';

const READ_HEADERS = [
  'Data period',
  'Creator ID',
  "Creator's username",
  'Group',
  'Creator Network manager',
  'Join time',
  'Days since joining',
  'Diamonds',
  'LIVE duration',
  'Valid go LIVE days',
  'New followers',
  'LIVE streams',
  'Diamonds last month',
  'LIVE duration (hours) last month',
  'Valid go LIVE days last month',
];
/** The real file has 24 further columns that are not read. Their names here are made up in its style. */
const OTHER_HEADERS = [
  'Diamonds',
  'LIVE duration',
  'Valid go LIVE days',
  'New followers',
  'LIVE streams',
  'Matches',
].flatMap((subject) => [
  `${subject} - Vs. last month`,
  `${subject} - Percentage achieved`,
  `${subject} from matches`,
  `${subject} from multi-guest`,
]);

function totalsOver(
  index: number,
  days: Day[],
  now: number,
): { diamonds: number; minutes: number; valid: number } {
  const totals = { diamonds: 0, minutes: 0, valid: 0 };
  for (const day of days) {
    const { diamonds, liveMinutes, validDay } = inventedDay(index, day, now);
    totals.diamonds += diamonds;
    totals.minutes += liveMinutes;
    totals.valid += Number(validDay);
  }
  return totals;
}

function durationText(minutes: number): string {
  return `${Math.floor(minutes / 60)}h ${minutes % 60}m 0s`;
}

/** A 41-column export of invented creators, from the 1st to yesterday, as the portal would name and fill it. */
export async function sampleExport(
  now: Date,
  creators = INVENTED_CREATORS,
): Promise<{ name: string; bytes: Buffer }> {
  const today = utcDay(now.getTime());
  const through = addDays(today, -1);
  const from = firstDayOf(monthOf(through));
  const days = daysFrom(from, through);
  const lastMonthDays = daysFrom(firstDayOf(addMonths(monthOf(through), -1)), addDays(from, -1));

  const rows = Array.from({ length: creators }, (_, index) => {
    const { id, handle, manager, joinedOn } = inventedCreator(index, today);
    if (joinedOn > through) return [];
    const month = totalsOver(index, days, now.getTime());
    const last = totalsOver(index, joinedOn < from ? lastMonthDays : [], now.getTime());
    return [
      ...[`${from} ~ ${through}`, id, handle, 'Not in a group', manager, `${joinedOn} 09:30:00 (UTC+0)`],
      ...[daysBetween(joinedOn, through), month.diamonds, durationText(month.minutes), month.valid],
      ...[
        Math.round(month.diamonds / 90),
        month.valid + 1,
        last.diamonds,
        durationText(last.minutes),
        last.valid,
      ],
      ...OTHER_HEADERS.map((_, column) => Math.round(month.diamonds / (column + 7))),
      month.diamonds > last.diamonds ? 'Ranked up' : '-',
      '-',
    ].map(String);
  });
  const headers = [...READ_HEADERS, ...OTHER_HEADERS, 'Tier status', 'Status'];
  const time = now.toISOString().slice(0, 16).replace('T', ' ').replace(/[-:]/g, '_');
  const bytes = await writeWorkbook([headers, ...rows.filter((row) => row.length > 0)]).toBuffer();
  return { name: `Creator data ${time} UTC+0.xlsx`, bytes };
}
