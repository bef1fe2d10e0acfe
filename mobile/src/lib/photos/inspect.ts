import { text } from '@marketplace/contract/texts';
import { PhotoRefused } from './photoFile';

// What a file starts with. Its name and declared type say nothing reliable.
const signatures = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF.{4}WEBP/s,
  gif: /^GIF8/,
  avif: /^.{4}ftypavi[fs]/s,
  heic: /^.{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1)/s,
};
export type PhotoFormat = keyof typeof signatures;

const marker = 0xff;
const startOfScan = 0xda;
const endOfImage = 0xd9;

function jpegEnds(bytes: Uint8Array): boolean {
  // The headers are skipped, since the thumbnail in them has an end of its own.
  let at = 2;
  while (bytes[at] === marker && bytes[at + 1] !== startOfScan) {
    at += bytes[at + 1] === marker ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  }
  // The end need not come last: a motion photo carries its video behind it.
  return holds(bytes.subarray(at), [marker, endOfImage]);
}

function holds(bytes: Uint8Array, [first = 0, ...rest]: number[]): boolean {
  for (let at = bytes.length; at > 0;) {
    at = bytes.lastIndexOf(first, at - 1);
    if (at >= 0 && rest.every((byte, step) => bytes[at + step + 1] === byte)) return true;
  }
  return false;
}

// Phones decode half a file without complaint and paint the rest grey.
const isWhole: Partial<Record<PhotoFormat, (bytes: Uint8Array) => boolean>> = {
  jpeg: jpegEnds,
  png: (bytes) =>
    holds(
      bytes,
      [...'IEND'].map((letter) => letter.charCodeAt(0)),
    ),
  webp: (bytes) => new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) < bytes.length,
};

/** The format of an image. Refuses, with the cause, what is empty, cut off or no image. */
export function inspectPhoto(bytes: Uint8Array): PhotoFormat {
  if (bytes.length === 0) throw new PhotoRefused(text('media.empty'));
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  const format = (Object.keys(signatures) as PhotoFormat[]).find((name) =>
    signatures[name].test(start),
  );
  if (!format) throw new PhotoRefused(text('media.notAPhoto'));
  if (isWhole[format]?.(bytes) === false) throw new PhotoRefused(text('media.damaged'));
  return format;
}

/** The refusal of a file that looked right, but that this device could not decode. */
export function undecodable(format: PhotoFormat): PhotoRefused {
  return new PhotoRefused(text(format === 'heic' ? 'media.heic' : 'media.damaged'));
}
