import Constants from 'expo-constants';

import { registerApp } from '@/app/register-app';
import { createDeviceServices } from '@/lib/services/device-services';

registerApp(createDeviceServices(Constants.expoConfig?.extra?.apiUrl));
