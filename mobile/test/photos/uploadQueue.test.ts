import { File } from 'expo-file-system';
import { uploadPhoto } from '../../src/api/media';
import { PhotoSet } from '../../src/lib/photos/photoSet';
import { UploadQueue } from '../../src/lib/photos/uploadQueue';
import { cachedFile, jpegBytes } from './device';

jest.mock('../../src/lib/photos/shrink', () => ({
  prepareToShrink: () => undefined,
  shrinkPhoto: async (file: unknown) => file,
}));

const upload = jest.spyOn(File.prototype, 'upload');

function startUploading(count: number) {
  jest.useFakeTimers();
  upload
    .mockReset()
    .mockImplementation(
      (_, options) =>
        new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', reject)),
    );
  const queue = new UploadQueue(new PhotoSet(), uploadPhoto);
  const stop = queue.start();
  const files = Array.from({ length: count }, () => cachedFile(jpegBytes));
  queue.photos.add(files.map((blob) => ({ uri: blob.uri, blob })));
  return { queue, stop, states: () => queue.photos.tiles.map(({ state }) => state) };
}

test('an upload that stands still fails, and goes again by itself under the same key', async () => {
  const { queue, stop, states } = startUploading(1);
  await jest.advanceTimersByTimeAsync(31_000);
  expect(states()).toEqual(['failed']);

  upload.mockResolvedValue({ status: 201, headers: {}, body: '{"key":"arrived"}' });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(states()).toEqual(['done']);
  expect(await queue.keys()).toEqual(['arrived']);
  const keys = upload.mock.calls.map(([, options]) => options?.headers?.['idempotency-key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
  stop();
});

test('a form that has closed sends nothing more', async () => {
  const { queue, stop, states } = startUploading(4);
  await jest.advanceTimersByTimeAsync(1000);
  expect(states()).toEqual(['uploading', 'uploading', 'uploading', 'queued']);
  const sending = queue.keys();

  stop();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(await sending).toBeUndefined();
  expect(upload.mock.calls.map(([, options]) => options?.signal?.aborted)).toEqual([
    true,
    true,
    true,
  ]);
});
