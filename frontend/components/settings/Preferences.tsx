import type { User } from '@agency/core/accounts/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '@/components/auth/endpoints';
import { LanguageSelect } from '@/components/auth/LanguageSelect';
import { Card, Select, toast } from '@/components/ui';
import { useWrite } from '@/hooks/use-write';
import { useFormat } from '@/hooks/use-format';

type PreferencesProps = { user: User };

const HALF_HOURS = Array.from(
  { length: 48 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);

export function Preferences({ user }: PreferencesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const update = useWrite(updateProfile);
  const times = [...new Set([...HALF_HOURS, user.briefingTime])].sort();

  async function chooseTime(briefingTime: string): Promise<void> {
    if ((await update.run({ body: { briefingTime } })).ok) toast(t('common.saved'));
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
