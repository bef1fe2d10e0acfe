import type { Context } from '../core/context';
import { hyperswitch } from '../services/payments/hyperswitch';
import type { Settings } from './settings';

/** Card and outside wallet, where they are configured. */
export function openPayments(settings: Settings): Pick<Context, 'payments'> {
  const { HYPERSWITCH_URL: url, HYPERSWITCH_API_KEY: apiKey } = settings;
  const { HYPERSWITCH_WEBHOOK_KEY: webhookKey } = settings;
  if (!url || !apiKey || !webhookKey) return {};
  return {
    payments: hyperswitch({
      url: () => url.replace(/\/$/, ''),
      apiKey,
      webhookKey,
      profileId: settings.HYPERSWITCH_PROFILE_ID,
      walletTypes: settings.HYPERSWITCH_WALLET_TYPES,
    }),
  };
}
