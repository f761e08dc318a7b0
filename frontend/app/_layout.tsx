import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { Frame } from '@/components/shell/Frame';
import { startUp } from '@/components/shell/start-up';
import { paperTheme } from '@/constants/theme';
import { store } from '@/store';
import { directionProps } from '@/utils/bidi';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const { restored, stop } = startUp();
    void restored.then(() => {
      setReady(true);
      return SplashScreen.hideAsync();
    });
    return stop;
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
