import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useSession } from '@/hooks/use-session';
import { NavLink } from './NavLink';
import { useDestinations } from './destinations';

export function BottomTabs(): ReactElement {
  const insets = useSafeAreaInsets();
  const { agency } = useAgency();
  const { memberships } = useSession();
  const destinations = useDestinations();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {memberships.length > 1 && (
        <Text variant="label" tone="violet" align="center" numberOfLines={1} style={styles.agency}>
          {agency.name}
        </Text>
      )}
      <View role="tablist" aria-label={agency.name} style={styles.tabs}>
        {destinations.map((destination) => (
          <NavLink key={destination.name} {...destination} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  agency: { paddingHorizontal: space.lg, paddingVertical: 2, backgroundColor: colors.tint },
  tabs: { flexDirection: 'row' },
});
