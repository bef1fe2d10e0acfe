import type { FileAnswer, FileRequest, PhotoFile } from './photoFile';

// Painting eight full-size photos holds the page up for a third of a second.
export const showsOriginals: boolean = false;

export function webFile(blob: Blob): PhotoFile {
  return { uri: URL.createObjectURL(blob), blob };
}

/** `fetch` reports no upload progress. */
export function postFile(
  { blob }: PhotoFile,
  { url, headers, signal, onProgress }: FileRequest,
): Promise<FileAnswer> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, text: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload broke off'));
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

export function releaseFile({ uri }: PhotoFile): void {
  URL.revokeObjectURL(uri);
}
