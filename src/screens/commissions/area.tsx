import { RECORD_ICONS } from '@/components';
import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import { CommissionScreen } from './CommissionScreen';

export const commissionArea: Area = {
  screens: () => (
    <Stack.Screen name="Commission" component={CommissionScreen} />
  ),
  menu: [
    {
      group: 'money',
      icon: RECORD_ICONS.commission,
      label: 'commissions.mine',
      hint: 'commissions.menuHint',
      isAllowed: () => true,
      open: stack => stack.push('Commission'),
    },
  ],
};
