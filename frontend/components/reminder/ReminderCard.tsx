import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Card, Notice, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useSession } from '@/hooks/use-session';
import { push } from './push';
import { askForPush, usePushPermission } from './use-push-permission';

export function ReminderCard(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const format = useFormat();
  const time = user && format.timeOfDay(user.briefingTime);
  const permission = usePushPermission();
  return (
    <Card title={t('reminder.title')} icon="notifications-outline">
      <Text>{t(push.platform === 'local' ? 'reminder.helpInPage' : 'reminder.help', { time })}</Text>
      {permission === 'unasked' && <Button label={t('reminder.turnOn')} onPress={askForPush} />}
      {permission === 'granted' && <Notice tone="green" icon="checkmark-circle" message={t('reminder.on')} />}
      {permission === 'refused' && (
        <Notice
          tone="amber"
          message={t('reminder.refused')}
          action={{ label: t('nav.settings'), onPress: () => Linking.openSettings() }}
        />
      )}
    </Card>
  );
}
