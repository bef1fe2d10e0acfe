import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SheetHost } from '../components/ui/Sheet';
import { useIsSignedIn, useIsSignedOut } from '../lib/session';
import { authScreens, passwordResetScreens } from './auth/screens';
import { catalogueScreens } from './catalogue/screens';
import { chatScreens } from './chat/screens';
import { NotFoundScreen } from './NotFoundScreen';
import { notificationScreens } from './notifications/screens';
import { offerScreens } from './offers/screens';
import { titled } from './options';
import { orderScreens } from './orders/screens';
import { repairScreens } from './repairs/screens';
import { settingsScreens } from './settings/screens';
import { storeDetailsScreens } from './storeDetails/screens';
import { supportScreens } from './support/screens';
import { storeScreens } from './store/screens';
import { Tabs } from './Tabs';
import { TopBar } from './TopBar';
import { walletScreens } from './wallet/screens';

export const RootStack = createNativeStackNavigator({
  // A link that was opened while signed out is followed after signing in.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  layout: ({ children }) => <SheetHost>{children}</SheetHost>,
  screenOptions: {
    header: ({ options, back, navigation, route }) => {
      // Nothing lies under a screen that a link opened while signed out.
      const toSignIn =
        route.name === 'SignIn' ? undefined : (): void => navigation.replace('SignIn');
      return (
        <TopBar options={options} onBack={back ? navigation.goBack : toSignIn}>
          {options.headerRight?.({ canGoBack: Boolean(back) })}
        </TopBar>
      );
    },
  },
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs: { screen: Tabs, options: { headerShown: false } },
        ...catalogueScreens,
        ...chatScreens,
        ...notificationScreens,
        ...offerScreens,
        ...orderScreens,
        ...repairScreens,
        ...settingsScreens,
        ...storeScreens,
        ...storeDetailsScreens,
        ...supportScreens,
        ...walletScreens,
        NotFound: { screen: NotFoundScreen, linking: '*', options: titled('app.name') },
      },
    },
    SignedOut: { if: useIsSignedOut, screens: authScreens },
    Anyone: { screens: passwordResetScreens },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation().navigate` everywhere.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
