import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { Frame } from '@/components/shell/Frame';
import { getToday } from '@/components/today/endpoints';
import { paperTheme } from '@/constants/theme';
import { restoreLanguage } from '@/services/i18n';
import { onSocket } from '@/services/socket';
import { store } from '@/store';
import { restoreSession } from '@/store/account';
import { getAgency } from '@/store/agency';
import { prefetch } from '@/store/endpoints';
import { keepLive } from '@/store/live';
import { directionProps } from '@/utils/bidi';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

/** Both travel while the app is first drawn. Left to their screens, they would go later, and one after the other. */
function readAhead(): void {
  void prefetch(getAgency);
  void prefetch(getToday);
}

export default function RootLayout(): ReactElement | null {
  const [ready, setReady] = useState(false);

  useEffect(() => keepLive(), []);
  useEffect(() => onSocket('connect', readAhead), []);
  useEffect(() => {
    // If either cannot be restored, the app opens in English or signed out.
    void Promise.allSettled([restoreLanguage(), restoreSession()]).then(() => {
      setReady(true);
      return SplashScreen.hideAsync();
    });
  }, []);

  // Nothing may redirect before the stored session is known.
  if (!ready) return null;
  return (
    <View {...directionProps} style={styles.root}>
      <Provider store={store}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="dark" />
          <Frame />
        </PaperProvider>
      </Provider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
