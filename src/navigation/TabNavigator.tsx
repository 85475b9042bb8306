import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountScreen } from '@/screens/AccountScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { MyDecksScreen } from '@/screens/MyDecksScreen';
import { colors, textVariants } from '@/theme';

import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon size={23} color={color} /> };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textVariants.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}>
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions('Home', Sparkles)} />
      <Tab.Screen
        name="MyDecks"
        component={MyDecksScreen}
        options={createTabOptions('My Decks', Layers)}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions('Account', CircleUser)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderTopColor: colors.border, backgroundColor: colors.tabBar },
});
