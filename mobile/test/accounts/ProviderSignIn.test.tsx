import { phoneSignInUrl } from '@marketplace/contract/externalSignIn';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { call } from '../../src/api/client';
import { endSession, session } from '../../src/lib/session';
import { authScreens } from '../../src/screens/auth/screens';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('../../src/api/client');

const started = { token: 'token', user: { id: 'noor' } };
const answers: Record<string, object> = {
  '/auth/methods': { providerName: 'Test ID', passwordReset: false },
  '/auth/external/begin': { url: 'https://id.example/authorize', deviceSecret: 'secret' },
  '/auth/external': started,
};
const Navigation = createStaticNavigation(createNativeStackNavigator({ screens: authScreens }));
const forever = { gcTime: Infinity };

afterEach(endSession);

test.each([
  ['as a result', false],
  ['as a link too, as on Android', true],
])('an answer that arrives %s finishes the sign-in once', async (_, alsoAsLink) => {
  jest
    .mocked(call)
    .mockReset()
    .mockImplementation(async ({ path }) => answers[path] as never);
  const links = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} } as never);
  const url = `${phoneSignInUrl}?answer=abc`;
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
    if (alsoAsLink) links.mock.lastCall![1]({ url });
    return { type: 'success', url };
  });

  const client = new QueryClient({ defaultOptions: { queries: forever, mutations: forever } });
  render(
    <QueryClientProvider client={client}>
      <Navigation
        linking={{ enabled: true, prefixes: ['europeanmarketplace://'], getInitialURL: () => null }}
      />
    </QueryClientProvider>,
  );
  fireEvent.press(await screen.findByText('Continue with Test ID', {}, { timeout: 20_000 }));

  await waitFor(() => expect(session.get()).toEqual(started), { timeout: 20_000 });
  expect(
    jest
      .mocked(call)
      .mock.calls.slice(1)
      .map(([, input]) => input),
  ).toEqual([{ body: { client: 'phone' } }, { body: { answer: 'abc', deviceSecret: 'secret' } }]);
});
