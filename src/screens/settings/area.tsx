import Settings from 'lucide-react-native/icons/settings';
import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsArea: Area = {
  screens: () => (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    </>
  ),
  menu: [
    {
      group: 'account',
      icon: Settings,
      label: 'settings.title',
      hint: 'settings.menuHint',
      isAllowed: () => true,
      open: stack => stack.push('Settings'),
    },
  ],
};
