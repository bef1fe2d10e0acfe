import NetInfo from '@react-native-community/netinfo';
import { online, recheckOnline, watchOnline } from '../../src/lib/online';
import { answer, stubFetch } from './server';

const fetch = stubFetch();
const serverIs = (up: boolean) => fetch.mockResolvedValue(answer(up ? 200 : 503, {}));

async function systemReports(isInternetReachable: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected: true, isInternetReachable } as never);
  await jest.advanceTimersByTimeAsync(0);
}

beforeAll(() => {
  jest.useFakeTimers();
  serverIs(true);
  watchOnline();
});

test('our own server is probed, and nobody else', () => {
  expect(fetch.mock.calls.map(([url]) => url)).toEqual(['http://127.0.0.1:4000/api/health']);
  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

test('the server decides, whatever Android thinks of the internet', async () => {
  const seen = jest.fn();
  const unsubscribe = online.subscribe((isOnline) => seen(isOnline));
  await systemReports(false);
  expect(seen).not.toHaveBeenCalled();

  serverIs(false);
  await systemReports(true);
  await systemReports(true);
  serverIs(true);
  await jest.advanceTimersByTimeAsync(3000);
  expect(seen.mock.calls.flat()).toEqual([false, true]);
  unsubscribe();
});

test('a probe reads its answer, which ends the request', async () => {
  const text = jest.fn(async () => '');
  fetch.mockResolvedValueOnce({ status: 200, text });
  await systemReports(true);
  expect(text).toHaveBeenCalled();
});

test('a probe that fails after a later one has answered is ignored', async () => {
  fetch.mockReturnValueOnce(new Promise((_, reject) => setTimeout(reject, 1000)));
  recheckOnline();
  await systemReports(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(online.get()).toBe(true);
});
