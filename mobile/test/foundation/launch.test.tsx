import { phoneUrl } from '@marketplace/contract/clients';
import { act, render, screen } from '@testing-library/react-native';
import { getLastNotificationResponse } from 'expo-notifications';
import { Linking } from 'react-native';
import { queryClient } from '../../src/api/cache';
import { endSession, startSession } from '../../src/lib/session';
import { App } from '../../src/screens/App';
import { sessionOf, stubFetch } from './server';

// The real navigators, with each screen standing in as its name and parameters.
jest.mock('../../src/screens/lazyScreen', () => {
  const { Text } = require('react-native');
  const Named = ({ route }) => <Text>{[route.name, route.params?.id].join(' ')}</Text>;
  return { lazyScreen: () => Named, preloadScreens: jest.fn() };
});
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.json').expo },
}));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const id = '3f1d2c4b-5a69-4788-9a0b-1c2d3e4f5a6b';
const patiently = { timeout: 20_000 };
const links = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} } as never);

function launch(url: string | null = null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  render(<App />);
}

beforeEach(() => {
  jest.useFakeTimers();
  stubFetch().mockReturnValue(new Promise(() => undefined));
  startSession(sessionOf('mila'));
});

afterEach(() => {
  endSession();
  queryClient.clear();
});

test('the push that launched the app opens its offer', async () => {
  const data = { refKind: 'offer', refId: id };
  jest
    .mocked(getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request: { content: { data } } } } as never);
  launch();
  expect(await screen.findByText(`Offer ${id}`, {}, patiently)).toBeTruthy();
});

test('a return from paying opens the order, and only once if it is open already', async () => {
  const url = phoneUrl(`orders/${id}`);
  launch(url);
  await screen.findByText(`Order ${id}`, {}, patiently);
  await act(async () => links.mock.lastCall![1]({ url }));
  expect(screen.getAllByText(/^Order /, { includeHiddenElements: true })).toHaveLength(1);
  expect(screen.getByLabelText('Back')).toBeTruthy();
});
