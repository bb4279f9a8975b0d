import { createFormat } from '@installbay/domain/format';

test.each([
  ['USD', 'en-US', '$1,500.50'],
  ['UGX', 'en-UG', 'USh\u00a01,500.50'],
  ['EUR', 'de-DE', '1.500,50\u00a0€'],
])('%s in %s has two decimals, as in %s', (currency, locale, written) => {
  const format = createFormat({ currency, locale, timeZone: 'UTC' });

  expect(format.money('1500.5')).toBe(written);
});

test('a moment is shown on the company’s clock', () => {
  const format = createFormat({
    currency: 'PKR',
    locale: 'en-GB',
    timeZone: 'Asia/Karachi',
  });

  expect(format.dayAndTime('2028-01-31T20:30:00.000Z')).toBe(
    '1 Feb 2028, 01:30',
  );
});
