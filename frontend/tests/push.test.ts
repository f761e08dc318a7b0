import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from '@/components/reminder/push';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  AndroidImportance: { DEFAULT: 5 },
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'apns-token' })),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const phone = jest.mocked(Notifications);

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'unasked'],
  [{ granted: false, canAskAgain: false }, 'refused'],
])('the answer %j means %s', async (answer, permission) => {
  phone.requestPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await push.requestPermission()).toBe(permission);
});

test('the reminder is one daily notification, which a new time replaces and sign-out cancels', async () => {
  await push.setDailyReminder({ hour: 8, minute: 0, title: 'Briefing', body: 'Open it' });
  await push.setDailyReminder({ hour: 7, minute: 30, title: 'Briefing', body: 'Open it' });
  await push.setDailyReminder(null);
  const [[first], [second]] = phone.scheduleNotificationAsync.mock.calls;
  expect(second).toMatchObject({
    identifier: first.identifier,
    trigger: { type: 'daily', hour: 7, minute: 30 },
  });
  expect(phone.cancelScheduledNotificationAsync).toHaveBeenCalledWith(first.identifier);
});

test('the tap that launched the app is reported, and then forgotten', () => {
  phone.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { title: 'Briefing' } } },
  });
  const listener = jest.fn();
  push.onReceive(listener)();
  expect(listener.mock.calls).toEqual([[{ title: 'Briefing', opened: true }]]);
  expect(phone.clearLastNotificationResponse).toHaveBeenCalled();
});

test('only iOS has a token, since Android would need Firebase', async () => {
  expect(await push.getToken()).toBe(Platform.OS === 'ios' ? 'apns-token' : null);
});
