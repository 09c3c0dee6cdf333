/** ISO 4217 codes, with the number of decimals of each one's minor unit. */
// prettier-ignore
const MINOR_UNIT_DIGITS = {
  AED: 2, ARS: 2, AUD: 2, BDT: 2, BHD: 3, BRL: 2, BTN: 2, CAD: 2, CHF: 2,
  CLP: 0, CNY: 2, COP: 2, CZK: 2, DKK: 2, EGP: 2, EUR: 2, GBP: 2, GEL: 2,
  HKD: 2, HUF: 2, IDR: 2, ILS: 2, INR: 2, ISK: 0, JPY: 0, KRW: 0, KWD: 3,
  KZT: 2, MAD: 2, MNT: 2, MXN: 2, MYR: 2, NOK: 2, NZD: 2, PEN: 2, PHP: 2,
  PKR: 2, PLN: 2, QAR: 2, RON: 2, RSD: 2, RUB: 2, SAR: 2, SEK: 2, SGD: 2,
  THB: 2, TND: 3, TRY: 2, TWD: 2, UAH: 2, USD: 2, VND: 0, ZAR: 2,
} as const;

export type Currency = keyof typeof MINOR_UNIT_DIGITS;
export const CURRENCIES = Object.keys(MINOR_UNIT_DIGITS) as Currency[];

export function getMinorUnitDigits(currency: Currency): number {
  return MINOR_UNIT_DIGITS[currency];
}

/** For display and export only; arithmetic stays in minor units. */
export function convertToMajorUnits(
  amount: number,
  currency: Currency,
): number {
  return amount / 10 ** getMinorUnitDigits(currency);
}

/**
 * Parses "95", "9.50" or "9,5" to minor units. Returns null for anything else, including more
 * decimals than the currency has, so "1,200" is never read as 1.20.
 */
export function parseAmount(text: string, currency: Currency): number | null {
  const digitCount = getMinorUnitDigits(currency);
  const [, whole, fraction = ''] =
    /^(\d{1,12})(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  return whole === undefined || fraction.length > digitCount
    ? null
    : Number(whole + fraction.padEnd(digitCount, '0'));
}
