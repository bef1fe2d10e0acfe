import { z } from 'zod';
import { id } from './fields';
import { problem } from './problems';
import { defineRoutes } from './route';

export const photoLimits = {
  perRecord: 8,
  /** What is stored, and what the app resizes to before it uploads. */
  longSide: 1600,
  bytes: 2_000_000,
  /** What the server will still take and resize itself. */
  uploadBytes: 20_000_000,
  uploadPixels: 64_000_000,
  /** An upload that is attached to nothing is deleted after this long. */
  unattachedHours: 24,
  unattachedPerAccount: 200,
} as const;

/** `?width=` is rounded up to one of these; anything wider gets the full photo. */
export const thumbnailWidths = [240, 640] as const;

export const photo = z
  .object({ key: id, width: z.number(), height: z.number(), blurhash: z.string() })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photo>;

/** As many photos as a record may have. A form counts its tiles with this before they have keys. */
export function photoList<Entry extends z.ZodType>(entry: Entry, fewest = 1): z.ZodArray<Entry> {
  return z
    .array(entry, problem('media.noPhotos'))
    .min(fewest)
    .max(photoLimits.perRecord, problem('media.tooMany', { max: photoLimits.perRecord }));
}

function distinctKeys(fewest: number): z.ZodArray<typeof id> {
  return photoList(id, fewest).refine(
    (keys) => new Set(keys).size === keys.length,
    problem('media.repeated'),
  );
}

/** The photos of a record, cover first. */
export const imageKeys = distinctKeys(1);
export const optionalImageKeys = distinctKeys(0);

export const mediaRoutes = defineRoutes({
  uploadPhoto: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a JPEG, PNG, WebP, AVIF or GIF as the body. It is private until attached',
    access: 'user',
    maxUploadBytes: photoLimits.uploadBytes,
    response: photo,
    creates: true,
    idempotent: true,
  },
  readPhoto: {
    method: 'GET',
    path: '/media/:key',
    summary: 'A photo or its thumbnail. A private one needs the bearer token',
    access: 'anyone',
    params: z.object({ key: id }),
    query: z.object({ width: z.coerce.number<number>().int().positive().optional() }),
    download: 'image/jpeg',
  },
});
