import { lazyScreen } from '../lazyScreen';
import { titled } from '../options';

export const settingsScreens = {
  Settings: {
    screen: lazyScreen(() => import('./SettingsScreen')),
    linking: 'settings',
    options: titled('settings.title'),
  },
  ChangePassword: {
    screen: lazyScreen(() => import('./ChangePasswordScreen')),
    linking: 'settings/password',
    options: titled('settings.changePassword'),
  },
  DeleteAccount: {
    screen: lazyScreen(() => import('./DeleteAccountScreen')),
    linking: 'settings/delete',
    options: titled('erasure.title'),
  },
};
