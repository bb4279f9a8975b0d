import { screen } from '@testing-library/react-native';
import { fill, restartApp, tap } from '../../support/app';
import { addDevice } from '../../support/records';
import { IMEI, manyImeis, OTHER_IMEI } from '../../support/stock';
import { paste, startBatch } from './openStock';

test('bad lines are shown as skipped beside the good ones', async () => {
  await startBatch();

  await paste(`IMEI\n${IMEI}\n\n3.56938E+14\n${OTHER_IMEI}`);

  expect(await screen.findByText('2 new · 2 skipped')).toBeVisible();
  expect(
    screen.getByText('A spreadsheet has rounded this number.'),
  ).toBeVisible();
});

test('the bad line of a long list can be shown alone', async () => {
  await startBatch();
  await paste([...manyImeis(200), '3.56938E+14'].join('\n'));

  await tap('To review 1');

  expect(await screen.findByText('3.56938E+14')).toBeVisible();
});

test('a wrong check digit is warned of, and still received', async () => {
  await startBatch();
  await paste('356938035643801');
  await screen.findByText('Check digit looks wrong');

  await tap('Receive 1 device');

  expect(await screen.findByText('1 device received')).toBeVisible();
});

test('a mistyped line can be mended where it is', async () => {
  await startBatch();
  await paste('35693803564380');

  await tap(/^35693803564380/);
  await fill('IMEI', IMEI);
  await tap('Done');

  expect(await screen.findByText('1 new')).toBeVisible();
});

test('a line can be removed', async () => {
  await startBatch();
  await paste(`${IMEI} ${OTHER_IMEI}`);

  await tap('Remove 35 693803 564380 9');

  expect(await screen.findByText('1 new')).toBeVisible();
});

test('1,000 pasted IMEIs are judged in one request and received in one', async () => {
  const { company } = await startBatch();

  await paste(manyImeis(1000).join('\n'));
  await screen.findByText('1,000 new');
  await tap('Receive 1,000 devices');
  await screen.findByText('1,000 devices received');

  const requests = await company.takeRequests();
  expect(requests.filter(request => request.startsWith('POST'))).toEqual([
    'POST /units/check',
    'POST /devices/batch',
  ]);
});

test('a list past the limit is refused and stays in its box', async () => {
  await startBatch();
  const list = manyImeis(1001).join('\n');

  await paste(list);

  expect(await screen.findByText(/1,000 units at most/)).toBeVisible();
  expect(screen.getByLabelText('Type or paste IMEIs').props.value).toBe(list);
});

test('a batch survives leaving the screen', async () => {
  await startBatch();
  await paste(IMEI);

  await tap('Close');
  await tap('Receive devices');

  expect(await screen.findByText('35 693803 564380 9')).toBeVisible();
});

test('after a restart, Home leads back to the batch', async () => {
  const { company, phone } = await startBatch();
  await paste(IMEI);

  await restartApp(company, phone);
  await tap(/Finish receiving/);

  expect(await screen.findByText('35 693803 564380 9')).toBeVisible();
});

test('a discarded batch starts again from the model', async () => {
  await startBatch();
  await paste(IMEI);

  await tap('More actions');
  await tap('Discard this batch');
  await tap('Discard');

  expect(await screen.findByText('What has arrived?')).toBeVisible();
});

test('a unit that someone else received meanwhile stays up to say so', async () => {
  const { company } = await startBatch();
  await paste(`${IMEI} ${OTHER_IMEI}`);
  await screen.findByText('2 new');
  await addDevice(company, { imei: IMEI });

  await tap('Receive 2 devices');

  expect(await screen.findByText('1 device received')).toBeVisible();
  expect(
    await screen.findByText('This device is already in stock'),
  ).toBeVisible();
});

test('retrying after a lost reply reports the units as received, not as known', async () => {
  const { company } = await startBatch();
  await paste(IMEI);
  await screen.findByText('1 new');
  await company.setFault('loseReply');
  await tap('Receive 1 device');
  await screen.findByText('No connection – try again');
  await company.setFault('none');

  await tap('Retry');

  expect(await screen.findByText('1 device received')).toBeVisible();
});

test('a batch that turns out to be received already is put away with one tap', async () => {
  const { company } = await startBatch();
  await addDevice(company, { imei: IMEI });
  await paste(IMEI);

  await tap('Done');
  await tap('Receive devices');

  expect(await screen.findByText('What has arrived?')).toBeVisible();
});
