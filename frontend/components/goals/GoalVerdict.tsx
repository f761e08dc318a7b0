import { shownPace, type Period } from '@agency/core/pace/display';
import type { GoalPace } from '@agency/core/roster/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PACE_LOOK } from '@/components/pace/pace-look';
import { Row, Tag, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

type Props = { pace: GoalPace; period: Period };

/** Whether a goal is on pace, and what it needs each day. */
export function GoalVerdict({ pace, period }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = shownPace(pace, period);
  return (
    <Row wrap gap={space.sm}>
      {pace.requiredDaily ? (
        <Text variant="caption">{t('pace.perDay', { daily: format.number(pace.requiredDaily) })}</Text>
      ) : null}
      <Tag label={t(`pace.${shown}`)} {...PACE_LOOK[shown]} />
    </Row>
  );
}
