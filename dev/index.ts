import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/app/register-app';
import { createDeviceServices } from '@/lib/services/device-services';
import type { Services } from '@/lib/services/services';

import { createBrowserServices } from './services/browser-services';
import { createFakePlanService, isPlanStatus } from './services/fake-plan-service';

const API_PORT = 4000;

/** The API is on the host that served the bundle, unless a test has stored another address. */
function createServices(): Services {
  if (Platform.OS === 'web') {
    const defaultApiUrl = `http://${location.hostname}:${API_PORT}`;
    return createBrowserServices(localStorage.getItem('yardlight.apiUrl') ?? defaultApiUrl);
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createDeviceServices(`http://${hostname}:${API_PORT}`);
}

const fakePlanStatus = process.env.EXPO_PUBLIC_FAKE_PLAN;

registerApp({
  ...createServices(),
  ...(isPlanStatus(fakePlanStatus) && {
    createPlanService: () => createFakePlanService(fakePlanStatus),
  }),
});
