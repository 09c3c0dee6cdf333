import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  convertToMajorUnits,
  getMinorUnitDigits,
  parseAmount,
  type Currency,
} from '../../archery/club/money';
import { amountSchema } from '../../contract/clubDues';
import { useFormat } from '../useFormat';

const EXAMPLE_AMOUNT = 9550;

// Constructing an Intl formatter is slow on Hermes.
const currencyFormats: Record<string, Intl.NumberFormat> = {};

/** Returns a function that formats minor units; a whole amount has no decimals. */
export function useAmountFormat(
  currency: Currency,
): (amount: number) => string {
  const { locale } = useFormat();
  return amount => {
    const value = convertToMajorUnits(amount, currency);
    const digitCount = Number.isInteger(value)
      ? 0
      : getMinorUnitDigits(currency);
    const format = (currencyFormats[`${locale} ${currency} ${digitCount}`] ??=
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }));
    return format.format(value);
  };
}

/** A form field's schema that parses typed text to minor units. */
export function useAmountSchema(currency: Currency): z.ZodType<number, string> {
  const { t } = useTranslation();
  return z.string().transform((text, context) => {
    const result = amountSchema.safeParse(parseAmount(text, currency));
    if (result.success) {
      return result.data;
    }
    const example = convertToMajorUnits(EXAMPLE_AMOUNT, currency).toFixed(
      getMinorUnitDigits(currency),
    );
    context.addIssue(t('club.dues.invalidAmount', { example }));
    return z.NEVER;
  });
}
