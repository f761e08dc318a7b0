import type { TimeZone } from '@agency/core/system/api';
import type { Language } from '@agency/core/text/languages';
import cityTimezones from 'city-timezones';
import ar from 'cldr-dates-full/main/ar/timeZoneNames.json';
import de from 'cldr-dates-full/main/de/timeZoneNames.json';
import en from 'cldr-dates-full/main/en/timeZoneNames.json';
import es from 'cldr-dates-full/main/es/timeZoneNames.json';
import fr from 'cldr-dates-full/main/fr/timeZoneNames.json';
import id from 'cldr-dates-full/main/id/timeZoneNames.json';
import pt from 'cldr-dates-full/main/pt/timeZoneNames.json';
import ru from 'cldr-dates-full/main/ru/timeZoneNames.json';
import tr from 'cldr-dates-full/main/tr/timeZoneNames.json';
import zh from 'cldr-dates-full/main/zh/timeZoneNames.json';
import { getTimezone } from 'countries-and-timezones';

const LARGE_CITY = 200_000;

const CLDR = {
  ...ar.main,
  ...de.main,
  ...en.main,
  ...es.main,
  ...fr.main,
  ...id.main,
  ...pt.main,
  ...ru.main,
  ...tr.main,
  ...zh.main,
};

function countryOf(zone: string): string | null {
  return getTimezone(zone)?.countries[0] ?? null;
}

/**
 * Asia/Kolkata for Asia/Calcutta. A zone that only shares another country's clocks keeps its own name, as
 * Europe/Stockholm does beside Europe/Berlin, since they may part again.
 */
function presentName(zone: string): string {
  const other = getTimezone(zone)?.aliasOf;
  return other && countryOf(other) === countryOf(zone) ? other : zone;
}

/** CLDR nests the zones by the parts of their names. */
function citiesIn(branch: object, path: string[] = []): [zone: string, city: string][] {
  if ('exemplarCity' in branch) return [[presentName(path.join('/')), String(branch.exemplarCity)]];
  if ('_type' in branch) return [];
  return Object.entries(branch).flatMap(([part, below]) => citiesIn(below, [...path, part]));
}

/** The largest first. */
function largeCitiesByZone(): Map<string, string[]> {
  const byZone = new Map<string, string[]>();
  const large = cityTimezones.cityMapping.filter(({ pop, timezone }) => timezone && pop >= LARGE_CITY);
  for (const { city, timezone } of large.sort((a, b) => b.pop - a.pop)) {
    const zone = presentName(timezone);
    byZone.set(zone, [...(byZone.get(zone) ?? []), city]);
  }
  return byZone;
}

const LARGE_CITIES = largeCitiesByZone();

export function timeZonesIn(language: Language): TimeZone[] {
  const cities = new Map(citiesIn(CLDR[language].dates.timeZoneNames.zone));
  const own = new Intl.DisplayNames(language, { type: 'region' });
  const english = new Intl.DisplayNames('en', { type: 'region' });
  const zones = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map((reported) => {
    const zone = reported === 'UTC' ? reported : presentName(reported);
    const country = countryOf(zone);
    const city = cities.get(zone) ?? zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
    const [countryName = city, englishName = 'GMT'] = country ? [own.of(country), english.of(country)] : [];
    return {
      id: zone,
      formerId: reported === zone ? null : reported,
      countries: getTimezone(zone)?.countries ?? [],
      name: [...new Set([city, countryName])].join(' · '),
      keywords: [...(LARGE_CITIES.get(zone) ?? []), englishName],
    };
  });
  const { compare } = new Intl.Collator(language);
  return zones.sort((a, b) => compare(a.name, b.name));
}
