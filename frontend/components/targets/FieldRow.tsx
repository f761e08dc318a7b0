import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui';
import { space } from '@/constants/theme';

/** Fields side by side, in equal parts. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap={space.md} style={styles.row}>
      {Children.map(children, (field) => field && <View style={styles.part}>{field}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  part: { flex: 1 },
});
