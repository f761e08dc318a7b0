import type { BonusSummary } from '@agency/core/bonus/api';
import type { Team } from '@agency/core/team/api';
import { attainmentOf, GROUP_DECIMALS } from '@agency/core/pace/totals';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bonusAmountText } from '@/components/bonus/bonus-text';
import { rowFrame } from '@/components/pace/row-frame';
import { Column, Icon, Row, Tag, Text, Touchable } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  name: string;
  email?: string | null;
  group: Team['unassigned'] & { bonus?: BonusSummary };
  /** Leads the row's figures. */
  goal?: ReactNode;
  tags?: ReactNode;
  /** A shortcut, below the row. */
  action?: ReactNode;
  onPress: () => void;
  /** Lines below the tags. */
  children?: ReactNode;
};

export function AgentRow({ name, email, group, goal, tags, action, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { wide } = useLayout();
  const { creatorCount, atRiskCount, dormantCount, totals, bonus } = group;

  const attainment = (
    <Column gap={0} style={wide && styles.lead}>
      <Text style={styles.figure}>{format.percent(attainmentOf(totals), GROUP_DECIMALS)}</Text>
      <Text variant="caption" muted>
        {totals.target === null ? t('pace.no_target') : t('team.ofTarget')}
      </Text>
    </Column>
  );
  const amount = bonus && (
    <Column gap={0} style={styles.amount}>
      <Text variant="rowTitle" align="end" muted={bonus.rule === null}>
        {bonusAmountText(t, format, bonus)}
      </Text>
      <Text variant="caption" muted align="end">
        {t('bonus.projected')}
      </Text>
      {bonus.final && bonus.rule && (
        <Text variant="caption" tone="green" align="end">
          {t('bonus.finalFigures')}
        </Text>
      )}
    </Column>
  );

  return (
    <View style={[rowFrame.plain, styles.frame]}>
      <Touchable onPress={onPress} style={styles.row} testID="agent-row">
        {wide && attainment}
        <Column gap={space.sm} style={styles.body}>
          <Column gap={0}>
            <Text variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            {email && (
              <Text variant="caption" muted numberOfLines={1}>
                {email}
              </Text>
            )}
          </Column>
          {goal}
          {!wide && (totals.creators > 0 || bonus?.rule) && (
            <Row spread>
              {attainment}
              {amount}
            </Row>
          )}
          <Row wrap gap={space.xs}>
            <Tag tone="violet" label={t('overview.creatorCount', { count: creatorCount })} />
            {atRiskCount > dormantCount && (
              <Tag tone="red" label={t('overview.atRiskCount', { count: atRiskCount - dormantCount })} />
            )}
            {dormantCount > 0 && <Tag tone="grey" label={t('team.dormant', { count: dormantCount })} />}
            {tags}
          </Row>
          {children}
        </Column>
        {wide && amount}
        <Icon name="chevron-forward" color={colors.primary} />
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 16 },
  lead: {
    width: 124,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingEnd: space.md,
    marginEnd: space.xs,
    borderEndWidth: 1,
    borderEndColor: colors.border,
  },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '800', color: colors.deepest },
  body: { flex: 1 },
  amount: { flexShrink: 1 },
  action: { borderTopWidth: 1, borderTopColor: colors.rule },
});
