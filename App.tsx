import {useFonts} from 'expo-font';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {fontAssets} from './src/assets/fonts';
import {SessionGate} from './src/navigation/SessionGate';
import type {Services} from './src/services/types';
import {ServicesContext, StoresContext} from './src/store/context';
import {createStores} from './src/store/createStores';
import {colors} from './src/theme';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps) {
  const [stores] = useState(() => createStores(services));
  const isSessionRestored = useStore(
    stores.sessionStore,
    state => state.isRestored,
  );
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void stores.sessionStore.getState().restoreSession();
  }, [stores]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            {isReady && <SessionGate />}
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.primary},
});
