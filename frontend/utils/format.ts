import type { Day, Month } from '@agency/core/calendar/dates';
import type { Language } from '@agency/core/text/languages';
import { shownHours } from '@agency/core/milestones/milestones';
import { minorDigitsOf } from '@agency/core/text/currency';
import Big from 'big.js';
import { getLocales } from 'expo-localization';
import { amountInOrder, leftToRight } from './bidi';

type Maybe<T> = T | null | undefined;

export interface Format {
  language: Language;
  /** The language with the device's region, such as `en-GB`. Typed numbers are read by it too. */
  locale: string;
  number(value: Maybe<number>, decimals?: number): string;
  signed(value: Maybe<number>): string;
  /** Hermes on iOS has no compact notation and prints the number in full. */
  compact(value: Maybe<number>): string;
  percent(fraction: Maybe<number>, decimals?: number): string;
  currency(amount: Maybe<number | string>, code: string): string;
  hours(minutes: Maybe<number>): string;
  day(day: Maybe<Day>): string;
  fullDay(day: Maybe<Day>): string;
  month(month: Maybe<Month>): string;
  /** A time of day such as `08:30`, which never shifts either. */
  timeOfDay(time: string): string;
  /** Instants are shown in the device's time zone; days and months are labels and never shift. */
  instant(iso: Maybe<string>): string;
  date(iso: Maybe<string>): string;
  time(iso: Maybe<string>): string;
}

const UNKNOWN = '–';

/** Making an Intl formatter costs about a hundred times as much as using one. */
function once<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

function inDeviceRegion(language: Language): string {
  const region = getLocales()[0]?.regionCode ?? '';
  return /^([A-Z]{2}|\d{3})$/.test(region) ? `${language}-${region}` : language;
}

/** Hermes on iOS takes no rounding mode, and would round half to even. */
function halfUp(value: Maybe<number>, decimals: number): Maybe<number> {
  return value && value % 1 ? Big(value).round(decimals).toNumber() : value;
}

export const formatFor = once((language: Language): Format => {
  const locale = inDeviceRegion(language);
  const numbers = <Key>(
    options: (key: Key) => Intl.NumberFormatOptions,
  ): ((value: Maybe<number>, key: Key) => string) => {
    const formatter = once((key: Key) => new Intl.NumberFormat(locale, options(key)));
    return (value, key) => (typeof value === 'number' ? formatter(key).format(value) : UNKNOWN);
  };
  const dates = (options: Intl.DateTimeFormatOptions): ((text: Maybe<string>) => string) => {
    const formatter = once<void, Intl.DateTimeFormat>(
      () => new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, options),
    );
    return (text) => (text ? formatter().format(new Date(text)) : UNKNOWN);
  };
  const plain = numbers((digits: number) => ({ maximumFractionDigits: digits }));
  const short = numbers((digits: number) => ({ notation: 'compact', maximumFractionDigits: digits }));
  const share = numbers((digits: number) => ({ style: 'percent', maximumFractionDigits: digits }));
  const money = numbers((currency: string) => ({
    style: 'currency',
    currency,
    minimumFractionDigits: minorDigitsOf(currency),
    maximumFractionDigits: minorDigitsOf(currency),
  }));
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  const utcTime = dates({ ...clock, timeZone: 'UTC' });

  return {
    language,
    locale,
    number: (value, decimals = 0) => plain(halfUp(value, decimals), decimals),
    signed: (value) =>
      value
        ? leftToRight(`${value > 0 ? '+' : '−'}${plain(Math.round(Math.abs(value)), 0)}`)
        : plain(value, 0),
    compact: (value) => short(value, 1),
    percent: (fraction, decimals = 0) => share(halfUp(fraction, decimals + 2), decimals),
    currency: (amount, code) =>
      amountInOrder(
        money(halfUp(typeof amount === 'string' ? Number(amount) : amount, minorDigitsOf(code)), code),
      ),
    hours: (minutes) => plain(minutes && shownHours(minutes), 1),
    day: dates({ ...dayAndMonth, timeZone: 'UTC' }),
    fullDay: dates({ ...dayAndMonth, year: 'numeric', timeZone: 'UTC' }),
    month: dates({ month: 'long', year: 'numeric', timeZone: 'UTC' }),
    timeOfDay: (time) => utcTime(`1970-01-01T${time}:00Z`),
    instant: dates({ ...dayAndMonth, ...clock }),
    date: dates({ ...dayAndMonth, year: 'numeric' }),
    time: dates(clock),
  };
});
