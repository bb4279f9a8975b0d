import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { startCompany } from '../../support/app';
import { openFromMore } from '../../support/menu';

test('a list loads its next page when its end comes into view', async () => {
  const company = await startCompany();
  for (let number = 1; number <= 40; number += 1) {
    await company.admin.save('/roles', {
      name: `Branch ${number}`,
      permissions: [],
    });
  }
  await openFromMore(company, 'Roles');
  await screen.findByText('Branch 1');
  const list = screen.UNSAFE_getByType(FlatList);
  const names = () => list.props.data.map(role => role.name);
  expect(names()).not.toContain('Technician');

  fireEvent(list, 'endReached');

  await waitFor(() => expect(names()).toContain('Technician'));
});
