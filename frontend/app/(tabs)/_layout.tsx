import { useIsFocused, useRoute } from '@react-navigation/native';
import { router, Tabs } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BottomTabs } from '@/components/shell/BottomTabs';
import { colors } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

/** A browser would let the keyboard wander into the tabs that lie underneath. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return <View style={[styles.scene, Platform.OS === 'web' && !focused && styles.hidden]}>{children}</View>;
}

/**
 * Tabs that another screen led to have no stored state until something changes in them. Back would restore
 * that empty state, and show the default tab under the first one's address.
 */
function useFirstTabInHistory(): void {
  const [ledHere] = useState('screen' in (useRoute().params ?? {}));
  useEffect(() => {
    if (Platform.OS === 'web' && ledHere) router.setParams({});
  }, [ledHere]);
}

export default function TabsLayout(): ReactElement {
  const { wide } = useLayout();
  useFirstTabInHistory();
  return (
    <Tabs
      // A browser's history lists a tab once for each visit, and the tabs' own must match it.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      tabBar={() => (wide ? null : <BottomTabs />)}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    />
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: colors.page },
  hidden: { display: 'none' },
});
