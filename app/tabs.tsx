import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { BottomTabs } from '@/components/layout/bottom-tabs';
import type { TabRoutes } from '@/constants/routes';
import { AccountScreen } from './screens/account';
import { ProjectsScreen } from './screens/projects';
import { SettingsScreen } from './screens/settings';

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS = { Home: House, Account: UserRound, Settings: SlidersHorizontal };

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabs {...props} icons={ICONS} />}>
      <Tab.Screen name="Home" component={ProjectsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
