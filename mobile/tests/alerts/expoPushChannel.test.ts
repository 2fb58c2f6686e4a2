import { SECOND_MS } from '@centilitre/domain';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushChannel } from '../../src/services/adapters/expoPushChannel';

jest.mock('expo-application');
// Automocking would load the real module, whose native modules the Android preset lacks.
jest.mock('expo-notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const payload = { type: 'restock', stationId: '35000001', fuel: 'sp95', eventId: 'event-1' };
const removeListener = jest.fn();

function buildNotification(data) {
  return { request: { content: { data } } };
}

function getListener(addListener) {
  return addListener.mock.calls[0][0];
}

function subscribeToMessages() {
  const messages = [];
  const unsubscribe = createExpoPushChannel().onMessage((message) => messages.push(message));
  return { messages, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Notifications.addNotificationReceivedListener.mockReturnValue({ remove: removeListener });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.unregisterForNotificationsAsync.mockResolvedValue(undefined);
});

test('a foreground push is displayed', async () => {
  createExpoPushChannel();
  const { handleNotification } = getListener(Notifications.setNotificationHandler);
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test.each([
  ['requestPermission', 'requestPermissionsAsync'],
  ['getToken', 'getDevicePushTokenAsync'],
])('%s first creates the channels, on Android only', async (method, libraryFunction) => {
  let actualChannelIds;
  Notifications[libraryFunction].mockImplementation(async () => {
    actualChannelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return {};
  });
  await createExpoPushChannel()[method]();
  expect(actualChannelIds).toEqual(isAndroid ? ['price-alerts', 'price-alerts-night'] : []);
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'askable'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expectedState) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await createExpoPushChannel().getPermission()).toBe(expectedState);
});

test.each([
  ['development', 'sandbox'],
  ['production', 'production'],
  [null, 'production'],
])('the entitlement %s gives an iOS token the %s environment', async (entitlement, expected) => {
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(entitlement);
  expect(await createExpoPushChannel().getToken()).toEqual({
    pushToken: 'token',
    platform: Platform.OS,
    apnsEnvironment: isAndroid ? undefined : expected,
  });
});

test('a token request that never settles times out', async () => {
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));
  const outcome = createExpoPushChannel()
    .getToken()
    .catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(15 * SECOND_MS);
  expect(await outcome).toMatch('timed out');
});

test('a rotation passes on the token without requesting it again', () => {
  const listener = jest.fn();
  createExpoPushChannel().onTokenChange(listener);
  getListener(Notifications.addPushTokenListener)({ type: Platform.OS, data: 'rotated' });
  expect(listener).toHaveBeenCalledWith('rotated');
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('a delivery and a tap are told apart', () => {
  const { messages } = subscribeToMessages();
  const notification = buildNotification(payload);
  getListener(Notifications.addNotificationReceivedListener)(notification);
  getListener(Notifications.addNotificationResponseReceivedListener)({ notification });
  expect(messages).toEqual([
    { payload, isTapped: false },
    { payload, isTapped: true },
  ]);
});

test('the tap that launched the app is delivered and cleared', () => {
  const notification = buildNotification(payload);
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  expect(subscribeToMessages().messages).toEqual([{ payload, isTapped: true }]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([null, { ...payload, stationId: '../settings' }])('the payload %j is ignored', (data) => {
  const { messages } = subscribeToMessages();
  getListener(Notifications.addNotificationReceivedListener)(buildNotification(data));
  expect(messages).toEqual([]);
});

test('unsubscribing removes both listeners', () => {
  subscribeToMessages().unsubscribe();
  expect(removeListener).toHaveBeenCalledTimes(2);
});

test('unregistering clears the delivered notifications and the token', async () => {
  await createExpoPushChannel().unregister();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});
