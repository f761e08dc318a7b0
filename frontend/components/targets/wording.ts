import { addMonths, type Month } from '@agency/core/calendar/dates';
import { staleTargets } from '@agency/core/targets/api';
import { targetsIn } from '@agency/core/targets/edits';
import type { Level } from '@agency/core/targets/levels';
import {
  LARGEST_TARGET,
  type NumberProblem,
  type TargetMeasure,
  type Targets,
} from '@agency/core/targets/measures';
import type { TargetRow } from '@agency/core/targets/table';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/components/pace/pace-look';
import { useFormat } from '@/hooks/use-format';
import { failureText, type Failure } from '@/services/failure';
import { isolate, leftToRight } from '@/utils/bidi';

const EXAMPLE = 30_000;

/** The targets that the server holds, if that is why it refused an edit of one creator. */
export function currentTargetsIn({ details }: Failure): Partial<Targets> | undefined {
  const current = staleTargets.safeParse(details).data?.current[0];
  return current && targetsIn(current);
}

interface Wording {
  target: (target: number | null) => string;
  /** As a field shows it. */
  typed: (target: number | null | undefined) => string;
  /** Names one creator's target. */
  cellOf: (measure: TargetMeasure, name: string) => string;
  level: (level: Level) => string;
  problem: (problem: NumberProblem, measure?: TargetMeasure) => string;
  failure: (failure: Failure, measure: TargetMeasure) => string;
  growth: (fraction: number | null) => string;
  /** Says that a target is not stored yet, and what it follows. */
  coming: (row: TargetRow, measure: TargetMeasure) => string | undefined;
  /** The line under a creator's name. */
  note: (row: TargetRow) => string;
  /** Names the result of the month before `month`. */
  lastResult: (month: Month, estimated: boolean) => string;
}

export function useTargetWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const target: Wording['target'] = (value) => (value === null ? t('pace.no_target') : format.number(value));
  const coming: Wording['coming'] = ({ undecided }, measure) => {
    const cause = undecided[measure];
    return cause && cause !== 'nothing' ? t(`targets.coming.${cause}`) : undefined;
  };
  return {
    target,
    coming,
    typed: (value) => (value === null || value === undefined ? '' : format.number(value)),
    cellOf: (measure, name) => t(`targets.of.${measure}`, { name }),
    level: ({ name }) => (/^\d+$/.test(name) ? t('targets.levels.named', { name }) : isolate(name)),
    problem: (problem, measure = 'diamonds') =>
      measure === 'diamonds'
        ? t(`targets.${problem}`, {
            example: format.number(EXAMPLE),
            limit: format.number(LARGEST_TARGET.diamonds),
          })
        : t('form.wholeBetween', { least: 1, most: LARGEST_TARGET[measure] }),
    failure: (failure, measure) => {
      const current = currentTargetsIn(failure)?.[measure];
      return current === undefined ? failureText(t, failure) : t('targets.stale', { value: target(current) });
    },
    growth: (fraction) => {
      if (fraction === null) return format.percent(null);
      const percent = Math.round(fraction * 100);
      return leftToRight(
        `${percent > 0 ? '+' : percent < 0 ? '−' : ''}${format.percent(Math.abs(percent) / 100)}`,
      );
    },
    note: (row) =>
      [
        row.handle && nameOf(row) !== row.handle && leftToRight(`@${row.handle}`),
        row.status === 'left' && t('pace.left'),
        row.carriedOver && t('pace.carriedOver'),
        row.target !== null && coming(row, 'diamonds'),
      ]
        .filter(Boolean)
        .join(' · '),
    lastResult: (month, estimated) =>
      t(estimated ? 'targets.lastProjected' : 'targets.lastResult', {
        month: format.month(addMonths(month, -1)),
      }),
  };
}
