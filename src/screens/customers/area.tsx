import Users from 'lucide-react-native/icons/users';
import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import { CustomerListScreen } from './CustomerListScreen';
import { EditCustomerScreen } from './form/EditCustomerScreen';
import { NewCustomerScreen } from './form/NewCustomerScreen';
import { CustomerScreen } from './page/CustomerScreen';

export const customerArea: Area = {
  screens: can =>
    can('customers.view') && (
      <>
        <Stack.Screen name="CustomerList" component={CustomerListScreen} />
        <Stack.Screen name="Customer" component={CustomerScreen} />
        {can('customers.write') && (
          <>
            <Stack.Screen name="NewCustomer" component={NewCustomerScreen} />
            <Stack.Screen name="EditCustomer" component={EditCustomerScreen} />
          </>
        )}
      </>
    ),
  menu: [
    {
      group: 'work',
      icon: Users,
      label: 'customers.title',
      hint: 'customers.menuHint',
      isAllowed: can => can('customers.view'),
      open: stack => stack.push('CustomerList'),
      tab: { name: 'Customers', component: CustomerListScreen },
    },
  ],
};
