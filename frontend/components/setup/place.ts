import type { Api } from '@agency/core/api';
import type { ReplyOf } from '@agency/core/api/endpoint';

export type Country = ReplyOf<Api['listRegions']>['countries'][number];

/**
 * The country decides the currency, so it is left empty unless the device leaves no doubt. Countries share
 * zones (Riyadh's is also Antarctica's), and many devices speak US English wherever they are.
 */
export function countryOfDevice(countries: Country[], timeZone: string, region?: string | null): string {
  const inZone = countries.filter(({ timeZones }) => timeZones.includes(timeZone));
  const sure = inZone.length === 1 ? inZone[0] : inZone.find(({ code }) => code === region);
  return sure?.code ?? '';
}

/** The zone to show once a country is chosen. Among several that do not fit the device, the owner picks. */
export function zoneIn({ timeZones }: Country, present: string): string {
  if (timeZones.includes(present)) return present;
  const [only = '', ...others] = timeZones;
  return others.length === 0 ? only : '';
}

/** Every zone, after the likeliest ones. */
export function zoneOptions(countries: Country[], first: string[]): { value: string; label: string }[] {
  const zones = new Set([...first, ...countries.flatMap(({ timeZones }) => timeZones).sort()]);
  return [...zones].filter(Boolean).map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}
