import { staleTargets } from '@agency/core/targets/api';
import { addMonths, type Month } from '@agency/core/calendar/dates';
import { LIMITS } from '@agency/core/contract/limits';
import type { TargetRow } from '@agency/core/targets/table';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/components/pace/pace-look';
import { useFormat } from '@/hooks/use-format';
import { failureText, type Failure } from '@/services/failure';
import { leftToRight } from '@/utils/bidi';

const EXAMPLE = 30_000;

/** The target that the server holds, if that is why it refused an edit of one creator. */
export function currentTargetIn({ details }: Failure): number | null | undefined {
  return staleTargets.safeParse(details).data?.current[0]?.diamondsTarget;
}

interface Wording {
  target: (target: number | null) => string;
  problem: (problem: 'unreadable' | 'too_large') => string;
  failure: (failure: Failure) => string;
  growth: (fraction: number | null) => string;
  /** The line under a creator's name. */
  note: (row: TargetRow) => string;
  /** Names the result of the month before `month`. */
  lastResult: (month: Month, estimated: boolean) => string;
}

export function useTargetWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const target = (value: number | null): string =>
    value === null ? t('pace.no_target') : format.number(value);
  return {
    target,
    problem: (problem) =>
      t(`targets.${problem}`, { example: format.number(EXAMPLE), limit: format.number(LIMITS.target) }),
    failure: (failure) => {
      const current = currentTargetIn(failure);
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
        nameOf(row) !== row.handle && leftToRight(`@${row.handle}`),
        row.status === 'left' && t('pace.left'),
        row.carriedOver && t('pace.carriedOver'),
        row.willCarry && t('targets.willCarry'),
      ]
        .filter(Boolean)
        .join(' · '),
    lastResult: (month, estimated) =>
      t(estimated ? 'targets.lastProjected' : 'targets.lastResult', {
        month: format.month(addMonths(month, -1)),
      }),
  };
}
