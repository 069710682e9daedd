import Constants from 'expo-constants';

import type { AppServices } from '@/services/appServices';
import { createNativeServices } from '@/services/native/createNativeServices';

import { getDevApiUrl } from '../devApiUrl';
import { createFakePushGateway } from '../fakes/fakePushGateway';

function getPhoneApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  // The development backend runs on the computer that serves the bundle.
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return getDevApiUrl(metroUrl.hostname);
}

export function createPhoneServices(): AppServices {
  const apiUrl = getPhoneApiUrl();
  return { ...createNativeServices(apiUrl), pushGateway: createFakePushGateway(apiUrl) };
}
