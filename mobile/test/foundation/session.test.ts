import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { getItem } from 'expo-secure-store';
import { createHash } from 'node:crypto';
import { queryClient, recordKey } from '../../src/api/cache';
import { signOut } from '../../src/api/signOut';
import { keepCacheStored } from '../../src/api/storedCache';
import { startSync } from '../../src/api/sync';
import { currentLocale } from '../../src/lib/i18n';
import { online } from '../../src/lib/online';
import { usePrivateImage } from '../../src/lib/privateImages';
import { endSession, session, startSession } from '../../src/lib/session';
import { accountStorage, deviceStorage } from '../../src/lib/storage';
import { answer, sessionOf, stubFetch, stubSockets } from './server';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('../../src/api/push', () => ({ keepPushRegistered: () => () => undefined }));

const mila = sessionOf('mila', 'nl');
const offerKey = recordKey('offer', '1');

const fetch = stubFetch();

beforeAll(() => {
  jest.useFakeTimers();
  stubSockets();
  fetch.mockResolvedValue(answer(200, mila.user));
  startSync();
});
afterEach(endSession);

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
  const receipt = new File(Paths.cache, 'Receipt 1.pdf');
  receipt.write('%PDF-');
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
  expect(receipt.exists).toBe(false);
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

describe('signing out', () => {
  const sentTo = (path: string) =>
    fetch.mock.calls.filter(([url]) => url.endsWith(path)).map(([, request]) => request);
  async function comeBackOnline() {
    online.set(false);
    online.set(true);
    await jest.advanceTimersByTimeAsync(0);
  }
  beforeEach(() => {
    startSession(mila);
    fetch.mockClear();
  });

  test('online, it is one request', async () => {
    await signOut();
    await comeBackOnline();
    expect(sentTo('/auth/logout')).toMatchObject([
      { headers: { authorization: `Bearer ${mila.token}` } },
    ]);
    expect(sentTo('/auth/revoke')).toEqual([]);
  });

  test('offline, the token goes at once, and its hash is sent until the server has it', async () => {
    online.set(false);
    await signOut();
    expect([session.get(), getItem('token')]).toEqual([null, null]);
    expect(deviceStorage.getAllKeys().join()).not.toContain(mila.token);

    fetch.mockRejectedValueOnce(new Error());
    for (let times = 0; times < 3; times++) await comeBackOnline();
    const body = JSON.stringify({
      tokenHash: createHash('sha256').update(mila.token).digest('hex'),
    });
    expect(sentTo('/auth/revoke')).toMatchObject([{ body }, { body }]);
  });
});
