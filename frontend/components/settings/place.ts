import type { Api } from '@agency/core/api';
import type { ReplyOf } from '@agency/core/contract/endpoint';
import { getTimezone } from 'countries-and-timezones';

export type Country = ReplyOf<Api['listRegions']>['countries'][number];

/**
 * The time zone says more about where someone works than their language does. Countries share zones, so the
 * language's region chooses among them, and otherwise it is the country of the zone's own city.
 */
export function countryOfDevice(countries: Country[], timeZone: string, region?: string | null): string {
  const inZone: string[] = getTimezone(timeZone)?.countries ?? [];
  const likely = inZone.find((code) => code === region) ?? inZone[0] ?? region;
  return countries.find(({ code }) => code === likely)?.code ?? '';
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
