import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

type Props = { goal: number; targets: number | null };

/** How far the sum of the creators' targets lies from their goal. */
export function GoalGap({ goal, targets }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const gap = (targets ?? 0) - goal;
  const side = gap < 0 ? 'below' : gap > 0 ? 'above' : 'none';
  return (
    <Text variant="caption" tone={gap < 0 ? 'amber' : undefined}>
      {t(`goals.gap.${side}`, { value: format.number(Math.abs(gap)) })}
    </Text>
  );
}
