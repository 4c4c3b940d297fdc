import '@/global.css';
import '@/lib/time/polyfills';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from '@/lib/services/services';

import { App } from './App';

/** Starts the app with `services`. Each entry point calls it once. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
