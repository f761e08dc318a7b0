// Takes away what Node has and Hermes lacks, so that using it fails here instead of on a phone.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'DurationFormat',
  'supportedValuesOf',
])
  delete Intl[name];
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;

Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct: (NumberFormat, [locale, options]) =>
    new NumberFormat(locale, {
      ...(options?.currency === 'IDR' && { minimumFractionDigits: 2 }),
      ...options,
      notation: undefined,
      signDisplay: undefined,
      roundingMode: 'halfEven',
    }),
});
