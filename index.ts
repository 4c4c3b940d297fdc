import Constants from 'expo-constants';

import { registerApp } from '@/app/register-app';
import { createDeviceServices } from '@/lib/services/device-services';

const apiUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
if (!apiUrl) throw new Error('YARDLIGHT_API_URL was not set when the app was built');

registerApp(createDeviceServices(apiUrl));
