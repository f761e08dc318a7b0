import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { Text } from './Text';

type Props = { label: string; value: ReactNode; help?: string; total?: boolean };

export function PropertyRow({ label, value, help, total }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {help ? <Text variant="caption">{help}</Text> : null}
      </View>
      <View style={styles.value}>
        {typeof value === 'object' ? (
          value
        ) : (
          <Text variant={total ? 'total' : 'strong'} align="end">
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Puts a hairline between its rows. */
export function Properties({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? [row] : [<Divider key={index} bold />, row],
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  value: { maxWidth: '62%', alignItems: 'flex-end' },
});
