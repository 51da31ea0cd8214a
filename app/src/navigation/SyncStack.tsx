import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { ChangesScreen } from '../screens/ChangesScreen';
import { JoinSeriesScreen } from '../screens/JoinSeriesScreen';
import { SyncScreen } from '../screens/SyncScreen';
import type { SyncStackParams } from '../types/navigation';

const Stack = createNativeStackNavigator<SyncStackParams>();

export const SyncStack: React.FC = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="JoinSeries" component={JoinSeriesScreen} />
    <Stack.Screen name="Changes" component={ChangesScreen} />
  </Stack.Navigator>
);
