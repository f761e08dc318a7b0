import { api } from '@agency/core/api';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { zoneOptions } from './place';
import { Loaded, Select, Text, TextField, toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useEditForm } from '@/hooks/use-edit-form';
import { useFormat } from '@/hooks/use-format';
import { refreshAccount } from '@/services/session';
import { SettingsForm } from './SettingsForm';

export default function AgencyScreen(): ReactElement {
  const { t } = useTranslation();
  const { agency, isOwner, canEdit } = useAgency();
  const regions = useCall('listRegions', { query: { locale: useFormat().language } });
  const form = useEditForm(api.updateAgency.body, {
    name: agency.name,
    timeZone: agency.timeZone,
    currency: agency.currency,
  });
  const update = useAction('updateAgency', { quiet: true });
  const save = form.submit(async (body) => {
    const saved = await update.run({ body });
    if (!saved.ok) return;
    const { name, timeZone, currency } = saved.data;
    form.reset({ name, timeZone, currency });
    toast(t('common.saved'));
    await refreshAccount();
  });
  if (!isOwner) return <Redirect href="/settings" />;

  return (
    <SettingsForm
      title={t('settings.agencyDetails')}
      dirty={form.dirty}
      pending={update.pending}
      error={update.error}
      onSave={save}
    >
      <TextField label={t('setup.agency.name')} editable={canEdit} {...form.text('name')} />
      <Loaded query={regions}>
        {({ countries, currencies }) => (
          <>
            <Select
              label={t('setup.agency.timeZone')}
              options={zoneOptions(countries, [agency.timeZone])}
              disabled={!canEdit}
              {...form.field('timeZone')}
            />
            <Select
              label={t('settings.currency')}
              options={currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }))}
              disabled={!canEdit}
              {...form.field('currency')}
            />
            <Text variant="caption">{t('settings.agencyHelp')}</Text>
          </>
        )}
      </Loaded>
    </SettingsForm>
  );
}
