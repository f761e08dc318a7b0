import { addMonths, dayOfMonth, lastDayOf, monthOf, type Day, type Month } from '../calendar/dates';
import { LIMITS } from '../contract/limits';
import {
  isAllZero,
  latestAmounts,
  prevailing,
  type Reading,
  type ReadingsByCreator,
} from '../figures/readings';
import { runningTotals } from '../figures/running-totals';
import { requireDayBefore } from './continuation';
import { identifyLeavers, type Absentee, type Answers, type Question } from './leavers';
import { matchRows } from './matching';
import { tooManyCreators } from './refusals';
import {
  CreatorRegister,
  isListedAfter,
  isUnnamedLeaver,
  listedThrough,
  markedAsLeft,
  type CreatorChange,
  type CreatorFacts,
  type Naming,
} from './register';
import type { Round, Row } from './rounds';
import type { Amounts, DatedTotals } from './source-figures';

export interface DraftInputs extends Naming {
  known: readonly CreatorFacts[];
  importNumber: number | null;
  answers: Answers;
}

/** A month's readings in their stored form: those from before the import, and those that it adds. */
export interface MonthDraft {
  month: Month;
  stored: ReadingsByCreator;
  added: ReadingsByCreator;
}

function activeAmong(creators: Iterable<CreatorFacts>): number {
  return [...creators].filter(({ status }) => status === 'active').length;
}

/**
 * An agency's creators and figures as an import would leave them, worked out in memory. Give it the months
 * that a round speaks of with `hold`, then `match` the round and `record` each match. Rounds go oldest first.
 */
export class ImportDraft {
  /** From the first day of any round to the last. */
  readonly period = { from: '', through: '' };
  /** The creators whom any round lists. */
  readonly listed = new Set<string>();
  /** By creator. */
  readonly questions = new Map<string, Question>();
  /** For each leaver's row that names nobody known, by its key: the record that it went to. */
  readonly strayHolders = new Map<string, string>();
  /** The sources, by name, of which a reading is ignored because a later dated one is held. */
  readonly outdated = new Set<string>();
  /** The undated sources, by name, that lower someone's diamonds for a period that was already loaded. */
  readonly lowering = new Set<string>();
  private readonly inputs: DraftInputs;
  private readonly register: CreatorRegister;
  private readonly months = new Map<Month, MonthDraft>();
  private readonly seenBefore: Set<string>;
  private newest = { stamp: '', listed: new Set<string>() };

  constructor(inputs: DraftInputs) {
    this.inputs = inputs;
    this.register = new CreatorRegister(inputs.known, inputs);
    this.seenBefore = new Set(inputs.known.flatMap(({ id, listedAt }) => (listedAt === null ? [] : id)));
  }

  /** How many creators it holds, leavers included. */
  get size(): number {
    return this.register.creators.size;
  }

  knownIds(): string[] {
    return this.inputs.known.map(({ id }) => id);
  }

  hold(month: Month, stored: ReadingsByCreator): void {
    this.months.set(month, { month, stored, added: new Map() });
  }

  holds(month: Month): boolean {
    return this.months.has(month);
  }

  /** The held months that it adds to. */
  changedMonths(): MonthDraft[] {
    return [...this.months.values()].filter(({ added }) => added.size > 0);
  }

  /** Lets go of the months other than `kept`, so that a backfill holds only two at a time. Gives the changed ones. */
  release(kept: readonly Month[]): MonthDraft[] {
    const released = this.changedMonths().filter(({ month }) => !kept.includes(month));
    for (const month of this.months.keys()) if (!kept.includes(month)) this.months.delete(month);
    return released;
  }

  /** Gives the round's rows by creator, or throws a `FileRefusal`. */
  match(round: Round): [creatorId: string, row: Row][] {
    if (dayOfMonth(round.from) > 1) {
      requireDayBefore(round, this.register.creators.values(), (id) =>
        this.storedIn(monthOf(round.from), id),
      );
    }
    const previousDay = [...this.register.creators.values()]
      .map(listedThrough)
      .reduce((latest, day) => (day > latest && day < round.through ? day : latest), '');
    const { matched, strayHolders } = matchRows(this.register, round.rows, (strays, missing, unnamed) => {
      const absentees = missing.map((creator) => this.absentee(creator, round, previousDay));
      const pooled = unnamed && this.heldOf(unnamed.id, round, dayOfMonth(round.through) - 1).diamonds;
      const { identified, questions } = identifyLeavers(strays, absentees, this.inputs.answers, pooled ?? 0);
      for (const question of questions) this.questions.set(question.absentee.creator.id, question);
      return identified;
    });
    for (const [{ key }, id] of strayHolders) this.strayHolders.set(key, id);

    const listed = round.through === this.period.through ? this.newest.listed : new Set<string>();
    for (const id of matched.keys()) listed.add(id);
    this.newest = { stamp: round.stamp, listed };
    if (this.period.from === '' || round.from < this.period.from) this.period.from = round.from;
    this.period.through = round.through;
    return [...matched];
  }

  record(creatorId: string, row: Row): void {
    const { source, listing } = row;
    const joinedOn = listing.joinedOn ?? this.register.creators.get(creatorId)?.joinedOn ?? null;
    if (listing.lastMonth) this.recordLastMonth(creatorId, row, listing.lastMonth, joinedOn);

    const from = dayOfMonth(source.from);
    const isFirstSeen = from > 1 && !this.seenBefore.has(creatorId) && (joinedOn ?? '') < source.from;
    for (const totals of listing.totals) {
      if (this.precedesJoining(creatorId, totals, listing.joinedOn)) continue;
      const reading = this.add(creatorId, row, totals, from, isFirstSeen ? 'first_seen' : 'row');
      if (totals.through === source.through) this.weigh(creatorId, row, reading);
    }
    this.seenBefore.add(creatorId);
    this.listed.add(creatorId);
  }

  has(creatorId: string): boolean {
    return this.register.creators.has(creatorId);
  }

  listedThrough(creatorId: string): Day {
    const creator = this.register.creators.get(creatorId);
    return creator ? listedThrough(creator) : '';
  }

  /** Active creators whom the newest round leaves out, unless something newer has listed them. */
  missing(): CreatorFacts[] {
    const { stamp, listed } = this.newest;
    return [...this.register.creators.values()].filter(
      (creator) => creator.status === 'active' && !listed.has(creator.id) && !isListedAfter(creator, stamp),
    );
  }

  /** Marks as left those of these creators who are missing. */
  markLeft(creatorIds: readonly string[]): void {
    const chosen = new Set(creatorIds);
    for (const creator of this.missing()) {
      if (chosen.has(creator.id)) this.register.put(markedAsLeft(creator, this.newest.stamp));
    }
  }

  /** Throws a `FileRefusal` when the import takes the agency past its limit. Leavers do not count. */
  requireRoom(): void {
    const active = activeAmong(this.register.creators.values());
    if (active > LIMITS.creators && active > activeAmong(this.inputs.known)) throw tooManyCreators();
  }

  /** The creators who are new or were described again. */
  changes(): CreatorChange[] {
    const known = new Map(this.inputs.known.map((creator) => [creator.id, creator]));
    return [...this.register.creators.values()].flatMap((after) => {
      const before = known.get(after.id) ?? null;
      return after === before ? [] : { before, after };
    });
  }

  private held(month: Month): MonthDraft {
    const held = this.months.get(month);
    if (!held) throw new Error(`The draft does not hold ${month}`);
    return held;
  }

  private storedIn(month: Month, creatorId: string): Reading[] {
    const { stored, added } = this.held(month);
    return [...(stored.get(creatorId) ?? []), ...(added.get(creatorId) ?? [])];
  }

  /** What a creator already has of the round's period, up to day number `day`. */
  private heldOf(creatorId: string, round: Round, day: number): Amounts {
    const [month, from] = [monthOf(round.from), dayOfMonth(round.from)];
    const stored = this.storedIn(month, creatorId);
    const comparable =
      from === 1 ? runningTotals(stored, month) : stored.filter((reading) => reading.from === from);
    return latestAmounts(comparable.filter((reading) => reading.day <= day));
  }

  private absentee(creator: CreatorFacts, round: Round, previousDay: string): Absentee {
    const lastMonth = addMonths(monthOf(round.from), -1);
    return {
      creator,
      soFar: this.heldOf(creator.id, round, dayOfMonth(round.through)),
      lastMonth: latestAmounts(runningTotals(this.storedIn(lastMonth, creator.id), lastMonth)),
      justWentMissing:
        creator.status === 'active' &&
        listedThrough(creator) >= previousDay &&
        !isListedAfter(creator, round.stamp),
    };
  }

  private add(
    creatorId: string,
    { source: { takenAt, dated } }: Row,
    { through, diamonds, liveMinutes, liveDays, tier, tierMove }: DatedTotals,
    from: number,
    origin: Reading['origin'],
  ): Reading {
    const { importNumber } = this.inputs;
    const day = dayOfMonth(through);
    const reading = {
      from,
      day,
      takenAt,
      dated,
      importNumber,
      origin,
      diamonds,
      liveMinutes,
      liveDays,
      tier,
      tierMove,
    };
    const { added } = this.held(monthOf(through));
    if (!added.get(creatorId)?.push(reading)) added.set(creatorId, [reading]);
    return reading;
  }

  /** Zeros for days before someone joined are no figures, unless they correct some. */
  private precedesJoining(creatorId: string, totals: DatedTotals, joinedOn: Day | null): boolean {
    const { through } = totals;
    return (
      through < (joinedOn ?? '') &&
      isAllZero(totals) &&
      this.storedIn(monthOf(through), creatorId).length === 0
    );
  }

  private recordLastMonth(creatorId: string, row: Row, amounts: Amounts, joinedOn: string | null): void {
    const month = addMonths(monthOf(row.source.from), -1);
    const through = lastDayOf(month);
    const hadJoined = joinedOn === null ? !row.listing.left : joinedOn <= through;
    if (!hadJoined && isAllZero(amounts)) return;
    const creator = this.register.creators.get(creatorId);
    if (creator && isUnnamedLeaver(creator) && this.mayHaveCountedLeavers(month, creatorId)) return;
    this.add(creatorId, row, { through, tier: null, tierMove: null, ...amounts }, 1, 'last_month');
  }

  /** Whether the month's own files gave diamonds to its unnamed leaver, or to anyone who is no longer listed. */
  private mayHaveCountedLeavers(month: Month, unnamedId: string): boolean {
    return [...this.register.creators.keys()].some(
      (id) =>
        (id === unnamedId || !this.newest.listed.has(id)) &&
        this.storedIn(month, id).some(
          ({ origin, diamonds }) => diamonds && (origin !== 'last_month' || id !== unnamedId),
        ),
    );
  }

  /** Notes how a reading, just added, fares against any that end on the same day. */
  private weigh(creatorId: string, { source }: Row, reading: Reading): void {
    const month = monthOf(source.through);
    const after = this.storedIn(month, creatorId);
    const before = after.filter((other) => other !== reading);
    if (reading.diamonds === null || !before.some(({ day }) => day === reading.day)) return;
    const totalOf = (readings: Reading[]): number =>
      prevailing(runningTotals(readings, month), 'diamonds')[reading.day]?.diamonds ?? 0;
    if (prevailing(after, 'diamonds')[reading.day] !== reading) this.outdated.add(source.source);
    else if (!source.dated && totalOf(after) < totalOf(before)) this.lowering.add(source.source);
  }
}
