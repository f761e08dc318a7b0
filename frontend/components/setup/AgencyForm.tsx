import { agencyApi } from '@agency/core/agency/api';
import { getCalendars, getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findZone, zoneIn, zoneOptions } from '@/components/settings/place';
import type { PlaceLists } from '@/components/settings/Places';
import { Card, SaveButton, Select, TextField } from '@/components/ui';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { refreshAccount } from '@/store/account';
import { createAgency } from './endpoints';

/**
 * The time zone says more about where someone works than their language does. Countries share zones, so the
 * language's region chooses among them.
 */
function placeOfDevice({ countries, timeZones }: PlaceLists): { country: string; timeZone: string } {
  const reported = getCalendars()[0]?.timeZone ?? 'UTC';
  const region = getLocales()[0]?.regionCode;
  const { id = reported, countries: inZone = [] } = findZone(timeZones, reported) ?? {};
  const likely = inZone.find((code) => code === region) ?? inZone[0] ?? region;
  return { country: countries.find(({ code }) => code === likely)?.code ?? '', timeZone: id };
}

export function AgencyForm({ places }: { places: PlaceLists }): ReactElement {
  const { t } = useTranslation();
  const create = useWrite(createAgency, { quiet: true });
  // Until the next step shows, a second press must not create a second agency.
  const [created, setCreated] = useState(false);
  const form = useSavingForm({
    schema: agencyApi.createAgency.body,
    values: { name: '', ...placeOfDevice(places) },
    save: ({ body }) => create.run({ body }),
    async onSaved({ membershipId }) {
      setCreated(true);
      await refreshAccount(membershipId);
      router.setParams({ new: undefined });
    },
  });
  const { country, timeZone } = form.values;

  function chooseCountry(code: string): void {
    form.set('country', code);
    form.set('timeZone', zoneIn(places.timeZones, code, timeZone));
  }

  return (
    <Card>
      <TextField
        label={t('setup.agency.name')}
        onSubmitEditing={created ? undefined : form.submit}
        {...form.text('name')}
      />
      <Select
        label={t('setup.agency.country')}
        options={places.countries.map(({ code, name }) => ({ value: code, label: name }))}
        {...form.field('country')}
        onChange={chooseCountry}
      />
      <Select
        label={t('setup.agency.timeZone')}
        options={zoneOptions(places.timeZones, country, timeZone)}
        {...form.field('timeZone')}
      />
      <SaveButton form={form} label={t('setup.agency.create')} disabled={created} guard={false} />
    </Card>
  );
}
