import type { Api } from '@agency/core/api';
import type { ReplyOf } from '@agency/core/contract/endpoint';
import type { Language } from '@agency/core/text/languages';
import { getAllCountries } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { refuse } from '../refusal';

const CURRENCY_BY_COUNTRY: Record<string, string | undefined> = countryToCurrency;
const CURRENCIES = new Set<string>(Object.values(countryToCurrency));

export function currencyOf(country: string): string {
  return (
    CURRENCY_BY_COUNTRY[country] ?? refuse('invalid_request', `country: ${country} is not a country code`)
  );
}

export function requireCurrency(currency: string): void {
  if (!CURRENCIES.has(currency)) refuse('invalid_request', `currency: ${currency} is not a currency in use`);
}

/** Named on the server, because Hermes has no `Intl.DisplayNames`. */
export function regionsIn(language: Language): ReplyOf<Api['listRegions']> {
  const { compare } = new Intl.Collator(language);
  const named = <T extends { code: string }>(
    type: 'region' | 'currency',
    items: T[],
  ): (T & { name: string })[] => {
    const names = new Intl.DisplayNames(language, { type });
    return items
      .map((item) => ({ ...item, name: names.of(item.code) ?? item.code }))
      .sort((a, b) => compare(a.name, b.name));
  };
  const countries = Object.values(getAllCountries())
    .filter(({ id }) => CURRENCY_BY_COUNTRY[id])
    .map(({ id, timezones }) => ({ code: id, timeZones: timezones }));
  return {
    countries: named('region', countries),
    currencies: named(
      'currency',
      [...CURRENCIES].map((code) => ({ code })),
    ),
  };
}
