import { lazyScreen } from '../lazyScreen';
import { titled } from '../options';

export const walletScreens = {
  Wallet: {
    screen: lazyScreen(() => import('./WalletScreen')),
    linking: 'wallet',
    options: titled('wallet.title'),
  },
};
