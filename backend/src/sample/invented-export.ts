import { addDays, addMonths, daysBetween, daysFrom, firstDayOf, monthOf } from '@agency/core/calendar/dates';
import type { DataPeriod } from '@agency/core/imports/cells';
import { handleOn, type InventedCreator } from './invented-creators';
import { inventedTotals } from './invented-days';

const MEASURES = ['Diamonds', 'LIVE duration', 'Valid go LIVE days', 'New followers', 'LIVE streams'];
const FIRST_HEADERS = [
  ...['Data period', 'Creator ID', "Creator's username", 'Group', 'Creator Network manager', 'Join time'],
  ...['Days since joining', ...MEASURES],
];
const LAST_MONTH_HEADERS = [
  'Diamonds last month',
  'LIVE duration (hours) last month',
  'Valid go LIVE days last month',
];
/** The real file has 24 further columns that are not read. Their names here are made up in its style. */
const OTHER_HEADERS = [...MEASURES, 'Matches'].flatMap((subject) => [
  `${subject} - Vs. last month`,
  `${subject} - Percentage achieved`,
  `${subject} from matches`,
  `${subject} from multi-guest`,
]);

function durationText(minutes: number): string {
  return minutes === 0 ? '0s' : `${Math.floor(minutes / 60)}h ${minutes % 60}m 0s`;
}

/** The name, without its extension, that the portal gives an export taken at `now`. */
export function exportName(now: Date): string {
  return `Creator data ${now.toISOString().slice(0, 16).replace('T', ' ').replace(/[-:]/g, '_')} UTC+0`;
}

/**
 * The header and rows of a roster's export, as the portal would fill them at `now`. As there, only a period
 * from the 1st has last month's columns, and a leaver's row has no ID.
 */
export function exportRows(
  roster: readonly InventedCreator[],
  { from, through }: DataPeriod,
  now: Date,
): string[][] {
  const days = daysFrom(from, through);
  const first = firstDayOf(monthOf(from));
  const lastMonthDays = daysFrom(firstDayOf(addMonths(monthOf(from), -1)), addDays(first, -1));
  const listed = roster.filter(({ joinedOn, leftOn }) => joinedOn <= through && (leftOn ?? from) >= from);

  const rows = listed.map((creator) => {
    const { id, group, manager, joinedOn, leftOn, nameless } = creator;
    const hasLeft = leftOn !== null && leftOn <= through;
    const { diamonds, liveMinutes, liveDays } = inventedTotals(creator, days, now.getTime());
    const last = from === first ? inventedTotals(creator, lastMonthDays) : null;
    return [
      `${from} ~ ${through}`,
      hasLeft ? 'The creator has quit the network' : id,
      ...[nameless ? '' : handleOn(creator, through), group, manager],
      ...(hasLeft ? ['-', '-'] : [`${joinedOn} 09:30:00 (UTC+0)`, daysBetween(joinedOn, through)]),
      ...[
        diamonds,
        durationText(liveMinutes),
        liveDays,
        Math.round(diamonds / 90),
        Math.ceil(liveMinutes / 100),
      ],
      ...(last ? [last.diamonds, durationText(last.liveMinutes), last.liveDays] : []),
      ...OTHER_HEADERS.map((_, column) => Math.round(diamonds / (column + 7))),
      '-',
      hasLeft ? 'Quit' : '-',
    ].map(String);
  });
  const headers = [...FIRST_HEADERS, ...(from === first ? LAST_MONTH_HEADERS : []), ...OTHER_HEADERS];
  return [[...headers, 'Tier status', 'Status'], ...rows];
}
