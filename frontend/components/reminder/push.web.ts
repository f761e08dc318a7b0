import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DailyReminder, Notice, PushService } from './push-service';
import { newUuid } from '@/services/uuid';

const TOKEN_KEY = 'push-token';

const listeners = new Set<(notice: Notice) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function remindNext(reminder: DailyReminder): void {
  const next = new Date();
  next.setHours(reminder.hour, reminder.minute, 0, 0);
  if (next.getTime() <= Date.now()) next.setDate(next.getDate() + 1);
  timer = setTimeout(() => {
    listeners.forEach((listener) => listener({ title: reminder.title, opened: false }));
    remindNext(reminder);
  }, next.getTime() - Date.now());
}

/** The local version: a fake token, and notices that are fired inside the open page. */
export const push: PushService = {
  platform: 'local',

  async getPermission() {
    return (await AsyncStorage.getItem(TOKEN_KEY)) ? 'granted' : 'unasked';
  },

  async requestPermission() {
    await AsyncStorage.setItem(TOKEN_KEY, `local-${newUuid()}`);
    return 'granted';
  },

  getToken: () => AsyncStorage.getItem(TOKEN_KEY),

  onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async setDailyReminder(reminder) {
    clearTimeout(timer);
    if (reminder) remindNext(reminder);
  },
};
