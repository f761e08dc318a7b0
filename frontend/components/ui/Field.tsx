import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Text } from './Text';

export type FieldProps = { label: string; hideLabel?: boolean; help?: string; error?: string };

export function FieldNote({ help, error }: Pick<FieldProps, 'help' | 'error'>): ReactElement | null {
  if (error)
    return (
      <Text variant="label" tone="red" role="alert">
        {error}
      </Text>
    );
  return help ? <Text variant="caption">{help}</Text> : null;
}

/** The label above a control, and the help or error below it. */
export function Field({
  label,
  hideLabel,
  help,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      {children}
      <FieldNote help={help} error={error} />
    </View>
  );
}

/** Paper has no select and no date input. These make ours look like its text input. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  // Below 16, a phone's browser zooms in on focus.
  text: { flexGrow: 1, minWidth: 0, fontSize: 16, color: colors.text },
});

const styles = StyleSheet.create({ field: { gap: 6, minWidth: 0 } });
