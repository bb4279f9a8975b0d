import { reportFileName } from '@installbay/domain/reports/files';
import { describeRange, rangeOf } from '@installbay/domain/reports/ranges';
import { createWording } from '@installbay/domain/wording';

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-07', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['thisYear', '2027-06-15', '2027-01-01', '2027-12-31'],
  ['next30Days', '2027-01-07', '2027-01-07', '2027-02-06'],
])('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(rangeOf(preset, today)).toEqual({ from, to });
});

test.each([
  [{}, 'All dates'],
  [{ from: '2027-01-01' }, 'From 1 Jan 2027'],
  [{ to: '2027-01-31' }, 'Up to 31 Jan 2027'],
  [{ from: '2027-01-07', to: '2027-01-07' }, '7 Jan 2027'],
  [{ from: '2027-01-01', to: '2027-01-31' }, '1 Jan 2027 – 31 Jan 2027'],
])('the range %j reads as "%s"', (range, words) => {
  const wording = createWording({
    locale: 'en-KE',
    currency: 'KES',
    timeZone: 'Africa/Nairobi',
  });

  expect(describeRange(range, wording)).toBe(words);
});

test('a file of all dates is named after today', () => {
  expect(reportFileName('receivables', {}, 'pdf', '2027-01-07')).toBe(
    'receivables_2027-01-07.pdf',
  );
});
