import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

/** Its label wraps, which those of Paper's badge and chip cannot. */
export function Tag({ label, tone = 'grey', icon }: Props): ReactElement {
  return (
    <View style={styles.holder}>
      <View style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
        {icon && <Icon name={icon} size={13} color={tones[tone].text} />}
        <Text variant="caption" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag at its own width in a column, and centred in a row.
  holder: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: { fontWeight: '600' },
});
