import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { IosDatePicker } from '@/platform/adapters/IosDatePicker';
import { fakePhone } from '../../fakes/fakePhone';
import { launchAs, startCompany, tap } from '../../support/app';
import { bookInstall } from '../../support/records';

async function chooseInPicker(moment) {
  const company = await startCompany();
  const { technician } = await bookInstall(company);
  const phone = fakePhone();
  phone.platform.DatePicker = IosDatePicker;
  await launchAs(company, technician, { phone });
  await tap(/Next job/);
  await tap(/^Date/);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(picker, 'valueChange', {}, new Date(moment));
}

test('Done puts the chosen moment in the field', async () => {
  await chooseInPicker('2041-03-09T11:00Z');

  await tap('Done');

  expect(screen.getByText(/2041/)).toBeVisible();
});

test('Cancel leaves the field as it was', async () => {
  await chooseInPicker('2041-03-09T11:00Z');

  await tap('Cancel');

  expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
  expect(screen.queryByText(/2041/)).toBeNull();
});
