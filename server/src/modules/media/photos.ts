import { photoLimits, thumbnailWidths, type Photo } from '@marketplace/contract/media';
import { text } from '@marketplace/contract/texts';
import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { enqueue, type QueuedJob, type ScheduledJob } from '../../core/jobs';
import { Refusal } from '../../core/refusal';
import { transact, type Transaction } from '../../core/transaction';
import { photos } from '../../db/schema/media';
import { onlyRow, secondsFromNow } from '../../db/statements';
import type { Rendition } from './render';

export const photoColumns = {
  key: photos.key,
  width: photos.width,
  height: photos.height,
  blurhash: photos.blurhash,
};

/** How a record's summary shows its photos. */
export function keysAndCover(attached: Photo[]): { imageKeys: string[]; cover: Photo | null } {
  return { imageKeys: attached.map(({ key }) => key), cover: attached[0] ?? null };
}

export function fileName(key: string, rendition: Rendition): string {
  return `${key}-${rendition}.jpg`;
}

export async function storePhoto(
  context: Context,
  ownerId: string,
  upload: Buffer,
): Promise<Photo> {
  const max = photoLimits.unattachedPerAccount;
  const unattached = and(eq(photos.ownerId, ownerId), isNull(photos.audience));
  if (context.rateLimits && (await context.db.$count(photos, unattached)) >= max) {
    throw new Refusal(429, text('media.tooManyUnused', { max }));
  }

  // Loaded with the first upload, since libvips takes memory that a process may never need.
  const { renderPhoto } = await import('./render');
  const { files, ...facts } = await renderPhoto(upload);
  // The row comes first: whatever a crash leaves in the store, the sweep can then find.
  const photo = await context.db
    .insert(photos)
    .values({ ownerId, ...facts })
    .returning(photoColumns)
    .then(onlyRow);
  try {
    await Promise.all(
      files.map(([rendition, bytes]) => context.files.put(fileName(photo.key, rendition), bytes)),
    );
  } catch (error) {
    await deletePhotos(context, eq(photos.key, photo.key));
    throw error;
  }
  return photo;
}

const keysPerJob = 100;

/** The rows go at once, and a job removes the bytes even if the store is down just now. */
export function deletePhotos(context: Context, which: SQL | undefined): Promise<void> {
  return transact(context, async (tx: Transaction) => {
    const deleted = await tx.db.delete(photos).where(which).returning({ key: photos.key });
    for (let start = 0; start < deleted.length; start += keysPerJob) {
      const keys = deleted.slice(start, start + keysPerJob).map(({ key }) => key);
      await enqueue(tx, removePhotoFiles, { keys });
    }
  });
}

export const removePhotoFiles: QueuedJob<{ keys: string[] }> = {
  name: 'remove-photo-files',
  async run({ files }, { keys }) {
    const renditions: Rendition[] = ['full', ...thumbnailWidths];
    for (const key of keys) {
      await Promise.all(renditions.map((rendition) => files.remove(fileName(key, rendition))));
    }
  },
};

export const sweepUnattachedPhotos: ScheduledJob = {
  name: 'sweep-unattached-photos',
  cron: '40 * * * *',
  run(context) {
    const deadline = secondsFromNow(-photoLimits.unattachedHours * 3600);
    return deletePhotos(context, and(isNull(photos.audience), lt(photos.createdAt, deadline)));
  },
};
