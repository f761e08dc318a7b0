import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useOnline, useSession } from '@/hooks/use-session';
import { write } from '@/store/endpoints';
import { registerDevice } from './endpoints';
import { push } from './push';
import { usePushPermission } from './use-push-permission';

async function sendToken(): Promise<void> {
  // The reminder needs no token, so a phone that cannot give one loses nothing.
  const token = await push.getToken().catch(() => null);
  if (token) await write(registerDevice, { body: { token, platform: push.platform } });
}

/** Keeps the daily reminder in step with the signed-in person's time and language, and opens Today from it. */
export function BriefingReminder(): null {
  const { t } = useTranslation();
  const { user, membership } = useSession();
  const online = useOnline();
  const allowed = usePushPermission() === 'granted';
  const userId = allowed ? user?.id : undefined;
  const time = allowed && membership ? user?.briefingTime : undefined;
  const title = t('reminder.noticeTitle');
  const body = t('reminder.noticeBody');

  useEffect(() => {
    if (userId && online) void sendToken();
  }, [userId, online]);

  useEffect(() => {
    const reminder = time
      ? { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)), title, body }
      : null;
    push.setDailyReminder(reminder).catch(() => toast(t('reminder.failed'), { tone: 'red' }));
  }, [time, title, body, t]);

  useEffect(() => {
    if (!time) return undefined;
    const openToday = (): void => router.navigate('/today');
    return push.onReceive((notice) =>
      notice.opened
        ? openToday()
        : toast(notice.title, { action: { label: t('setup.openToday'), onPress: openToday } }),
    );
  }, [time, t]);

  return null;
}
