import { useTheme } from '@buscue/ui';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppStore } from '../runtime/runtime.hooks';
import { ArrivalWatchScreen } from '../screens/arrival-watch/ArrivalWatchScreen';
import { ChangeStopScreen } from '../screens/change-stop/ChangeStopScreen';
import { ChooseBusScreen } from '../screens/choose-bus/ChooseBusScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { RecognitionScreen } from '../screens/recognition/RecognitionScreen';
import { RouteSignScreen } from '../screens/route-sign/RouteSignScreen';
import { ServiceAlertsScreen } from '../screens/service-alerts/ServiceAlertsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StopGuidanceScreen } from '../screens/stop-guidance/StopGuidanceScreen';
import { StopNoteScreen } from '../screens/stop-note/StopNoteScreen';
import type { AppStackParams } from './navigation.types';
import { useCameraOnArrival } from './useCameraOnArrival';

const Stack = createNativeStackNavigator<AppStackParams>();

export function AppNavigator() {
  const { palette, isDark, reduceMotion } = useTheme();
  const hasCompletedOnboarding = useAppStore('settings', (state) => state.hasCompletedOnboarding);
  const navigationRef = useNavigationContainerRef<AppStackParams>();
  useCameraOnArrival(navigationRef);

  const colors = { ...DefaultTheme.colors, background: palette.canvas };
  return (
    <NavigationContainer ref={navigationRef} theme={{ ...DefaultTheme, dark: isDark, colors }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: reduceMotion ? 'none' : 'default' }}
      >
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="ChangeStop" component={ChangeStopScreen} />
            <Stack.Screen name="ChooseBus" component={ChooseBusScreen} />
            <Stack.Screen name="ArrivalWatch" component={ArrivalWatchScreen} />
            <Stack.Screen name="RouteSign" component={RouteSignScreen} />
            <Stack.Screen name="Recognition" component={RecognitionScreen} />
            <Stack.Screen name="StopGuidance" component={StopGuidanceScreen} />
            <Stack.Screen name="StopNote" component={StopNoteScreen} />
            <Stack.Screen name="ServiceAlerts" component={ServiceAlertsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
