import { isCallDue, openFollowUp } from '@installbay/domain/renewals/rules';

// The evening of 7 January in Lima, when it is already 8 January in UTC.
const lastFollowUp = { createdAt: '2027-01-08T01:00:00.000Z' };

function openWithExpiry(renewalExpiry) {
  return openFollowUp({ lastFollowUp, renewalExpiry }, 'America/Lima');
}

test('a follow-up is settled by a year bought on the same day', () => {
  expect(openWithExpiry('2028-01-07')).toBeNull();
});

test('a follow-up stays open through a few weeks of grace', () => {
  expect(openWithExpiry('2027-02-01')).toBe(lastFollowUp);
});

test.each([
  ['yesterday', true, '2027-01-06'],
  ['today', true, '2027-01-07'],
  ['tomorrow', false, '2027-01-08'],
  ['no day', false, null],
])('a call set for %s is due: %s', (_when, isDue, nextDate) => {
  expect(isCallDue({ nextDate }, '2027-01-07')).toBe(isDue);
});
