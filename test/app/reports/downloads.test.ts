import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startCompany, tap } from '../../support/app';
import { clientFor } from '../../support/client';
import { fitTracker } from '../../support/records';
import { editPerson } from '../../support/staff';
import { openReport } from './openReport';

const FILE = 'commissions_2027-01-01_2027-01-31';

async function openLoadedReport(company) {
  const phone = await openReport(company, 'Commissions');
  await screen.findByText('Nothing in these dates');
  return phone;
}

/** Presses without `tap`, which would wait for the download to end. */
async function startHeldDownload(files, format: string) {
  const download = files.holdNextDownload();
  fireEvent.press(screen.getByRole('button', { name: format }));
  await act(() => download.received);
  return download;
}

function endSignInOnServer(company, phone) {
  return clientFor(company.settings.apiBase, phone.token).save('/auth/logout');
}

test('a CSV of the range on screen can be shared', async () => {
  const company = await startCompany();
  await fitTracker(company);
  const { files } = await openReport(company, 'Commissions');

  await tap('Share this report');
  await tap(/Share as CSV/);

  await waitFor(() => expect(files.shared).toEqual([`${FILE}.csv`]));
  expect(files.saved.get(`${FILE}.csv`).toString()).toContain('Tom Technician');
});

test('a download shows its progress until the file opens', async () => {
  const { files } = await openLoadedReport(await startCompany());

  const download = await startHeldDownload(files, 'PDF');
  expect(screen.getByText('Preparing the file…')).toBeVisible();
  await act(download.finish);

  await waitFor(() => expect(files.opened).toEqual([`${FILE}.pdf`]));
  expect(screen.queryByText('Preparing the file…')).toBeNull();
});

test('a download that failed offline is retried with one tap', async () => {
  const phone = await openLoadedReport(await startCompany());
  await phone.setOnline(false);
  await tap('PDF');
  await screen.findByText('No connection – try again');

  await phone.setOnline(true);
  await tap('Retry');

  await waitFor(() => expect(phone.files.opened).toEqual([`${FILE}.pdf`]));
});

test.each([
  ['refuse', 'The server had a problem. Try again in a moment.'],
  ['signInPage', 'No connection – try again'],
  ['loseReply', 'No connection – try again'],
])('the fault "%s" opens no file and says why', async (fault, message) => {
  const company = await startCompany();
  const { files } = await openLoadedReport(company);
  await company.setFault(fault);

  await tap('CSV');

  expect(await screen.findByText(message)).toBeVisible();
  expect(files.opened).toEqual([]);
});

test('a download with an expired sign-in returns to Sign in', async () => {
  const company = await startCompany();
  const phone = await openLoadedReport(company);
  await endSignInOnServer(company, phone);

  await tap('PDF');

  expect(await screen.findByLabelText('Password')).toBeVisible();
});

describe('a download that is no longer allowed', () => {
  async function downloadAfterLosingReports() {
    const company = await startCompany();
    const person = await company.addStaff('admin');
    await openReport(company, 'Commissions', person);
    await screen.findByText('Nothing in these dates');
    await editPerson(company.admin, person, { roleId: company.roleIds.office });
    await tap('PDF');
  }

  test('says “Not allowed”', async () => {
    await downloadAfterLosingReports();

    expect((await screen.findAllByText('Not allowed'))[0]).toBeVisible();
  });

  test('closes the report', async () => {
    await downloadAfterLosingReports();

    await screen.findByRole('tab', { name: 'More' });
    expect(screen.queryByText('PDF')).toBeNull();
  });
});

test('a file that arrives after the sign-in has ended is not kept', async () => {
  const company = await startCompany();
  const phone = await openLoadedReport(company);
  const download = await startHeldDownload(phone.files, 'CSV');
  await endSignInOnServer(company, phone);
  await tap('Last month');
  await screen.findByLabelText('Password');

  await act(download.finish);

  expect(phone.files.saved.size).toBe(0);
  expect(phone.files.opened).toEqual([]);
});
