import {
  renewalState,
  renewedExpiry,
} from '@installbay/domain/renewals/timing';

test.each([
  ['yesterday', 'overdue', '2027-01-06'],
  ['today', 'due', '2027-01-07'],
  ['on day 30', 'due', '2027-02-06'],
  ['on day 31', 'current', '2027-02-07'],
])('an expiry %s is %s', (_when, state, expiry) => {
  expect(renewalState(expiry, '2027-01-07')).toBe(state);
});

test('29 February counts as one of the 30 days', () => {
  expect(renewalState('2028-03-02', '2028-02-01')).toBe('due');
  expect(renewalState('2028-03-03', '2028-02-01')).toBe('current');
});

test('renewing early adds a year to the old expiry', () => {
  expect(renewedExpiry('2027-01-17', '2027-01-07')).toBe('2028-01-17');
});

test('renewing late gives a year from today', () => {
  expect(renewedExpiry('2026-11-01', '2027-01-07')).toBe('2028-01-07');
});

test('twelve months after 29 February is 28 February', () => {
  expect(renewedExpiry('2028-02-29', '2028-02-10')).toBe('2029-02-28');
});
