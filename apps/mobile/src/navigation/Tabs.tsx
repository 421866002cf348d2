import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MedicationsPage } from '../pages/medications/MedicationsPage';
import { MorePage } from '../pages/more/MorePage';
import { PatternsPage } from '../pages/patterns/PatternsPage';
import { TodayPage } from '../pages/today/TodayPage';
import { TrendsPage } from '../pages/trends/TrendsPage';
import type { TabParams } from '../types/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayPage} />
      <Tab.Screen name="Trends" component={TrendsPage} />
      <Tab.Screen name="Patterns" component={PatternsPage} />
      <Tab.Screen name="Medications" component={MedicationsPage} />
      <Tab.Screen name="More" component={MorePage} />
    </Tab.Navigator>
  );
}
