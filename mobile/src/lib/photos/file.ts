import { File } from 'expo-file-system';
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

/** The system empties the cache folder by itself, and a draft deletes its own copies. */
export function releaseFile(_file: PhotoFile): void {}
