import type { Photo } from '@marketplace/contract/media';
import type { FieldProblems } from '@marketplace/contract/problems';
import { text } from '@marketplace/contract/texts';
import { and, eq, inArray, notExists, notInArray, sql } from 'drizzle-orm';
import { Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { photoLinks, photos } from '../../db/schema/media';
import { deletePhotos, photoColumns } from './photos';

interface Attachment {
  keys: string[];
  /** Only this person's own uploads can be attached. */
  ownerId: string;
  recordId: string;
  viewers: string[] | 'public';
  /** The request's field for the photo at an index, if that is not `imageKeys.<index>`. */
  field?: string;
}

/** Lets the viewers see these photos because of this record. Returns them in the order given. */
export async function attachPhotos(tx: Transaction, attachment: Attachment): Promise<Photo[]> {
  const { keys, ownerId, recordId, viewers, field } = attachment;
  if (keys.length === 0) return [];

  const wanted = viewers === 'public' ? 'public' : 'private';
  // The update also locks the rows, so the sweep cannot take a photo as it is being attached.
  const owned = await tx.db
    .update(photos)
    .set({ audience: sql`coalesce(${photos.audience}, ${wanted})` })
    .where(and(inArray(photos.key, keys), eq(photos.ownerId, ownerId)))
    .returning({ ...photoColumns, audience: photos.audience });

  const attached: Photo[] = [];
  const fields: FieldProblems = {};
  keys.forEach((key, index) => {
    const row = owned.find((photo) => photo.key === key);
    if (row?.audience === wanted) {
      attached.push({ key, width: row.width, height: row.height, blurhash: row.blurhash });
    } else {
      fields[field ?? `imageKeys.${index}`] = text(row ? 'media.otherAudience' : 'media.gone');
    }
  });
  const [firstProblem] = Object.values(fields);
  if (firstProblem) throw new Refusal(422, firstProblem, { fields });

  const viewerIds = viewers === 'public' ? [null] : viewers;
  await tx.db
    .insert(photoLinks)
    .values(
      keys.flatMap((photoKey) => viewerIds.map((viewerId) => ({ photoKey, recordId, viewerId }))),
    )
    .onConflictDoNothing();
  return attached;
}

/** Takes a record's photos off it, all but those kept. A photo goes with its last attachment. */
export async function detachPhotos(
  tx: Transaction,
  recordId: string,
  keptKeys: string[] = [],
): Promise<void> {
  const detached = await tx.db
    .delete(photoLinks)
    .where(and(eq(photoLinks.recordId, recordId), notInArray(photoLinks.photoKey, keptKeys)))
    .returning({ key: photoLinks.photoKey });
  if (detached.length === 0) return;

  const candidates = inArray(
    photos.key,
    detached.map(({ key }) => key),
  );
  // Waiting for the lock first lets the next statement see a link that is being added right now.
  await tx.db.select({ key: photos.key }).from(photos).where(candidates).for('update');
  const links = tx.db.select().from(photoLinks).where(eq(photoLinks.photoKey, photos.key));
  await deletePhotos(tx, and(candidates, notExists(links)));
}
