import { thumbnailWidths, type mediaRoutes } from '@marketplace/contract/media';
import { and, eq, exists, or } from 'drizzle-orm';
import type { Handlers } from '../../core/handlers';
import { found } from '../../core/refusal';
import { photoLinks, photos } from '../../db/schema/media';
import { given, prepared } from '../../db/statements';
import { deletePhotos, fileName, storePhoto } from './photos';

const selectVisiblePhoto = prepared((db) => {
  const linksToViewer = db
    .select({ recordId: photoLinks.recordId })
    .from(photoLinks)
    .where(and(eq(photoLinks.photoKey, photos.key), eq(photoLinks.viewerId, given('viewerId'))));
  return db
    .select({ key: photos.key, audience: photos.audience })
    .from(photos)
    .where(
      and(
        eq(photos.key, given('key')),
        or(
          eq(photos.audience, 'public'),
          eq(photos.ownerId, given('viewerId')),
          exists(linksToViewer),
        ),
      ),
    );
});

export const mediaHandlers: Handlers<typeof mediaRoutes> = {
  async uploadPhoto({ caller, body, commit }, context) {
    // Rendering is slow, so it stays outside the transaction; a repeat discards its own copy.
    const stored = await storePhoto(context, caller.userId, body);
    const photo = await commit(() => Promise.resolve(stored));
    if (photo.key !== stored.key) await deletePhotos(context, eq(photos.key, stored.key));
    return photo;
  },

  async readPhoto({ caller, params, query: { width = Infinity } }, { db, files }) {
    const [visible] = await selectVisiblePhoto(db).execute({
      key: params.key,
      viewerId: caller?.userId ?? null,
    });
    const { key, audience } = found(visible);
    const rendition = thumbnailWidths.find((size) => size >= width) ?? 'full';
    return {
      bytes: found(await files.get(fileName(key, rendition))),
      headers: {
        'cache-control': audience === 'public' ? 'public, max-age=604800, immutable' : 'no-store',
      },
    };
  },
};
