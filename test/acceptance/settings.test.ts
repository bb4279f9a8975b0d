import { screen, waitFor } from '@testing-library/react-native';
import { launchAs, startCompany, tap } from '../support/app';
import { bookInstall } from '../support/records';

test('12. Switch company: the app returns to Company code with no cached data', async () => {
  const company = await startCompany();
  const { technician, vehicle } = await bookInstall(company);
  const phone = await launchAs(company, technician);
  await waitFor(() =>
    expect([...phone.stored.values()].join()).toContain(vehicle.plate),
  );
  await tap('More');
  await tap(/Settings/);

  await tap(/Switch company/);

  expect(await screen.findByLabelText('Company code')).toBeVisible();
  expect([...phone.stored.keys()]).toEqual([]);
  expect(phone.token).toBeNull();
});
