// From CLDR 48. This is a table because engines disagree: Hermes on iOS gives IDR two decimals, and Node none.
const WHOLE =
  `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SLL SOS
  SYP UGX VND VUV XAF XOF XPF YER`.split(/\s+/);
const THOUSANDTHS = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** How many decimals a currency's smallest unit has: 2 for GBP, 0 for JPY, 3 for KWD. */
export function minorDigitsOf(currency: string): number {
  if (WHOLE.includes(currency)) return 0;
  return THOUSANDTHS.includes(currency) ? 3 : 2;
}
