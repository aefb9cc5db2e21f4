import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { AppProviders } from '@/components/AppProviders';
import { useSession } from '@/hooks/useSession';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Runtime } from '@/runtime';

const FONTS = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold, Poppins_700Bold };

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  runtime: Runtime;
  /** Drawn above every screen. */
  children?: ReactNode;
}

export function App({ runtime, children }: AppProps) {
  useEffect(() => {
    void runtime.session.restoreSession();
  }, [runtime]);

  return (
    <AppProviders runtime={runtime}>
      <StatusBar style="dark" />
      <SplashGate>
        <RootNavigator />
        {children}
      </SplashGate>
    </AppProviders>
  );
}

/** Keeps the splash screen up until the fonts and the stored session have loaded. */
function SplashGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestoring = useSession((state) => state.status === 'restoring');
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoring;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
