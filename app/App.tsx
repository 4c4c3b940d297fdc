import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import type { Services } from '@/lib/services/services';
import { FONT_FAMILIES } from '@/lib/theme/font-families';

import { AppNavigator } from './navigators/AppNavigator';
import { AppProviders } from './providers/AppProviders';
import { NavigationProvider } from './providers/NavigationProvider';
import { RenderErrorBoundary } from './providers/RenderErrorBoundary';

const FONT_SOURCES = {
  [FONT_FAMILIES.normal]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <RenderErrorBoundary>
        <NavigationProvider onReady={SplashScreen.hide}>
          <AppNavigator />
        </NavigationProvider>
      </RenderErrorBoundary>
    </AppProviders>
  );
}
