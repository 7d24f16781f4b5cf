import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { AppProviders } from './src/components/app/AppProviders';
import { BackgroundTasks } from './src/components/app/BackgroundTasks';
import { HomePrefetch } from './src/components/app/HomePrefetch';
import { fontAssets } from './src/config/fonts';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App({ dependencies }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app runs with the system font.
  const isReady = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <AppProviders dependencies={dependencies}>
      <StatusBar style="light" />
      {isReady ? <RootNavigator /> : <HomePrefetch />}
      {isReady && <BackgroundTasks />}
    </AppProviders>
  );
}
