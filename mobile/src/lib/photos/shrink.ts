import { photoLimits } from '@marketplace/contract/media';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { encodeUnder, fitWithin } from './fit';
import { inspectPhoto, undecodable } from './inspect';
import type { PhotoFile } from './photoFile';

/** A phone has nothing to load first. */
export function prepareToShrink(): void {}

/** An upright copy within the limits and without metadata. Throws `PhotoRefused`. */
export async function shrinkPhoto({ uri, blob }: PhotoFile): Promise<PhotoFile> {
  const format = inspectPhoto(new Uint8Array(await blob.arrayBuffer()));
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes some 50 MB, which is too much to leave to the garbage collector.
  const held: { release: () => void }[] = [context];
  try {
    // The picker's sizes can be swapped on Android; these are of the upright image.
    const original = await context.renderAsync().catch(() => Promise.reject(undecodable(format)));
    held.push(original);
    const image = await context.resize(fitWithin(original, photoLimits.longSide)).renderAsync();
    held.push(image);

    // A phone's JPEG encoder paints transparency black. WebP keeps it for the server to whiten.
    const opaque = format === 'jpeg' || format === 'heic';
    const file = await encodeUnder(photoLimits.bytes, async (compress) => {
      const saved = await image.saveAsync({
        compress,
        format: opaque ? SaveFormat.JPEG : SaveFormat.WEBP,
      });
      return new File(saved.uri);
    });
    return { uri: file.uri, blob: file };
  } finally {
    for (const native of held) native.release();
  }
}
