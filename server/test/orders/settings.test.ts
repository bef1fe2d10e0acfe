import { describe, expect, test } from 'vitest';
import { openPayments } from '../../src/cli/openPayments';
import { readSettings } from '../../src/cli/settings';

const keys = { HYPERSWITCH_API_KEY: 'key', HYPERSWITCH_WEBHOOK_KEY: 'other key' };
const configured = { HYPERSWITCH_URL: 'http://127.0.0.1:8080', ...keys };
const methodsWith = (variables: Record<string, string>) =>
  openPayments(readSettings(variables)).payments?.methods;

describe('the payment settings', () => {
  test('offer only what is set up', () => {
    expect(methodsWith({})).toBeUndefined();
    expect(methodsWith(configured)).toEqual(['card']);
    expect(methodsWith({ ...configured, HYPERSWITCH_WALLET_TYPES: 'paypal, google_pay' })).toEqual([
      'card',
      'external_wallet',
    ]);
  });

  test('refuse a provider whose webhooks could not be checked', () => {
    expect(() => methodsWith({ ...configured, HYPERSWITCH_WEBHOOK_KEY: '' })).toThrow(
      'HYPERSWITCH_WEBHOOK_KEY: must be set',
    );
  });
});
