import { RECORD_ICONS } from '@/components';
import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import { NewFollowUpScreen } from './NewFollowUpScreen';
import { RenewalListScreen } from './RenewalListScreen';
import { RenewalScreen } from './page/RenewalScreen';

export const renewalArea: Area = {
  screens: can =>
    can('renewals.work') && (
      <>
        <Stack.Screen name="RenewalList" component={RenewalListScreen} />
        <Stack.Screen name="Renewal" component={RenewalScreen} />
        <Stack.Screen name="NewFollowUp" component={NewFollowUpScreen} />
      </>
    ),
  menu: [
    {
      group: 'work',
      icon: RECORD_ICONS.renewal,
      label: 'renewals.title',
      hint: 'renewals.menuHint',
      isAllowed: can => can('renewals.work'),
      open: stack => stack.push('RenewalList'),
      tab: { name: 'Renewals', component: RenewalListScreen },
    },
  ],
};
