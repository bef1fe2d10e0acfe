import type { Photo } from '@marketplace/contract/media';
import { useEffect, useState } from 'react';
import { uploadPhoto } from '../../api/media';
import { ApiError } from '../../lib/apiError';
import { PhotoSet } from '../../lib/photos/photoSet';
import { UploadQueue } from '../../lib/photos/uploadQueue';

/** The uploads behind a `PhotoField`. It starts from a draft's photos, a record's, or none. */
export function usePhotos(initial: PhotoSet | readonly Photo[] = []): UploadQueue {
  const [queue] = useState(() => {
    if (initial instanceof PhotoSet) return new UploadQueue(initial, uploadPhoto);
    const photos = new PhotoSet();
    photos.reset(initial);
    return new UploadQueue(photos, uploadPhoto);
  });
  useEffect(() => queue.start(), [queue]);
  return queue;
}

/** Waits for the uploads and sends their keys. What the server has lost is uploaded once more. */
export async function sendWithPhotos<Answer>(
  queue: UploadQueue,
  send: (imageKeys: string[]) => Promise<Answer>,
): Promise<Answer> {
  async function allKeys(): Promise<string[]> {
    const keys = await queue.keys();
    if (!keys) throw ApiError.of('photos.incomplete');
    return keys;
  }

  const keys = await allKeys();
  try {
    return await send(keys);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'media.gone') throw error;
    const gone = keys.filter((_, index) => `imageKeys.${index}` in error.fields);
    if (!queue.uploadAgain(gone)) throw ApiError.of('photos.incomplete');
    return send(await allKeys());
  }
}
