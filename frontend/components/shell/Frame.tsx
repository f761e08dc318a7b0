import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PurchaseRecovery } from '@/components/billing/PurchaseRecovery';
import { BriefingReminder } from '@/components/reminder/BriefingReminder';
import { Deferred, ToastHost } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { Background } from './Background';
import { AgencyBanners, LossBanner, OfflineBanner } from './Banners';
import { Gate } from './Gate';
import { TopBar } from './TopBar';
import { Upkeep } from './Upkeep';

/** What surrounds every screen: safe areas, room for the keyboard, the wide header and the banners. */
export function Frame(): ReactElement {
  const insets = useSafeAreaInsets();
  const { wide } = useLayout();
  const hasAgency = useOptionalAgency() !== null;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
      <Upkeep />
      <Background />
      {hasAgency && wide && <TopBar />}
      <OfflineBanner />
      <LossBanner />
      {hasAgency && <AgencyBanners />}
      <View style={[styles.frame, { marginHorizontal: Math.max(insets.left, insets.right) }]}>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: styles.frame }}
          screenLayout={({ route, children }) => <Gate route={route.name}>{children}</Gate>}
        />
      </View>
      <Deferred>
        <PurchaseRecovery />
        <BriefingReminder />
        <ToastHost />
      </Deferred>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: colors.page } });
