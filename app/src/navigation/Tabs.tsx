import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import React from 'react';
import { AccountScreen } from '../screens/AccountScreen';
import type { TabParams } from '../types/navigation';
import { SeriesStack } from './SeriesStack';
import { SyncStack } from './SyncStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const Tabs: React.FC = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="SeriesTab" component={SeriesStack} />
    <Tab.Screen name="SyncTab" component={SyncStack} />
    <Tab.Screen name="AccountTab" component={AccountScreen} />
  </Tab.Navigator>
);
