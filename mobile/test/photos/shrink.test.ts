import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import fc from 'fast-check';
import { fitWithin } from '../../src/lib/photos/fit';
import { inspectPhoto } from '../../src/lib/photos/inspect';
import { PhotoRefused } from '../../src/lib/photos/photoFile';
import { shrinkPhoto } from '../../src/lib/photos/shrink';
import { cachedFile, inMemory, jpegBytes, pngBytes, stubManipulator } from './device';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

function shrink(bytes: number[]) {
  const file = cachedFile(bytes);
  return shrinkPhoto({ uri: file.uri, blob: file });
}

const heicBytes = [...Buffer.from('....ftypheic')];

afterEach(() => {
  expect(inMemory.size).toBe(0);
  for (const file of Paths.cache.list()) file.delete();
});

test.each([[jpegBytes], [heicBytes]])('a camera’s photo is never decoded whole', async (bytes) => {
  const saved = stubManipulator({ width: 9000, height: 12_000 });
  await shrink(bytes);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 1200, height: 1600 }),
  );
  expect(saved).toMatchObject([{ width: 1200, height: 1600, format: 'jpeg' }]);
});

test('a HEIC that this phone cannot decode is refused as such', async () => {
  stubManipulator();
  jest.mocked(Image.loadAsync).mockRejectedValueOnce(new Error());
  await expect(shrink(heicBytes)).rejects.toThrow('media.heic');
});

test('the quality steps down until the photo is under the limit', async () => {
  const saved = stubManipulator(undefined, (quality) => (quality > 0.7 ? 2_000_000 : 500));
  expect((await shrink(jpegBytes)).blob.size).toBe(500);
  expect(saved).toEqual([
    { width: 1200, height: 1600, format: 'jpeg', compress: 0.8 },
    { width: 1200, height: 1600, format: 'jpeg', compress: 0.65 },
  ]);
  expect(Paths.cache.list().map(({ size }) => size)).toEqual([jpegBytes.length, 500]);
});

test('a small PNG keeps its size and its transparency', async () => {
  const saved = stubManipulator({ width: 300, height: 200 });
  await shrink(pngBytes);
  expect(saved).toMatchObject([{ width: 300, height: 200, format: 'webp' }]);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(expect.any(String));
});

test('a JPEG is whole with a video behind it, and not by its thumbnail alone', () => {
  const thumbnail = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
  const photo = [0xff, 0xd8, ...thumbnail, ...jpegBytes.slice(2)];
  expect(inspectPhoto(new Uint8Array([...photo, 1, 2, 3]))).toBe('jpeg');
  for (let length = 3; length < photo.length; length++) {
    expect(() => inspectPhoto(new Uint8Array(photo.slice(0, length)))).toThrow('media.damaged');
  }
});

test('whatever follows a known start is read or refused, never a crash', () => {
  const starts = fc.constantFrom('', '\xff\xd8\xff', '\x89PNG', 'RIFF....WEBP');
  fc.assert(
    fc.property(starts, fc.uint8Array(), (start, rest) => {
      try {
        inspectPhoto(new Uint8Array([...Buffer.from(start, 'latin1'), ...rest]));
        return start !== '';
      } catch (error) {
        return error instanceof PhotoRefused;
      }
    }),
    { seed: 1 },
  );
});

test('any size ends within the limit, never enlarged and never zero', () => {
  const side = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = fitWithin({ width, height }, 1600);
      expect(Math.max(fitted.width, fitted.height)).toBe(Math.min(1600, Math.max(width, height)));
      expect(Math.min(fitted.width, fitted.height)).toBeGreaterThan(0);
    }),
    { seed: 1 },
  );
});
