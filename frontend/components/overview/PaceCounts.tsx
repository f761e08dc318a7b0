import type { Overview } from '@agency/core/overview/api';
import { SHOWN_PACES } from '@agency/core/pace/display';
import type { RosterFilter } from '@agency/core/roster/filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PACE_LOOK } from '@/components/pace/pace-look';
import { Card, Icon, Text, Touchable, type IconName } from '@/components/ui';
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

type Props = { overview: Overview; onOpen: (filter: RosterFilter) => void };

export function PaceCounts({ overview: { paces, atRisk }, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const present = SHOWN_PACES.filter((pace) => paces[pace] > 0);
  return (
    <Card title={t('overview.byPace')} icon="speedometer-outline">
      <View style={styles.bar}>
        {present.map((pace) => (
          <View
            key={pace}
            style={[
              styles.part,
              { flexGrow: paces[pace], backgroundColor: tones[PACE_LOOK[pace].tone].solid },
            ]}
          />
        ))}
      </View>
      <View>
        {present.map((pace) => (
          <CountLine
            key={pace}
            label={t(`pace.${pace}`)}
            count={paces[pace]}
            {...PACE_LOOK[pace]}
            onPress={() => onOpen({ pace })}
          />
        ))}
        {atRisk > paces.at_risk && (
          <CountLine
            label={t('overview.allAtRisk')}
            count={atRisk}
            icon="videocam-off-outline"
            tone="red"
            onPress={() => onOpen({ view: 'at_risk' })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: 6, overflow: 'hidden' },
  part: { minWidth: 3 },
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
