import { REPORT_NAMES } from '@installbay/domain/reports/types';
import { addInvoice } from '../../support/billing';
import { startCompany } from '../../support/server';

test.each(REPORT_NAMES)('the %s report needs reports.view', async name => {
  const office = await (await startCompany()).addStaff('office');

  expect((await office.get(`/reports/${name}?format=csv`)).status).toBe(403);
});

test.each([
  ['from=2027-02-30', { from: 'That date does not exist' }],
  [
    'from=2027-02-02&to=2027-02-01',
    { to: 'The last day cannot be before the first' },
  ],
  ['format=xlsx', { format: 'Ask for pdf or csv' }],
])('%s is refused, naming the field', async (query, fields) => {
  const { admin } = await startCompany();

  const reply = await admin.get(`/reports/jobs?${query}`);

  expect(reply).toMatchObject({ status: 422, body: { fields } });
});

test("a range is whole days on the company's clock", async () => {
  const company = await startCompany({
    timeZone: 'Asia/Karachi',
    now: '2028-01-31T20:30:00Z',
  });
  await addInvoice(company, { dueDate: '2028-02-15' });

  const rowsOn = async day =>
    (await company.admin.read(`/reports/receivables?from=${day}&to=${day}`))
      .rowCount;

  expect(await rowsOn('2028-01-31')).toBe(0);
  expect(await rowsOn('2028-02-01')).toBe(1);
});

test.each([
  ['pdf', 'application/pdf'],
  ['csv', 'text/csv; charset=utf-8'],
])(
  'a %s comes with its type and a name that holds its range',
  async (format, type) => {
    const { admin } = await startCompany();

    const { headers } = await admin.get(
      `/reports/jobs?from=2027-01-01&to=2027-01-31&format=${format}`,
    );

    expect(headers.get('content-type')).toBe(type);
    expect(headers.get('content-disposition')).toContain(
      `jobs_2027-01-01_2027-01-31.${format}`,
    );
  },
);
