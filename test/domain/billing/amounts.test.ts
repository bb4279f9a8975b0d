import { readAmount } from '@installbay/domain/amounts';
import { createFormat } from '@installbay/domain/format';
import fc from 'fast-check';

describe.each(['en-KE', 'es-CO'])('In %s', locale => {
  test.each([
    ['1500', '1500.00'],
    ['1,500.00', '1500.00'],
    ['1.500,00', '1500.00'],
    ['1 500,5', '1500.50'],
    ['12,50', '12.50'],
    ['12.5', '12.50'],
    ['.5', '0.50'],
    ['12.', '12.00'],
    [' 1500\n', '1500.00'],
    ['1\u202f500,50', '1500.50'],
    ['1,500,000', '1500000.00'],
    ['1.500.000', '1500000.00'],
    ['1,00,000.50', '100000.50'],
    ['١٥٠٠٫٥', '1500.50'],
    ['999999999999.99', '999999999999.99'],
  ])('%j is read as %s', (typed, amount) => {
    expect(readAmount(typed, locale)).toEqual({ amount });
  });

  test.each([
    'ten',
    '.',
    '-5',
    '1e3',
    '1,50,0',
    '1.500.00',
    '15 00',
    '1500.505',
  ])('%j is not an amount', typed => {
    expect(readAmount(typed, locale).refusal.code).toBe('notAnAmount');
  });

  test('an amount that a form is filled with reads back the same', () => {
    const format = createFormat({ locale, currency: 'USD', timeZone: 'UTC' });
    fc.assert(
      fc.property(fc.stringMatching(/^(0|[1-9]\d{0,11})\.\d\d$/), amount => {
        expect(readAmount(format.amount(amount), locale)).toEqual({ amount });
      }),
      { seed: 7 },
    );
  });
});

test.each([
  ['1.500', 'en-KE'],
  ['1,500', 'es-CO'],
])(
  '%s is refused in %s, where it could be thousands or decimals',
  (typed, locale) => {
    expect(readAmount(typed, locale).refusal).toEqual({
      code: 'amountInDoubt',
      values: { typed },
    });
  },
);

test.each([
  ['1,500', 'en-KE'],
  ['1.500', 'es-CO'],
])('%s is thousands in %s', (typed, locale) => {
  expect(readAmount(typed, locale)).toEqual({ amount: '1500.00' });
});
