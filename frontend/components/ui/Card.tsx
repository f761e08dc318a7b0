import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';
import { colors, radii, shadows, space, TOUCH_TARGET } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title?: string;
  icon?: IconName;
  action?: ReactNode;
  collapsible?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** On Paper's Surface. Paper's Card would pass its own `index` and `total` props to each child. */
export function Card({ title, icon, action, collapsible = false, style, children }: Props): ReactElement {
  const { wide } = useLayout();
  const [opened, setOpened] = useState(false);
  const folds = collapsible && !wide;
  const open = !folds || opened;
  const heading = (
    <>
      {icon && <Icon name={icon} size={22} color={colors.dark} />}
      <Text variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
    </>
  );
  return (
    <Surface mode="flat" style={[styles.card, style]}>
      {title !== undefined && (
        <Row wrap spread>
          {folds ? (
            <Touchable
              aria-expanded={open}
              onPress={() => setOpened(!opened)}
              style={[styles.heading, styles.toggle]}
            >
              {heading}
              <Icon name={open ? 'chevron-up' : 'chevron-down'} />
            </Touchable>
          ) : (
            <View style={styles.heading}>{heading}</View>
          )}
          {open && action}
        </Row>
      )}
      {open && children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...Platform.select({ web: { boxShadow: shadows.card } }),
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10, flexGrow: 1, flexShrink: 1 },
  toggle: { minHeight: TOUCH_TARGET, marginVertical: -space.sm },
  title: { flexGrow: 1 },
});
