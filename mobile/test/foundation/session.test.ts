import NetInfo from '@react-native-community/netinfo';
import { Image } from 'expo-image';
import { getItem } from 'expo-secure-store';
import { queryClient, recordKey } from '../../src/api/cache';
import { keepCacheStored } from '../../src/api/storedCache';
import { startSync } from '../../src/api/sync';
import { currentLocale } from '../../src/lib/i18n';
import { usePrivateImage } from '../../src/lib/privateImages';
import { endSession, startSession } from '../../src/lib/session';
import { accountStorage, deviceStorage } from '../../src/lib/storage';
import { answer, sessionOf, stubFetch, stubSockets } from './server';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('../../src/api/push', () => ({ keepPushRegistered: () => () => undefined }));

const mila = sessionOf('mila', 'nl');
const offerKey = recordKey('offer', '1');

beforeAll(() => {
  jest.useFakeTimers();
  stubSockets();
  stubFetch().mockResolvedValue(answer(200, mila.user));
  startSync();
});
afterEach(endSession);

test('the connection is probed at our own server', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'http://127.0.0.1:4000/api/health',
      useNativeReachability: false,
    }),
  );
});

test('the token is kept in the keychain alone, and goes with private photos', () => {
  startSession(mila);
  expect(getItem('token')).toBe(mila.token);
  expect(
    deviceStorage
      .getAllKeys()
      .map((key) => deviceStorage.getString(key))
      .join(),
  ).not.toContain(mila.token);
  expect(usePrivateImage('cover', 240)).toEqual({
    uri: 'http://127.0.0.1:4000/api/media/cover?width=240',
    headers: { authorization: `Bearer ${mila.token}` },
  });
});

test('the end of a session wipes all but the drafts', async () => {
  startSession(mila);
  const storage = accountStorage('mila');
  storage.set('draft', 'Fairphone');
  queryClient.setQueryData(offerKey, { title: 'Bicycle' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(storage.getString('queries')).toContain('Bicycle');
  expect(currentLocale().language).toBe('nl');
  jest.mocked(Image.clearDiskCache).mockClear();

  // A change just before the end must not be saved after it.
  queryClient.setQueryData(offerKey, { title: 'Camera' });
  endSession();
  await jest.advanceTimersByTimeAsync(1000);

  expect(storage.getString('queries')).toBeUndefined();
  expect(storage.getString('draft')).toBe('Fairphone');
  expect(queryClient.getQueryData(offerKey)).toBeUndefined();
  expect(getItem('token')).toBeNull();
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(currentLocale().language).toBe('en');
});

test('a read survives a failed refetch and a restart, and is then stale', async () => {
  const wipe = keepCacheStored('jonas');
  queryClient.setQueryData(offerKey, { title: 'Bicycle' });
  await queryClient.prefetchQuery({
    queryKey: offerKey,
    queryFn: () => Promise.reject(new Error()),
    staleTime: 0,
    retry: false,
  });
  await jest.advanceTimersByTimeAsync(1000);
  const stored = accountStorage('jonas').getString('queries');
  wipe();

  accountStorage('jonas').set('queries', stored);
  const wipeAgain = keepCacheStored('jonas');
  expect(queryClient.getQueryState(offerKey)).toMatchObject({
    data: { title: 'Bicycle' },
    status: 'success',
    isInvalidated: true,
  });
  wipeAgain();
});
