import { isPastDue } from '@installbay/domain/billing/invoiceRules';
import { totalsOf } from '@installbay/domain/billing/totals';

function linesAt(...prices) {
  return prices.map(unitPrice => ({ qty: 1, unitPrice }));
}

test('138.66 at 19% totals 165.01', () => {
  expect(
    totalsOf({ lines: [{ qty: 3, unitPrice: '46.22' }], taxPct: '19' }),
  ).toEqual({ subtotal: '138.66', tax: '26.35', total: '165.01' });
});

test('half a cent of tax is rounded up', () => {
  expect(totalsOf({ lines: linesAt('10.05'), taxPct: '10' }).tax).toBe('1.01');
});

test('tax is rounded on the subtotal and not on each line', () => {
  const lines = linesAt('0.05', '0.05', '0.05');

  expect(totalsOf({ lines, taxPct: '10' }).tax).toBe('0.02');
});

test.each([
  ['open', '2027-01-07', false],
  ['open', '2027-01-06', true],
  ['partial', '2027-01-06', true],
  ['paid', '2027-01-06', false],
  ['void', '2027-01-06', false],
])(
  'on 7 January, an invoice that is %s and due %s is past due: %s',
  (status, dueDate, expected) => {
    expect(isPastDue({ status, dueDate }, '2027-01-07')).toBe(expected);
  },
);
