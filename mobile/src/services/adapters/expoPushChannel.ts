import { PUSH_CHANNEL_IDS, pushPayloadSchema, SECOND_MS } from '@centilitre/domain';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../i18n/i18n';
import { withTimeout } from '../../utils/withTimeout';
import { toPermissionState } from '../permission';
import type { PushChannel, PushMessage, PushToken } from '../push';

const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;

/** Android shows the permission prompt only once a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.audible, {
    name: i18n.t('alerts.channels.audible'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.silent, {
    name: i18n.t('alerts.channels.silent'),
    importance: Notifications.AndroidImportance.LOW,
  });
}

async function toPushToken({ type, data }: Notifications.DevicePushToken): Promise<PushToken> {
  const pushToken = String(data);
  if (type !== 'ios') return { pushToken, platform: 'android' };
  // An App Store build has no provisioning profile to read, and uses production.
  const isSandbox = (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
  return { pushToken, platform: 'ios', apnsEnvironment: isSandbox ? 'sandbox' : 'production' };
}

function subscribeToMessages(listener: (message: PushMessage) => void): () => void {
  function deliverMessage(notification: Notifications.Notification, isTapped: boolean): void {
    const result = pushPayloadSchema.safeParse(notification.request.content.data);
    if (result.success) listener({ payload: result.data, isTapped });
  }
  function deliverTap(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    deliverMessage(response.notification, true);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((received) => deliverMessage(received, false)),
    Notifications.addNotificationResponseReceivedListener(deliverTap),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverTap(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Call it before the app renders: without a handler, foreground pushes are not shown. */
export function createExpoPushChannel(): PushChannel {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannels();
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },
    async getToken() {
      await createAndroidChannels();
      return toPushToken(
        await withTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS),
      );
    },
    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener(({ data }) => listener(String(data)));
      return () => subscription.remove();
    },
    onMessage: subscribeToMessages,
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await withTimeout(Notifications.unregisterForNotificationsAsync(), TOKEN_TIMEOUT_MS);
    },
  };
}
