import {
  createBottomTabNavigator,
  useBottomTabBarHeight,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Bell } from '../components/notifications/Bell';
import { FollowPushes } from '../components/notifications/FollowPushes';
import { ShopActions } from '../components/search/ShopActions';
import { TabBarOverlap } from '../components/ui/Screen';
import { haptics } from '../lib/haptics';
import { cartTab } from './cart/screens';
import { homeTab } from './catalogue/screens';
import { messagesTab } from './chat/screens';
import { profileTab } from './profile/screens';
import { ReturnFromCamera } from './sell/ReturnFromCamera';
import { sellTab } from './sell/screens';
import { tabBarFloats, TabBarGround } from './TabBarGround';
import { TopBar } from './TopBar';

function AboveTabBar({ children }: { children: ReactNode }): ReactNode {
  const height = useBottomTabBarHeight();
  return <TabBarOverlap value={tabBarFloats ? height : 0}>{children}</TabBarOverlap>;
}

// Written inline, these would cost the navigator the types of its screens.
const screenOptions: BottomTabNavigationOptions = {
  header: ({ options }) => (
    <TopBar options={options}>
      <ShopActions />
      <Bell />
    </TopBar>
  ),
  tabBarLabelPosition: 'below-icon',
  tabBarBackground: () => <TabBarGround />,
  tabBarStyle: [tabBarFloats && { position: 'absolute' }, Platform.OS === 'web' && { height: 56 }],
};

export const Tabs = createBottomTabNavigator({
  backBehavior: 'history',
  screenOptions,
  layout: ({ children }) => (
    <FollowPushes>
      {children}
      <ReturnFromCamera />
    </FollowPushes>
  ),
  screenLayout: ({ children }) => <AboveTabBar>{children}</AboveTabBar>,
  screenListeners: { tabPress: haptics.tap },
  // In this order: Home, Messages, Sell, Cart, Profile.
  screens: {
    Home: homeTab,
    Messages: messagesTab,
    Sell: sellTab,
    Cart: cartTab,
    Profile: profileTab,
  },
});
