import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission, PushService } from './push-service';

const REMINDER_ID = 'briefing';

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'refused';
}

/** The phone's own notifications. The reminder is scheduled on the device, so no push vendor is involved. */
export const push: PushService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  async getPermission() {
    return permissionOf(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 and later only ask once the app has a channel.
    await createChannel(REMINDER_ID);
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    // Android's tokens come from Firebase, which this app does not use.
    if (Platform.OS !== 'ios') return null;
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  onReceive(listener) {
    const tell = ({ request }: Notifications.Notification, opened: boolean): void =>
      listener({ title: request.content.title ?? '', opened });
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      tell(response.notification, true);
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => tell(notification, false)),
      Notifications.addNotificationResponseReceivedListener(open),
    ];
    // The tap that launched the app came before anyone was listening.
    open(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async setDailyReminder(reminder) {
    if (!reminder) return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
    const { hour, minute, title, body } = reminder;
    await createChannel(title);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour,
        minute,
      },
    });
  },
};

/** Creating it again only renames it. */
async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
