import { parseAmount } from '../../archery/club/money';

test.each([
  ['95', 'GBP', 9500],
  [' 19.99 ', 'GBP', 1999],
  ['9,5', 'EUR', 950],
  ['3000', 'JPY', 3000],
  ['1.250', 'KWD', 1250],
] as const)(
  '"%s" in %s is %i minor units',
  (text, currency, expectedAmount) => {
    expect(parseAmount(text, currency)).toBe(expectedAmount);
  },
);

test.each([
  ['', 'GBP'],
  ['-5', 'GBP'],
  ['1e3', 'GBP'],
  ['1,200', 'GBP'],
  ['30.5', 'JPY'],
] as const)('"%s" is not an amount in %s', (text, currency) => {
  expect(parseAmount(text, currency)).toBeNull();
});
