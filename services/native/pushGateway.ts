import * as Notifications from 'expo-notifications';
import createClient from 'openapi-fetch';

import { REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import type { PushGateway } from '@/services/appServices';
import type { paths } from '@/types/api';

import { getNotificationAlert, getNotificationSource } from './notificationPayload';

interface PushGatewayOptions {
  apiUrl: string;
  isRelayEnabled: boolean;
  reportError: (error: unknown) => void;
}

export function createPushGateway({
  apiUrl,
  isRelayEnabled,
  reportError,
}: PushGatewayOptions): PushGateway {
  const client = createClient<paths>({ baseUrl: apiUrl });
  let sessionToken: string | null = null;
  let rotationSubscription: Notifications.EventSubscription | undefined;

  async function uploadDeviceToken(deviceToken: Notifications.DevicePushToken): Promise<void> {
    if (!sessionToken) return;
    const { response } = await client.PUT('/api/me/push-token', {
      headers: { Authorization: `Bearer ${sessionToken}` },
      body: { token: deviceToken.data, platform: deviceToken.type === 'ios' ? 'ios' : 'android' },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`PUT /api/me/push-token returned status ${response.status}`);
  }

  return {
    async register(token) {
      // Android's device token needs Firebase, which only a relay build includes.
      if (!isRelayEnabled) return;
      sessionToken = token;
      const deviceToken = await Notifications.getDevicePushTokenAsync();
      rotationSubscription ??= Notifications.addPushTokenListener((rotatedToken) => {
        uploadDeviceToken(rotatedToken).catch(reportError);
      });
      await uploadDeviceToken(deviceToken);
    },

    // The backend deletes the device token when the session ends.
    unregister() {
      sessionToken = null;
      rotationSubscription?.remove();
      rotationSubscription = undefined;
    },

    onMessage(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const alert = getNotificationAlert(notification);
        // This listener also receives the app's own local notifications.
        if (alert && getNotificationSource(notification) === 'push') handler(alert);
      });
      return () => subscription.remove();
    },
  };
}
