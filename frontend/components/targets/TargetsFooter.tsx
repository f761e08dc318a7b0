import type { TargetRow } from '@agency/core/targets/table';
import { totalsOf } from '@agency/core/pace/totals';
import type { Month } from '@agency/core/calendar/dates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  rows: TargetRow[];
  month: Month;
  status: ReactNode;
  /** Absent when the month cannot be edited. */
  actions?: { onRule: () => void; onPaste: () => void };
};

/** The agency's target, what just happened, and the two ways to set many targets. */
export function TargetsFooter({ rows, month, status, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { twoColumns } = useLayout();
  const active = rows.filter((row) => row.status === 'active');
  const set = active.filter((row) => row.target !== null);
  const half = !twoColumns && styles.grow;
  return (
    <View style={twoColumns ? styles.wide : styles.stacked}>
      <Row spread gap={space.md}>
        <View style={styles.shrink}>
          <Text variant="label">{t('targets.agencyTotal')}</Text>
          <Text variant="caption">
            {t('targets.coverage', { set: format.number(set.length), all: format.number(active.length) })}
          </Text>
        </View>
        <Text variant="total" testID="agency-target" style={styles.whole}>
          {format.number(totalsOf(rows, month).target)}
        </Text>
      </Row>
      <View style={twoColumns && styles.middle}>{status}</View>
      {actions && (
        <Row style={styles.buttons}>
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
