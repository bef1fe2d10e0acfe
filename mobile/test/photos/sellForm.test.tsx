import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { randomUUID } from 'node:crypto';
import { Modal } from 'react-native';
import { queryClient } from '../../src/api/cache';
import { CategoryField } from '../../src/components/drafts/CategoryField';
import { PhotoField } from '../../src/components/photos/PhotoField';
import { StoreField } from '../../src/components/storePicker/StoreField';
import { Draft, openDraft, recoverPendingPhotos } from '../../src/lib/drafts/draft';
import { startSession } from '../../src/lib/session';
import SellScreen from '../../src/screens/sell/SellScreen';
import { cachedFile, jpegBytes, picked, stubManipulator } from './device';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));
jest.mock('expo-image-picker');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const category = { id: randomUUID(), topic: 'phones', names: { en: 'Phones' } };
const store = {
  ...{ id: randomUUID(), name: 'Zweite Runde', city: 'Köln', country: 'DE' },
  ...{ status: 'verified', acceptsOffers: true, usualReplySeconds: null },
};
const navigation = { navigate: jest.fn() };
let accountId: string;
let uploadedKeys: string[];
let sent: { body: unknown; headers: Record<string, string> }[];

beforeEach(() => {
  [accountId, uploadedKeys, sent] = [randomUUID(), [], []];
  startSession({ token: 'token', user: { id: accountId } as never });
  stubManipulator();
  jest.spyOn(File.prototype, 'upload').mockImplementation(async () => {
    const key = randomUUID();
    uploadedKeys.push(key);
    return { status: 201, headers: {}, body: JSON.stringify({ key }) };
  });
  globalThis.fetch = jest.fn(async (url, { method, body, headers }) => {
    if (method === 'POST') sent.push({ body: JSON.parse(body), headers });
    const items = url.includes('categories') ? [category] : url.includes('recent') ? [] : [store];
    const answer = method === 'POST' ? { id: 'new-offer' } : { items, nextCursor: null };
    return { status: 200, text: async () => JSON.stringify(answer) };
  }) as never;
});

afterEach(() => queryClient.clear());

async function openForm() {
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContext value={navigation as never}>
        <SellScreen route={{ params: undefined }} />
      </NavigationContext>
    </QueryClientProvider>,
  );
  await screen.findByText('Phones');
}

function allowCamera(granted: boolean) {
  jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
}

async function choosePhotos(count: number) {
  const files = Array.from({ length: count }, () => cachedFile(jpegBytes));
  jest.mocked(picker.launchImageLibraryAsync).mockResolvedValue(picked(...files));
  fireEvent.press(screen.getByText('Choose photos'));
  await screen.findByText(`${count} of 8`);
  await waitFor(() => expect(screen.queryAllByLabelText(/^Uploading photo/)).toEqual([]));
}

test('the form sends an offer, and leaves no draft or file behind', async () => {
  await openForm();
  await choosePhotos(2);
  fireEvent.press(screen.getByText('Phones'));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Fairphone 5');
  fireEvent.press(screen.getByText('Used'));
  fireEvent.changeText(screen.getByLabelText('Asking price'), '40,-');
  fireEvent.press(screen.getByText('Choose a store'));
  fireEvent.press(await screen.findByText('Zweite Runde'));
  fireEvent.press(screen.getByText('Send offer'));

  await waitFor(() =>
    expect(navigation.navigate).toHaveBeenCalledWith('Offer', { id: 'new-offer' }),
  );
  expect(sent).toEqual([
    {
      headers: expect.objectContaining({ 'idempotency-key': expect.any(String) }),
      body: {
        ...{ imageKeys: uploadedKeys, categoryId: category.id, storeId: store.id },
        ...{ title: 'Fairphone 5', condition: 'used', description: '', askingPriceCents: 4000 },
      },
    },
  ]);
  expect(new Draft(accountId, 'offer').hasContent.get()).toBe(false);
  expect(new Directory(Paths.document, 'drafts', `${accountId}-offer`).list()).toEqual([]);
});

test('typing renders no other field', async () => {
  await openForm();
  await choosePhotos(1);
  const props = () =>
    [PhotoField, CategoryField, StoreField].map((field) => screen.UNSAFE_getByType(field).props);
  fireEvent.changeText(screen.getByLabelText('Title'), 'F');
  const before = props();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Fa');
  expect(screen.getByDisplayValue('Fa')).toBeTruthy();
  expect(props().map((now, index) => now === before[index])).toEqual([true, true, true]);
});

test('a tile is decoded at its own size, and the viewer turns with the phone', async () => {
  await openForm();
  await choosePhotos(1);
  expect(screen.UNSAFE_getByType(Image).props.enforceEarlyResizing).toBe(true);
  fireEvent.press(screen.getByLabelText(/^Enlarge photo/));
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});

test('a denied camera is explained, with a link to the settings', async () => {
  allowCamera(false);
  await openForm();
  fireEvent.press(screen.getByText('Take a photo'));
  await screen.findByText(/the app needs your camera/);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
});

test('a draft’s photos are moved out of the cache, and remembered by name', async () => {
  for (const file of Paths.cache.list()) file.delete();
  await openForm();
  await choosePhotos(2);
  expect(Paths.cache.list()).toEqual([]);

  const { saved, shelf } = new Draft(accountId, 'offer').photos.keeping!;
  expect(saved).toHaveLength(2);
  expect(JSON.stringify(saved)).not.toContain('file:');
  for (const { id } of saved) expect((await shelf.get(id))?.uri).toContain(Paths.document.uri);
});

test('a photo taken while Android closed the app joins its draft', async () => {
  allowCamera(true);
  jest.mocked(picker.launchCameraAsync).mockReturnValue(new Promise(() => undefined));
  jest.mocked(picker.getPendingResultAsync).mockResolvedValue(picked(cachedFile(jpegBytes)));
  await openForm();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Fairphone 5');
  fireEvent.press(screen.getByText('Take a photo'));
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();

  expect(await recoverPendingPhotos(randomUUID())).toBeUndefined();
  expect(await recoverPendingPhotos(accountId)).toBe('offer');
  expect(await recoverPendingPhotos(accountId)).toBeUndefined();
  await openForm();
  expect(screen.getByDisplayValue('Fairphone 5')).toBeTruthy();
  await waitFor(() => expect(openDraft(accountId, 'offer').photos.tiles[0]?.state).toBe('done'));
});
