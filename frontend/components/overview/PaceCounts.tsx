import type { Overview } from '@agency/core/overview/api';
import type { ShownPace } from '@agency/core/pace/display';
import type { RosterFilter, View as RosterView } from '@agency/core/roster/filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VIEW_LABELS } from '@/components/creators/view-labels';
import { PACE_LOOK } from '@/components/pace/pace-look';
import { Card, Icon, Tag, Text, Touchable, type IconName } from '@/components/ui';
import { colors, space, tones, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

type LineProps = { label: string; count: number; icon: IconName; tone: Tone; onPress: () => void };

function CountLine({ label, count, icon, tone, onPress }: LineProps): ReactElement {
  const number = useFormat().number(count);
  return (
    <Touchable role="link" accessibilityLabel={`${label}: ${number}`} onPress={onPress} style={styles.line}>
      <Icon name={icon} size={20} color={tones[tone].solid} />
      <Text style={styles.label}>{label}</Text>
      <Text variant="rowTitle">{number}</Text>
      <Icon name="chevron-forward" size={18} color={colors.primary} />
    </Touchable>
  );
}

type Look = Pick<LineProps, 'icon' | 'tone'>;

/** Each line opens the list that it counts: a view, or everyone of one pace. */
const LINES: ({ pace: ShownPace } | ({ view: RosterView } & Look))[] = [
  { pace: 'reached' },
  { pace: 'on_pace' },
  { pace: 'behind' },
  { view: 'at_risk', ...PACE_LOOK.at_risk },
  { view: 'dormant', icon: 'moon-outline', tone: 'grey' },
  { view: 'missed', ...PACE_LOOK.missed },
  { view: 'awaiting', ...PACE_LOOK.awaiting },
  { pace: 'too_early' },
  { pace: 'no_figures' },
  { view: 'no_target', ...PACE_LOOK.no_target },
  { view: 'near_tier', icon: 'ribbon-outline', tone: 'violet' },
  { view: 'gone', icon: 'exit-outline', tone: 'grey' },
];

type Props = { overview: Overview; onOpen: (filter: RosterFilter) => void };

export function PaceCounts({ overview: { paces, views, rankedUp }, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const lines = LINES.map((line) =>
    'pace' in line
      ? { ...PACE_LOOK[line.pace], label: t(`pace.${line.pace}`), count: paces[line.pace], filter: line }
      : { ...line, label: t(VIEW_LABELS[line.view]), count: views[line.view], filter: { view: line.view } },
  );
  return (
    <Card title={t('overview.byPace')} icon="speedometer-outline">
      <View>
        {lines.map(
          ({ filter, ...line }) =>
            line.count > 0 && <CountLine key={line.label} {...line} onPress={() => onOpen(filter)} />,
        )}
      </View>
      {rankedUp > 0 && (
        <Tag tone="green" icon="trending-up" label={t('overview.rankUps', { count: rankedUp })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  label: { flex: 1 },
});
