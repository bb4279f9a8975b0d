import { screen } from '@testing-library/react-native';
import { fill, restartApp, signInAs, tap } from '../../support/app';
import {
  expireSignIn,
  storedKeys,
  technicianAtHome,
  untilGone,
} from '../../support/onPhone';
import { editPerson } from '../../support/staff';

async function expiredWhileTyping() {
  const app = await technicianAtHome();
  await tap(/Next job/);
  await fill('Notes', 'Behind the glove box');
  await expireSignIn(app.company, app.phone);
  await app.phone.putAway(1);
  await screen.findByText('Sign in again to continue');
  return app;
}

test('signing in again returns to the form as it was, ready to save', async () => {
  const { technician, job } = await expiredWhileTyping();

  await signInAs(technician);
  await tap('Save');

  expect(await screen.findByText(/Next job/)).toBeVisible();
  expect(await technician.read(`/jobs/${job.id}`)).toMatchObject({
    notes: 'Behind the glove box',
  });
});

test('an expired sign-in leaves no token and no saved read', async () => {
  const { phone } = await expiredWhileTyping();

  expect(phone.token).toBeNull();
  expect(storedKeys(phone, '/reads/')).toEqual([]);
});

test('the draft outlives a restart on the Sign in screen', async () => {
  const { company, phone, technician } = await expiredWhileTyping();

  await restartApp(company, phone);
  await signInAs(technician);
  await tap(/Next job/);

  expect(await screen.findByDisplayValue('Behind the glove box')).toBeVisible();
});

test('Switch company on the Sign in screen asks before the draft is lost', async () => {
  const { phone } = await expiredWhileTyping();

  await tap('Switch company');

  expect(screen.getByText('Switch company?')).toBeVisible();
  expect(storedKeys(phone, '/drafts/')).toHaveLength(1);
});

test('someone else who signs in gets neither the screen nor the draft', async () => {
  const { company, phone } = await expiredWhileTyping();

  await signInAs(company.admin);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(storedKeys(phone, '/drafts/')).toEqual([]);
});

test('an expiry in the scanner returns to the form that opened it', async () => {
  const { company, phone, technician } = await technicianAtHome();
  await tap(/Next job/);
  await tap('Clear Device');
  await tap('Scan the device');
  await expireSignIn(company, phone);
  await phone.putAway(1);

  await signInAs(technician);

  expect(await screen.findByText('Complete install')).toBeVisible();
});

describe('when a permission is taken away', () => {
  async function refusedSave() {
    const app = await technicianAtHome();
    const { company, technician } = app;
    await tap(/Next job/);
    await fill('Notes', 'Behind the glove box');
    await editPerson(company.admin, technician, {
      roleId: company.roleIds.storekeeper,
    });
    await tap('Save');
    return app;
  }

  test('the action says “Not allowed” and is then hidden', async () => {
    await refusedSave();

    expect((await screen.findAllByText('Not allowed'))[0]).toBeVisible();
    await screen.findByRole('tab', { name: 'Stock' });
    expect(screen.queryByRole('tab', { name: 'Jobs' })).toBeNull();
  });

  test('what the old role could see leaves Home and the disk', async () => {
    const { phone, job } = await refusedSave();

    await screen.findByRole('tab', { name: 'Stock' });
    await untilGone(/Next job/);

    expect([...phone.stored.values()].join()).not.toContain(job.plate);
  });
});
