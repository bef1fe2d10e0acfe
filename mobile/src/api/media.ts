import { mediaRoutes, type Photo } from '@marketplace/contract/media';
import { ApiError } from '../lib/apiError';
import { postFile } from '../lib/photos/file';
import { PhotoRefused, type PhotoFile, type Transfer } from '../lib/photos/photoFile';
import { call, type Transport } from './client';

/** An upload may take as long as it likes, but not stand still for longer than this. */
const stallMs = 30_000;

function carrying(file: PhotoFile, { signal, onProgress }: Transfer): Transport {
  return async ({ url, headers }) => {
    const giveUp = new AbortController();
    signal.addEventListener('abort', () => giveUp.abort());
    let timer: ReturnType<typeof setTimeout> | undefined;
    const expectProgress = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => giveUp.abort(), stallMs);
    };
    expectProgress();
    try {
      return await postFile(file, {
        url,
        headers: { ...headers, 'content-type': 'application/octet-stream' },
        signal: giveUp.signal,
        onProgress(share) {
          expectProgress();
          onProgress(share);
        },
      });
    } finally {
      clearTimeout(timer);
    }
  };
}

/** Throws `PhotoRefused` if the fault is in the file, and otherwise an `ApiError`. */
export async function uploadPhoto(
  file: PhotoFile,
  idempotencyKey: string,
  transfer: Transfer,
): Promise<Photo> {
  try {
    const input = { idempotencyKey, signal: transfer.signal };
    return await call(mediaRoutes.uploadPhoto, input, carrying(file, transfer));
  } catch (error) {
    const refused = error instanceof ApiError && [413, 422].includes(error.status);
    throw refused ? new PhotoRefused(error.message) : error;
  }
}
