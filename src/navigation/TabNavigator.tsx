import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CrossingProvider } from '@/providers/CrossingProvider';
import { DocumentsScreen } from '@/screens/Documents';
import { HomeScreen } from '@/screens/Home';
import { MoreScreen } from '@/screens/More';
import { SimulatorScreen } from '@/screens/Simulator';
import { TripsScreen } from '@/screens/Trips';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <CrossingProvider>
      <Tabs.Navigator
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
        // A frozen tab doesn't re-render, so a tap on Home doesn't wait for the hidden tabs.
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Trips" component={TripsScreen} />
        <Tabs.Screen name="Simulator" component={SimulatorScreen} />
        <Tabs.Screen name="Documents" component={DocumentsScreen} />
        <Tabs.Screen name="More" component={MoreScreen} />
      </Tabs.Navigator>
    </CrossingProvider>
  );
}
