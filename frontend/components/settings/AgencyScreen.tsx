import { agencyApi, type Agency } from '@agency/core/agency/api';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewBonusAmounts } from '@/components/bonus/use-new-bonus-amounts';
import { Select, TextField, toast } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useSavingForm, type SavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { refreshAccount } from '@/store/account';
import { updateAgency } from './endpoints';
import { zoneOptions } from './place';
import { Places } from './Places';
import { SettingsForm } from './SettingsForm';

export default function AgencyScreen(): ReactElement {
  const { t } = useTranslation();
  const { agency, isOwner, canEdit } = useAgency();
  const update = useWrite(updateAgency, { quiet: true });
  const form: SavingForm<Pick<Agency, 'name' | 'timeZone' | 'currency'>> = useSavingForm({
    schema: agencyApi.updateAgency.body,
    values: { name: agency.name, timeZone: agency.timeZone, currency: agency.currency },
    save: ({ edits }) => update.run({ body: { ...edits, bonusValues: amounts.bonusValues } }),
    onSaved() {
      toast(t('common.saved'));
      // The list of agencies in Profile has the name too.
      return refreshAccount();
    },
  });
  const amounts = useNewBonusAmounts(form.values.currency);
  if (!isOwner) return <Redirect href="/settings" />;

  return (
    <SettingsForm
      title={t('settings.agencyDetails')}
      form={{ ...form, submit: () => amounts.check() && form.submit() }}
    >
      <TextField label={t('setup.agency.name')} editable={canEdit} {...form.text('name')} />
      <Places>
        {({ timeZones, currencies }) => (
          <>
            <Select
              label={t('setup.agency.timeZone')}
              help={t('settings.zoneHelp')}
              options={zoneOptions(timeZones, agency.country, form.values.timeZone)}
              disabled={!canEdit}
              {...form.field('timeZone')}
            />
            <Select
              label={t('settings.currency')}
              options={currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }))}
              disabled={!canEdit}
              {...form.field('currency')}
            />
          </>
        )}
      </Places>
      {amounts.fields}
    </SettingsForm>
  );
}
