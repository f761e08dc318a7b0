import type { User } from '@agency/core/accounts/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSelect } from '@/components/auth/LanguageSelect';
import { Card, Select, toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { storeAccount } from '@/services/session';

type PreferencesProps = { user: User };

const HALF_HOURS = Array.from(
  { length: 48 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);

export function Preferences({ user }: PreferencesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const update = useAction('updateProfile');
  const times = [...new Set([...HALF_HOURS, user.briefingTime])].sort();

  async function chooseTime(briefingTime: string): Promise<void> {
    const saved = await update.run({ body: { briefingTime } });
    if (!saved.ok) return;
    storeAccount(saved.data);
    toast(t('common.saved'));
  }

  return (
    <Card title={t('settings.preferences')} icon="options-outline">
      <LanguageSelect />
      <Select
        label={t('settings.briefingTime')}
        value={user.briefingTime}
        options={times.map((value) => ({ value, label: format.timeOfDay(value) }))}
        onChange={chooseTime}
      />
    </Card>
  );
}
