import { api, type Api } from '@agency/core/api';
import type { ReplyOf } from '@agency/core/api/endpoint';
import { getCalendars, getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FailureNotice, Select, TextField } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { refreshAccount } from '@/services/session';

type Country = ReplyOf<Api['listRegions']>['countries'][number];

/** The device's time zone says more about where someone works than their language does. */
function placeOfDevice(countries: Country[]): { country: string; timeZone: string } {
  const timeZone = getCalendars()[0]?.timeZone ?? 'UTC';
  const inZone = countries.filter(({ timeZones }) => timeZones.includes(timeZone));
  const ofLanguage = (among: Country[]): Country | undefined =>
    among.find(({ code }) => code === getLocales()[0]?.regionCode);
  return { country: (ofLanguage(inZone) ?? inZone[0] ?? ofLanguage(countries))?.code ?? '', timeZone };
}

type Props = { countries: Country[] };

export function AgencyForm({ countries }: Props): ReactElement {
  const { t } = useTranslation();
  const create = useAction('createAgency', { quiet: true });
  // Stays busy until the next step shows, so that a second press cannot create a second agency.
  const [created, setCreated] = useState(false);
  const form = useForm(api.createAgency.body, { name: '', ...placeOfDevice(countries) });
  const { country, timeZone } = form.values;
  const zonesOf = (wanted: string): string[] =>
    countries.find(({ code }) => code === wanted)?.timeZones ?? [];
  const zones = new Set([
    ...zonesOf(country),
    timeZone,
    ...countries.flatMap(({ timeZones }) => timeZones).sort(),
  ]);

  function chooseCountry(code: string): void {
    form.set('country', code);
    if (!zonesOf(code).includes(timeZone)) form.set('timeZone', zonesOf(code)[0] ?? timeZone);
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
        options={[...zones].map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
        {...form.field('timeZone')}
      />
      {create.error && <FailureNotice error={create.error} />}
      <Button label={t('setup.agency.create')} loading={create.pending || created} onPress={save} />
    </Card>
  );
}
