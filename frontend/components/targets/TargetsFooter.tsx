import { sumOf, type TargetRow } from '@agency/core/targets/table';
import type { Month } from '@agency/core/calendar/dates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GoalGap } from '@/components/goals/GoalGap';
import { useGoal } from '@/components/goals/use-goal';
import { Button, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  rows: TargetRow[];
  month: Month;
  status: ReactNode;
  /** Absent when the month cannot be edited. */
  actions?: { onRule: () => void; onPaste: () => void; onMoreColumns: (() => void) | undefined };
};

/** The agency's target, what just happened, and the two ways to set many targets. */
export function TargetsFooter({ rows, month, status, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { twoColumns } = useLayout();
  const active = rows.filter((row) => row.status === 'active');
  const set = active.filter((row) => row.target !== null);
  const total = sumOf(rows, 'target');
  // The table's own total leaves them out.
  const ofLeavers =
    twoColumns &&
    sumOf(
      rows.filter((row) => row.status === 'left'),
      'target',
    );
  const goal = useGoal(month, null);
  const half = !twoColumns && styles.grow;
  return (
    <View style={twoColumns ? styles.wide : styles.stacked}>
      <Row spread gap={space.md}>
        <View style={styles.shrink}>
          <Text variant="label">{t('targets.agencyTotal')}</Text>
          <Text variant="caption">
            {t('targets.coverage', { set: format.number(set.length), all: format.number(active.length) })}
            {ofLeavers ? ` · ${t('targets.ofLeavers', { value: format.number(ofLeavers) })}` : null}
          </Text>
          {goal && <GoalGap goal={goal.diamondsGoal} targets={total} />}
        </View>
        <Text variant="total" testID="agency-target" style={styles.whole}>
          {format.number(total)}
        </Text>
      </Row>
      <View style={twoColumns && styles.middle}>{status}</View>
      {actions && (
        <Row style={styles.buttons}>
          {actions.onMoreColumns && (
            <Button
              compact
              variant="text"
              icon="add"
              label={t('targets.daysAndHours')}
              onPress={actions.onMoreColumns}
            />
          )}
          <Button
            compact
            variant="outlined"
            label={t('targets.fromSheet')}
            onPress={actions.onPaste}
            style={half}
          />
          <Button compact label={t('targets.byRule')} onPress={actions.onRule} style={half} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  stacked: { gap: space.xs },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  buttons: { alignItems: 'stretch' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  whole: { flexShrink: 0 },
});
