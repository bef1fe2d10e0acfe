import { photoLimits } from '@marketplace/contract/media';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { encodeUnder, fitWithin } from './fit';
import { inspectPhoto, undecodable } from './inspect';
import type { PhotoFile } from './photoFile';

const { longSide } = photoLimits;

/** A phone has nothing to load first. */
export function prepareToShrink(): void {}

/** An upright copy within the limits and without metadata. Throws `PhotoRefused`. */
export async function shrinkPhoto({ uri, blob }: PhotoFile): Promise<PhotoFile> {
  const format = inspectPhoto(new Uint8Array(await blob.arrayBuffer()));
  const fromCamera = format === 'jpeg' || format === 'heic';
  const refuse = (): Promise<never> => Promise.reject(undecodable(format));

  // Decoded images are too large to leave to the garbage collector.
  const held: { release: () => void }[] = [];
  function hold<Native extends (typeof held)[number]>(native: Native): Native {
    held.push(native);
    return native;
  }

  try {
    // The manipulator decodes at full size, 400 MB for a 100-megapixel photo, and expo-image at
    // the size asked for. But Android's manipulator refuses what expo-image makes of an animation.
    const source = fromCamera
      ? hold(await Image.loadAsync(uri, { maxWidth: longSide, maxHeight: longSide }).catch(refuse))
      : uri;
    const context = hold(ImageManipulator.manipulate(source));
    // The picker's sizes can be swapped on Android; these are of the upright image.
    const upright = hold(await context.renderAsync().catch(refuse));
    const image = hold(await context.resize(fitWithin(upright, longSide)).renderAsync());

    let lastTry: File | undefined;
    const file = await encodeUnder(photoLimits.bytes, async (compress) => {
      lastTry?.delete();
      // A phone's JPEG encoder paints transparency black. WebP keeps it for the server to whiten.
      const saved = await image.saveAsync({
        compress,
        format: fromCamera ? SaveFormat.JPEG : SaveFormat.WEBP,
      });
      return (lastTry = new File(saved.uri));
    });
    return { uri: file.uri, blob: file };
  } finally {
    for (const native of held) native.release();
  }
}
