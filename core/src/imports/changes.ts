import { addDays, addMonths, dayOfMonth, lastDayOf, monthOf, type Day, type Month } from '../calendar/dates';
import { MEASURES, prevailing, type Reading } from '../figures/readings';
import { CreatorRegister, stampOf, type CreatorFacts, type NewId } from './matching';
import { unusablePeriod } from './refusals';
import type { Amounts, DatedTotals, Listing, SourceFigures } from './source-figures';

export interface PlanInputs {
  known: readonly CreatorFacts[];
  /** The stored readings. Asked only about reports that start mid-month. */
  stored(creatorId: string, month: Month): readonly Reading[];
  importNumber: number | null;
  newId: NewId;
}

export interface CreatorChange {
  /** `null` for a new creator. */
  before: CreatorFacts | null;
  after: CreatorFacts;
}

/** Readings by month, then by creator. */
export type NewReadings = ReadonlyMap<Month, ReadonlyMap<string, readonly Reading[]>>;

/** The order in which reports must be added. Equals stay as uploaded. */
export function oldestFirst(reports: readonly SourceFigures[]): SourceFigures[] {
  return [...reports].sort(
    (one, other) => one.through.localeCompare(other.through) || one.takenAt - other.takenAt,
  );
}

export function startsMidMonth(report: SourceFigures): boolean {
  return dayOfMonth(report.from) > 1;
}

/** What a series of reports would do to an agency. Working it out changes nothing. */
export class FigureChanges {
  /** The creators whom any report lists. */
  readonly listed = new Set<string>();
  private readonly inputs: PlanInputs;
  private readonly register: CreatorRegister;
  private readonly added = new Map<Month, Map<string, Reading[]>>();
  private newest: Pick<SourceFigures, 'through' | 'takenAt'> | null = null;
  private listedInNewest = new Set<string>();

  constructor(inputs: PlanInputs) {
    this.inputs = inputs;
    this.register = new CreatorRegister(inputs.known, inputs.newId);
  }

  /** Throws a `FileRefusal` when the report cannot be used. */
  add(report: SourceFigures): void {
    // Several files may share the newest period, one for each group of creators.
    if (report.through !== this.newest?.through) this.listedInNewest = new Set();
    this.newest = report;
    const lastMonthEnd = lastDayOf(addMonths(monthOf(report.from), -1));

    for (const [id, listing] of this.register.match(report)) {
      this.listed.add(id);
      this.listedInNewest.add(id);
      const joinedOn = listing.joinedOn ?? this.register.creators.get(id)?.joinedOn ?? null;
      if (listing.lastMonth && (joinedOn === null || joinedOn <= lastMonthEnd)) {
        this.record(id, report, { through: lastMonthEnd, tier: null, tierMove: null, ...listing.lastMonth });
      }
      const countsFromZero = !startsMidMonth(report) || (joinedOn !== null && joinedOn >= report.from);
      const before = countsFromZero ? null : this.totalsBefore(id, listing, report);
      for (const totals of listing.totals) this.record(id, report, before ? sum(before, totals) : totals);
    }
  }

  readings(): NewReadings {
    return this.added;
  }

  has(creatorId: string): boolean {
    return this.register.creators.has(creatorId);
  }

  /** Active creators whom the newest report leaves out, unless something newer has listed them. */
  missing(): CreatorFacts[] {
    const stamp = this.newest ? stampOf(this.newest) : '';
    return [...this.register.creators.values()].filter(
      ({ id, status, listedAt }) =>
        status === 'active' && !this.listedInNewest.has(id) && (listedAt ?? '') <= stamp,
    );
  }

  /** The creators that are new or different, with those of `markLeft` who are missing marked as left. */
  changes(markLeft: readonly string[] = []): CreatorChange[] {
    const chosen = new Set(markLeft);
    const leaving = new Set(this.missing().filter(({ id }) => chosen.has(id)));
    const listedAt = this.newest && stampOf(this.newest);
    const known = new Map(this.inputs.known.map((creator) => [creator.id, creator]));
    return [...this.register.creators.values()].flatMap((creator) => {
      const before = known.get(creator.id) ?? null;
      const after: CreatorFacts = leaving.has(creator) ? { ...creator, status: 'left', listedAt } : creator;
      return after === before ? [] : [{ before, after }];
    });
  }

  private record(creatorId: string, { takenAt }: SourceFigures, totals: DatedTotals): void {
    const { through, diamonds, liveMinutes, liveDays, tier, tierMove } = totals;
    const month = monthOf(through);
    const { importNumber } = this.inputs;
    const day = dayOfMonth(through);
    const reading = { day, takenAt, importNumber, diamonds, liveMinutes, liveDays, tier, tierMove };
    const ofMonth = this.added.get(month) ?? new Map<string, Reading[]>();
    if (ofMonth.size === 0) this.added.set(month, ofMonth);
    if (!ofMonth.get(creatorId)?.push(reading)) ofMonth.set(creatorId, [reading]);
  }

  private totalsBefore(creatorId: string, listing: Listing, report: SourceFigures): Amounts {
    const eve: Day = addDays(report.from, -1);
    const month = monthOf(eve);
    const readings = [
      ...this.inputs.stored(creatorId, month),
      ...(this.added.get(month)?.get(creatorId) ?? []),
    ];
    const [diamonds = null, liveMinutes = null, liveDays = null] = MEASURES.map(
      (measure) => prevailing(readings, measure)[dayOfMonth(eve)]?.[measure],
    );
    if (diamonds !== null) return { diamonds, liveMinutes, liveDays };
    throw unusablePeriod('no_start', report, report.through, {
      fileName: report.source,
      handle: listing.handle,
    });
  }
}

function sum(before: Amounts, totals: DatedTotals): DatedTotals {
  const result = { ...totals };
  for (const measure of MEASURES) {
    const [earlier, later] = [before[measure], totals[measure]];
    result[measure] = earlier === null || later === null ? null : earlier + later;
  }
  return result;
}
