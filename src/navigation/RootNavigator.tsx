import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';

import { SignInScreen } from '@/screens/auth/SignInScreen';
import { CenterPickerScreen } from '@/screens/centers/CenterPickerScreen';
import { useAppSelector } from '@/store/hooks';
import { selectActiveCenter, selectCacheScope } from '@/store/sessionSlice';

import { navigationRef } from './navigationRef';
import { PushTapHandler } from './PushTapHandler';
import { featureScreens } from './routes';
import { SessionEffects } from './SessionEffects';
import { TabNavigator } from './TabNavigator';
import type { RootRoutes } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootRoutes>();

// `ScreenMap` has already checked each component against its route.
const FEATURE_SCREENS = Object.entries(featureScreens) as [keyof RootRoutes, ComponentType][];

export function RootNavigator() {
  const theme = useNavigationTheme();
  const scope = useAppSelector(selectCacheScope);
  const centerId = useAppSelector((state) => selectActiveCenter(state)?.id);
  const isSignedIn = scope !== null;

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style="auto" />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {isSignedIn && !centerId && (
          <Stack.Screen name="InitialCenterPicker" component={CenterPickerScreen} />
        )}
        {centerId && (
          // A new key closes every screen, so that no form outlives its center.
          <Stack.Group navigationKey={centerId}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {FEATURE_SCREENS.map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Group>
        )}
      </Stack.Navigator>
      {isSignedIn && <SessionEffects key={scope} />}
      {isSignedIn && <PushTapHandler />}
    </NavigationContainer>
  );
}
