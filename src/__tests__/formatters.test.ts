import type { TFunction } from 'i18next';
import { createFormatters } from '../i18n/formatters';

afterEach(() => jest.restoreAllMocks());

test("dates follow a change of the device's time zone", () => {
  const { formatDate } = createFormatters(
    'en-GB',
    String as unknown as TFunction,
  );
  const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');

  const dates = [0, -9 * 60].map(offsetMinutes => {
    getOffset.mockReturnValue(offsetMinutes);
    return formatDate('2027-01-31T23:30:00Z');
  });

  expect(dates).toEqual(['31 Jan 2027', '1 Feb 2027']);
});
