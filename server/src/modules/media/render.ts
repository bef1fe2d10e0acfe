import { photoLimits, thumbnailWidths } from '@marketplace/contract/media';
import { text, type Text } from '@marketplace/contract/texts';
import { encode } from 'blurhash';
import sharp, { type Sharp } from 'sharp';
import { invalid, Refusal } from '../../core/refusal';

export type Rendition = 'full' | (typeof thumbnailWidths)[number];

export interface RenderedPhoto {
  width: number;
  height: number;
  blurhash: string;
  files: [Rendition, Buffer][];
}

const acceptedFormats = ['jpeg', 'png', 'webp', 'heif', 'gif'];
const fullQualities = [82, 70, 55, 35];
const thumbnailQuality = 72;
const blurSide = 24;

// Every upload is a different image, so libvips' cache would only hold memory.
sharp.cache(false);

const refused = (reason: Text): Refusal => invalid('photo', reason);

/** Reads only the header, so that an oversized image is refused before it takes any memory. */
async function inspect(upload: Buffer): Promise<void> {
  if (upload.length === 0) throw refused(text('media.empty'));
  const { format, compression, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch((error: Error) => {
      const unknown = error.message.includes('unsupported image format');
      throw refused(text(unknown ? 'media.notAPhoto' : 'media.damaged'));
    });
  if (compression === 'hevc') throw refused(text('media.heic'));
  if (!acceptedFormats.includes(format)) throw refused(text('media.notAPhoto'));
  if (width * height > photoLimits.uploadPixels) {
    const megapixels = photoLimits.uploadPixels / 1_000_000;
    throw new Refusal(413, text('media.tooManyPixels', { megapixels }));
  }
}

async function encodeWithinLimit(pixels: () => Sharp): Promise<Buffer> {
  for (const quality of fullQualities) {
    const bytes = await pixels().jpeg({ quality }).toBuffer();
    if (bytes.length < photoLimits.bytes) return bytes;
  }
  throw new Refusal(413, text('errors.tooLarge'));
}

/** Upright, on white, within the limits, and built from bare pixels so that no metadata is left. */
export async function renderPhoto(upload: Buffer): Promise<RenderedPhoto> {
  await inspect(upload);
  const { longSide } = photoLimits;
  // Cameras often write files that libjpeg warns about; only real damage is refused.
  const { data, info } = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw refused(text('media.damaged'));
    });
  const { width, height, channels } = info;
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels } });

  const thumbnail = async (size: Rendition & number): Promise<[Rendition, Buffer]> => [
    size,
    await pixels()
      .resize({ width: size, withoutEnlargement: true })
      .jpeg({ quality: thumbnailQuality })
      .toBuffer(),
  ];
  const [full, blur, ...thumbnails] = await Promise.all([
    encodeWithinLimit(pixels),
    pixels().resize(blurSide, blurSide, { fit: 'fill' }).ensureAlpha().raw().toBuffer(),
    ...thumbnailWidths.map(thumbnail),
  ]);
  const blurhash = encode(new Uint8ClampedArray(blur), blurSide, blurSide, 4, 3);
  return { width, height, blurhash, files: [['full', full], ...thumbnails] };
}
