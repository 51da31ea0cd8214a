import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useMemo } from 'react';
import { Setback } from '../components/Setback';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { SignInScreen } from '../screens/SignInScreen';
import { openStorage } from '../store/thunks/storage';
import { useTheme } from '../styles';
import type { RootStackParams } from '../types/navigation';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Shows the screens once the stored series are read. */
export const RootNavigator: React.FC = () => {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.storage.status);
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.canvas },
    }),
    [colors, dark],
  );

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return (
      <Setback
        title="Your series couldn’t be opened"
        hint="This device’s storage didn’t answer. Nothing has been changed."
        actionLabel="Try again"
        onAction={() => dispatch(openStorage())}
      />
    );
  }
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
