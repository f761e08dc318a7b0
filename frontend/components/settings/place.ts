import type { TimeZone } from '@agency/core/system/api';

interface ZoneOption {
  value: string;
  label: string;
  help?: string;
  keywords?: string[];
}

/** Devices still report some zones by their former names. */
export function findZone(zones: TimeZone[], name: string): TimeZone | undefined {
  return zones.find(({ id, formerId }) => id === name || formerId === name);
}

/** The zone to show once a country is chosen. Among several that do not fit the device, the owner picks. */
export function zoneIn(zones: TimeZone[], country: string, present: string): string {
  const inCountry = zones.filter((zone) => zone.countries[0] === country).map(({ id }) => id);
  if (inCountry.includes(present)) return present;
  const [only = '', ...others] = inCountry;
  return others.length === 0 ? only : '';
}

/** Every zone, after the chosen one and the country's own. */
export function zoneOptions(zones: TimeZone[], country: string, chosen: string): ZoneOption[] {
  const listed = findZone(zones, chosen);
  const ordered = new Set([
    ...(listed ? [listed] : []),
    ...zones.filter((zone) => zone.countries[0] === country),
    ...zones,
  ]);
  const options = [...ordered].map((zone) => ({
    value: zone === listed ? chosen : zone.id,
    label: zone.name,
    help: zone.id === zone.name ? undefined : zone.id.replaceAll('_', ' '),
    keywords: [...zone.keywords, zone.id, zone.formerId ?? ''],
  }));
  return listed || chosen === '' ? options : [{ value: chosen, label: chosen }, ...options];
}
