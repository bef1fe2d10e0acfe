import { File, Paths } from 'expo-file-system';
import type { FileAnswer, FileRequest, PhotoFile } from './photoFile';

/** Whether a photo can be shown at no cost before it is resized. */
export const showsOriginals: boolean = true;

/** Posts the file's bytes. On iOS the transfer goes on while the app is in the background. */
export async function postFile(
  { uri }: PhotoFile,
  { url, headers, signal, onProgress }: FileRequest,
): Promise<FileAnswer> {
  const { status, body } = await new File(uri).upload(url, {
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return { status, text: body };
}

/**
 * Deletes what the picker or the manipulator left in the cache folder, which the system empties
 * only when the disk is full. A draft deletes its own copies.
 */
export function releaseFile({ uri }: PhotoFile): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
