import './preview.css';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/app/register-app';
import { createDeviceServices } from '@/lib/services/device-services';
import type { Services } from '@/lib/services/services';

import { applyStoredFontScale } from './services/browser-font-scale';
import { createBrowserServices } from './services/browser-services';
import { createFakePlanService, isPlanStatus } from './services/fake-plan-service';

const API_PORT = 4000;
const CONSOLE_PORT = 4010;

/** The API is on the host that served the bundle, unless a test has stored another address. */
function createServices(): Services {
  if (Platform.OS === 'web') {
    const storedApiUrl = localStorage.getItem('yardlight.apiUrl');
    const hostUrl = `http://${location.hostname}`;
    return storedApiUrl === null
      ? createBrowserServices(`${hostUrl}:${API_PORT}`, `${hostUrl}:${CONSOLE_PORT}`)
      : createBrowserServices(storedApiUrl, localStorage.getItem('yardlight.consoleUrl'));
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createDeviceServices(`http://${hostname}:${API_PORT}`);
}

if (Platform.OS === 'web') applyStoredFontScale();

const fakePlanStatus = process.env.EXPO_PUBLIC_FAKE_PLAN;

registerApp({
  ...createServices(),
  ...(isPlanStatus(fakePlanStatus) && {
    createPlanService: () => createFakePlanService(fakePlanStatus),
  }),
});
