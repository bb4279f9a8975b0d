import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import {
  EditStaffMemberScreen,
  NewStaffMemberScreen,
} from './form/StaffFormScreens';
import { OneTimePasswordScreen } from './OneTimePasswordScreen';
import { NewRoleScreen, RoleScreen } from './roles/RoleFormScreens';
import { RoleListScreen } from './roles/RoleListScreen';
import { StaffListScreen } from './StaffListScreen';
import { StaffMemberScreen } from './StaffMemberScreen';

export const staffArea: Area = {
  screens: can =>
    can('staff.admin') && (
      <>
        <Stack.Screen name="StaffList" component={StaffListScreen} />
        <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
        <Stack.Screen name="NewStaffMember" component={NewStaffMemberScreen} />
        <Stack.Screen
          name="EditStaffMember"
          component={EditStaffMemberScreen}
        />
        <Stack.Screen
          name="OneTimePassword"
          component={OneTimePasswordScreen}
        />
        <Stack.Screen name="RoleList" component={RoleListScreen} />
        <Stack.Screen name="NewRole" component={NewRoleScreen} />
        <Stack.Screen name="Role" component={RoleScreen} />
      </>
    ),
  menu: [
    {
      group: 'company',
      icon: IdCard,
      label: 'staff.title',
      hint: 'staff.menuHint',
      isAllowed: can => can('staff.admin'),
      open: stack => stack.push('StaffList'),
    },
    {
      group: 'company',
      icon: ShieldCheck,
      label: 'staff.roles.title',
      hint: 'staff.roles.menuHint',
      isAllowed: can => can('staff.admin'),
      open: stack => stack.push('RoleList'),
    },
  ],
};
