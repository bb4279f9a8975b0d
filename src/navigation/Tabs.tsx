import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph, type IconSource } from '@/components';
import { useSession } from '@/hooks/useSession';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/settings/MoreScreen';
import { placesFor } from './areas';
import { BottomBar } from './BottomBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

function tabOptions(
  title: string,
  icon: IconSource,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Glyph icon={icon} size={size} color={focused ? 'brand' : 'muted'} />
    ),
  };
}

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { tabs } = placesFor(useSession().can);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <BottomBar {...props} />}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={tabOptions(t('home.title'), House)}
      />
      {tabs.map(
        ({ tab, label, icon }) =>
          tab && (
            <Tab.Screen
              key={tab.name}
              {...tab}
              options={tabOptions(t(label), icon)}
            />
          ),
      )}
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={tabOptions(t('settings.more'), Menu)}
      />
    </Tab.Navigator>
  );
}
