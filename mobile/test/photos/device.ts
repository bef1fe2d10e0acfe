import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

// The test that imports this must mock expo-image-manipulator and expo-image-picker.

const ascii = (words: string) => [...words].map((letter) => letter.charCodeAt(0));

export const jpegBytes = [0xff, 0xd8, 0xff, 0xda, 0, 2, 7, 7, 0xff, 0xd9];
export const pngBytes = ascii('\x89PNG\r\n\x1a\n....IEND....');

let fileCount = 0;

/** A file where the picker and the manipulator leave theirs. */
export function cachedFile(bytes: ArrayLike<number>): File {
  const file = new File(Paths.cache, `file-${++fileCount}`);
  file.write(new Uint8Array(bytes));
  return file;
}

export function picked(...files: File[]) {
  return {
    canceled: false as const,
    assets: files.map(({ uri }) => ({ uri, width: 0, height: 0 })),
  };
}

/** The native images and contexts that have not been released. */
export const inMemory = new Set<object>();

function allocate<Native extends object>(parts: Native) {
  const native = { ...parts, release: () => void inMemory.delete(native) };
  inMemory.add(native);
  return native;
}

/** Every file decodes to this size. `bytesAt` gives an encoding's size by its quality. */
export function stubManipulator(
  decoded = { width: 3000, height: 4000 },
  bytesAt = (_: number) => 9,
) {
  const saved: object[] = [];
  jest.spyOn(Image, 'loadAsync').mockImplementation(async (_, { maxWidth = Infinity } = {}) => {
    const scale = Math.min(1, maxWidth / Math.max(decoded.width, decoded.height));
    return allocate({ width: decoded.width * scale, height: decoded.height * scale }) as never;
  });
  jest.mocked(ImageManipulator.manipulate).mockImplementation((source) => {
    let { width, height } = typeof source === 'string' ? decoded : (source as never);
    const context = allocate({
      resize: (to: typeof decoded) => (({ width, height } = to), context),
      renderAsync: async () =>
        allocate({
          ...{ width, height },
          async saveAsync(options: { compress: number }) {
            saved.push({ width, height, ...options });
            return { uri: cachedFile(new Uint8Array(bytesAt(options.compress))).uri };
          },
        }),
    });
    return context as never;
  });
  return saved;
}
