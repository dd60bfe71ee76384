import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigation } from '@/navigation/Navigation';
import { DataProvider } from '@/platform/DataProvider';
import { i18n } from '@/platform/i18n';
import { colors, size, useAppFonts } from '@/ui';
import { AppBoundary } from './AppBoundary';
import { queueSenders, useFetchAhead } from './offline';

// The splash stays until the first screen is ready.
void preventAutoHideAsync();

export function App() {
  return (
    <I18nextProvider i18n={i18n}>
      <DataProvider senders={queueSenders}>
        <Frame />
      </DataProvider>
    </I18nextProvider>
  );
}

function Frame() {
  useFetchAhead();
  const fontsReady = useAppFonts();
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="dark" />
      <View style={styles.column}>
        <SafeAreaProvider>
          <AppBoundary>{fontsReady && <Navigation />}</AppBoundary>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.track },
  // Without the clipping, the closed drawer would show beside a wide browser's column.
  column: {
    flex: 1,
    width: '100%',
    maxWidth: Platform.select({ web: size.column }),
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
