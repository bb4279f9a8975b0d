import { screen, waitFor } from '@testing-library/react-native';
import { fakePhone } from '../../fakes/fakePhone';
import {
  fill,
  launchApp,
  restartApp,
  startCompany,
  tap,
} from '../../support/app';
import {
  storedKeys,
  technicianAtHome,
  untilStored,
  withLockOn,
} from '../../support/onPhone';

async function restartWithDamage({ company, phone }, part, text) {
  const keys = storedKeys(phone, part);
  expect(keys).not.toEqual([]);
  screen.unmount();
  keys.forEach(key => phone.stored.set(key, text));
  await launchApp(company, { phone });
}

async function withDraft() {
  const app = await technicianAtHome();
  await tap(/Next job/);
  await fill('Notes', 'Behind the glove box');
  return app;
}

describe.each([
  ['cut short', '{"data":{"wo'],
  ['of the wrong shape', '{"other":[1]}'],
])('a stored value that is %s', (_name, text) => {
  test('costs only itself when it is a read', async () => {
    await restartWithDamage(await withDraft(), '/reads/', text);

    await tap(/Next job/);

    expect(
      await screen.findByDisplayValue('Behind the glove box'),
    ).toBeVisible();
  });

  test('leaves a form that can be saved when it is a draft', async () => {
    await restartWithDamage(await withDraft(), '/drafts/', text);

    await tap(/Next job/);
    await tap('Save');

    expect(await screen.findByText('JOB-0001 saved')).toBeVisible();
  });

  test('returns to Company code, with nobody’s data left, when it is the company', async () => {
    const app = await withDraft();

    await restartWithDamage(app, 'session/company', text);

    expect(screen.getByLabelText('Company code')).toBeVisible();
    expect(storedKeys(app.phone, app.technician.id)).toEqual([]);
  });

  test('returns to Sign in when it is the person', async () => {
    await restartWithDamage(await technicianAtHome(), 'session/person', text);

    expect(screen.getByLabelText('Password')).toBeVisible();
  });

  test('asks for the password when it is the lock', async () => {
    await restartWithDamage(await withLockOn(), 'lock/isOn', text);

    expect(screen.getByLabelText('Password')).toBeVisible();
  });
});

describe('when something stored cannot be drawn', () => {
  const brokenDraft = JSON.stringify({
    changes: { device: null },
    idempotencyKeys: {},
  });
  let report;
  beforeEach(() => {
    report = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => report.mockRestore());

  test('an error screen leads back to Home', async () => {
    await restartWithDamage(await withDraft(), '/drafts/', brokenDraft);
    await tap(/Next job/);

    await tap('Back to the start');

    expect(await screen.findByText(/Next job/)).toBeVisible();
  });

  test('discarding the drafts lets the form open again', async () => {
    await restartWithDamage(await withDraft(), '/drafts/', brokenDraft);
    await tap(/Next job/);

    await tap(/Discard drafts/);
    await tap(/Next job/);

    expect(await screen.findByText('Complete install')).toBeVisible();
  });

  test('clearing saved data ends a crash at every launch, and keeps the drafts', async () => {
    const brokenHome = JSON.stringify({
      data: { work: { jobs: 7 } },
      savedAt: '2027-01-07T06:00:00.000Z',
      size: 1,
    });
    await restartWithDamage(await withDraft(), 'getHome', brokenHome);

    await tap(/Clear saved data/);
    await tap(/Next job/);

    expect(
      await screen.findByDisplayValue('Behind the glove box'),
    ).toBeVisible();
  });
});

test('with storage that takes nothing, a job can still be edited and saved', async () => {
  const { phone } = await technicianAtHome();
  phone.storageSize = 0;

  await tap(/Next job/);
  await fill('Notes', 'Behind the glove box');
  await tap('Save');

  expect(await screen.findByText('JOB-0001 saved')).toBeVisible();
});

test('on full storage, saved reads make room for a draft', async () => {
  const { company, phone } = await technicianAtHome();
  await tap(/Next job/);
  phone.storageSize = phone.storageUsed();

  await fill('Notes', 'Behind the glove box');
  await untilStored(phone, '/drafts/');
  await restartApp(company, phone);
  await tap(/Next job/);

  expect(await screen.findByDisplayValue('Behind the glove box')).toBeVisible();
});

test('storage that cannot be read at all still lets the app start', async () => {
  const phone = fakePhone();
  phone.platform.storage.readAll = () => Promise.reject(new Error('corrupt'));

  await launchApp(await startCompany(), { phone });

  expect(screen.getByLabelText('Company code')).toBeVisible();
});

test('a token that outlived an uninstall is removed', async () => {
  const phone = Object.assign(fakePhone(), { token: 'from-before' });

  await launchApp(await startCompany(), { phone });

  await waitFor(() => expect(phone.token).toBeNull());
});
