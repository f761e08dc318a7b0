import type { Period } from '../pace/display';
import type { Creator } from '../roster/api';
import { withTargets } from '../roster/creator';
import type { TargetEdit } from './api';
import { byMeasure, FIELDS, someTargets, TARGET_MEASURES, type Targets } from './measures';

export function targetsOf(creator: Pick<Creator, 'target' | 'daysTarget' | 'hoursTarget'>): Targets {
  return byMeasure((measure) => creator[FIELDS[measure].target]);
}

/** The creator as they would be with these targets. */
export function withTargetsOf<Row extends Creator>(row: Row, targets: Partial<Targets>, period: Period): Row {
  const { diamonds, days, hours } = { ...targetsOf(row), ...targets };
  return withTargets(row, { target: diamonds, daysTarget: days, hoursTarget: hours }, period);
}

/** The measures that an edit sets or clears. */
export function targetsIn(edit: TargetEdit): Partial<Targets> {
  return someTargets((measure) => edit[FIELDS[measure].edit]);
}

/** An edit of the measures in `wanted`, to be refused if one is no longer as `seen`. */
export function editOf(creatorId: string, wanted: Partial<Targets>, seen: Targets): TargetEdit {
  const edit: TargetEdit = { creatorId };
  for (const measure of TARGET_MEASURES) {
    if (wanted[measure] === undefined) continue;
    edit[FIELDS[measure].edit] = wanted[measure];
    edit[FIELDS[measure].expected] = seen[measure];
  }
  return edit;
}
