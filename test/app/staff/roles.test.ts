import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fill, launchAs, startCompany, tap } from '../../support/app';
import { openFromMore } from '../../support/menu';

function ticked() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(checkbox => checkbox.props.accessibilityLabel);
}

test('ticking a permission ticks those that it needs', async () => {
  await openFromMore(await startCompany(), 'Roles');
  await tap('Add role');

  await tap('Bill customers');

  expect(ticked()).toEqual(['See customers', 'See billing', 'Bill customers']);
});

test('a new role shows in the list', async () => {
  await openFromMore(await startCompany(), 'Roles');
  await tap('Add role');
  await fill('Role name', 'Auditor');
  await tap('See reports');

  await tap('Save role');

  expect(await screen.findByText('Auditor')).toBeVisible();
  expect(screen.getByText('0 people · 1 of 12 permissions')).toBeVisible();
});

test('an admin who renames their own role sees the name on More at once', async () => {
  await openFromMore(await startCompany(), 'Roles');
  await tap(/^Admin/);
  await fill('Role name', 'Owner');
  await tap('Save role');
  await screen.findByText('Role saved');

  await tap('Back');

  expect(await screen.findByText('Owner')).toBeVisible();
});

test('an admin who gives up managing staff is not told “Not allowed”', async () => {
  const company = await startCompany();
  const { admin, roleIds } = company;
  await admin.put(`/roles/${roleIds.office}`, {
    name: 'Office',
    permissions: ['staff.admin'],
  });
  await company.addStaff('office');
  await openFromMore(company, 'Roles');
  await tap(/^Admin/);
  await tap('Manage staff and roles');
  const toasts = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();

  await tap('Save role');

  await screen.findByRole('tab', { name: 'More' });
  expect(toasts.mock.calls.flat()).toEqual(['Role saved']);
});

test('a role that nobody holds can be deleted', async () => {
  await openFromMore(await startCompany(), 'Roles');
  await tap(/^Storekeeper/);

  await tap('Delete role');
  await tap('Delete role');

  await screen.findByText('Technician');
  await waitFor(() => expect(screen.queryByText('Storekeeper')).toBeNull());
});

test('deleting a role that someone holds says what to do first', async () => {
  await openFromMore(await startCompany(), 'Roles');
  await tap(/^Admin/);

  await tap('Delete role');

  expect(screen.getByText(/Give them another role first/)).toBeVisible();
});

test('the last admin is told why their role must keep managing staff', async () => {
  await openFromMore(await startCompany(), 'Roles');
  await tap(/^Admin/);

  await tap('Manage staff and roles');
  await tap('Save role');

  expect(await screen.findByText(/Nobody would be left/)).toBeVisible();
});

test('a changed role reaches a signed-in phone without signing in again', async () => {
  const company = await startCompany();
  const phone = await launchAs(company, await company.addStaff('storekeeper'));
  expect(screen.queryByRole('tab', { name: 'Jobs' })).toBeNull();
  await company.admin.put(`/roles/${company.roleIds.storekeeper}`, {
    name: 'Storekeeper',
    permissions: ['jobs.work'],
  });

  await phone.setAppState('active');

  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeVisible();
});
