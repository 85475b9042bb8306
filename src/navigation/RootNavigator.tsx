import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { EditorScreen } from '@/screens/EditorScreen';
import { ExportScreen } from '@/screens/ExportScreen';
import { GeneratingScreen } from '@/screens/GeneratingScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PresenterScreen } from '@/screens/PresenterScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { TermsScreen } from '@/screens/TermsScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No route is a native modal: on iOS one would cover the sheets and toasts drawn at the root. */
export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* iOS 26 starts the back gesture anywhere, which would compete with swiping slides. */}
      <Stack.Screen
        name="Editor"
        component={EditorScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="Generating" component={GeneratingScreen} />
        <Stack.Screen name="Presenter" component={PresenterScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
