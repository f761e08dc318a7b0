import { api } from '@agency/core/api';
import { getCalendars, getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FailureNotice, Select, TextField } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { refreshAccount } from '@/services/session';
import { countryOfDevice, zoneIn, zoneOptions, type Country } from '@/components/settings/place';

type Props = { countries: Country[] };

export function AgencyForm({ countries }: Props): ReactElement {
  const { t } = useTranslation();
  const create = useAction('createAgency', { quiet: true });
  // Stays busy until the next step shows, so that a second press cannot create a second agency.
  const [created, setCreated] = useState(false);
  const deviceZone = getCalendars()[0]?.timeZone ?? 'UTC';
  const form = useForm(api.createAgency.body, {
    name: '',
    country: countryOfDevice(countries, deviceZone, getLocales()[0]?.regionCode),
    timeZone: deviceZone,
  });
  const countryOf = (wanted: string): Country | undefined => countries.find(({ code }) => code === wanted);
  const likelyZones = [...(countryOf(form.values.country)?.timeZones ?? []), deviceZone];

  function chooseCountry(code: string): void {
    const country = countryOf(code);
    form.set('country', code);
    if (country) form.set('timeZone', zoneIn(country, form.values.timeZone));
  }

  const save = form.submit(async (body) => {
    if (created) return;
    const outcome = await create.run({ body });
    if (!outcome.ok) return;
    setCreated(true);
    await refreshAccount(outcome.data.membershipId);
    router.setParams({ new: undefined });
  });

  return (
    <Card>
      <TextField label={t('setup.agency.name')} onSubmitEditing={save} {...form.text('name')} />
      <Select
        label={t('setup.agency.country')}
        options={countries.map(({ code, name }) => ({ value: code, label: name }))}
        {...form.field('country')}
        onChange={chooseCountry}
      />
      <Select
        label={t('setup.agency.timeZone')}
        options={zoneOptions(countries, likelyZones)}
        {...form.field('timeZone')}
      />
      <FailureNotice error={create.error} />
      <Button label={t('setup.agency.create')} loading={create.pending || created} onPress={save} />
    </Card>
  );
}
