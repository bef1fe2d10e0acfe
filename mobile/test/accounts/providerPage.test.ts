import { phoneSignInUrl } from '@marketplace/contract/externalSignIn';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';
import app from '../../app.json';
import { visitProviderPage } from '../../src/lib/providerPage';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const page = 'https://id.example/authorize';

function visitEndingIn(result: object) {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result as WebBrowserAuthSessionResult);
  return visitProviderPage(page);
}

test('the server sends a phone back to the scheme that the app registers', () => {
  expect(phoneSignInUrl.split('://')[0]).toBe(app.expo.scheme);
});

test('the answer is read from the address that the browser came back to', async () => {
  const url = `${phoneSignInUrl}?answer=c3Rh-_U9eA`;
  expect(await visitEndingIn({ type: 'success', url })).toBe('c3Rh-_U9eA');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(page, phoneSignInUrl);
});

test.each(['cancel', 'dismiss'])('a browser that ends in %s gives no answer', async (type) => {
  expect(await visitEndingIn({ type })).toBeUndefined();
});
