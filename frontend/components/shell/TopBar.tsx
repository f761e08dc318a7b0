import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text, Touchable } from '@/components/ui';
import { colors, radii, space, TOUCH_TARGET } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { useSession } from '@/hooks/use-session';
import { Logo } from '@/components/ui/Logo';
import { NavLink } from './NavLink';
import { useDestinations } from './destinations';

export function TopBar(): ReactElement {
  const { t } = useTranslation();
  const { twoColumns } = useLayout();
  const { agency } = useAgency();
  const { user, memberships } = useSession();
  const name = user?.displayName ?? '';
  const destinations = useDestinations();
  return (
    <View role="banner" style={styles.bar}>
      <Logo size={36} />
      {(twoColumns || memberships.length > 1) && (
        <Text variant="section" numberOfLines={1} style={styles.name}>
          {agency.name}
        </Text>
      )}
      <View role="tablist" style={styles.links}>
        {agency.subscriptionState !== 'locked' &&
          destinations.map((destination) => <NavLink key={destination.name} {...destination} />)}
      </View>
      <Touchable
        aria-label={t('nav.profile')}
        onPress={() => router.navigate('/profile')}
        style={styles.profile}
      >
        <Avatar name={name} />
        {twoColumns && (
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  name: { maxWidth: 260 },
  links: { flexGrow: 1, alignSelf: 'stretch', flexDirection: 'row', gap: space.xs, marginStart: space.md },
  profile: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.control,
  },
});
