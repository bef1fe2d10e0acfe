import type { Text } from '@marketplace/contract/texts';

/** An image on this device: `uri` shows it, `blob` reads it. */
export interface PhotoFile {
  uri: string;
  blob: Blob;
}

export interface PickedFile extends PhotoFile {
  /** The name that the person knows it by, where it has one. */
  name?: string;
}

export type PhotoSource = 'camera' | 'library';

/** No files means that the person changed their mind. Only the camera can be denied. */
export type Picked = PickedFile[] | 'denied';

/** This file will never do, so trying again is pointless. */
export class PhotoRefused extends Error {
  /** The server's reasons arrive already translated. */
  constructor(readonly reason: Text | string) {
    super(typeof reason === 'string' ? reason : reason.key);
  }
}

export interface Transfer {
  signal: AbortSignal;
  /** Called with the share that has been sent, from 0 to 1. */
  onProgress: (share: number) => void;
}

export interface FileRequest extends Transfer {
  url: string;
  headers: Record<string, string>;
}

export interface FileAnswer {
  status: number;
  text: string;
}

/** Where a draft keeps its photos between launches. */
export interface PhotoShelf {
  put: (name: string, file: PhotoFile) => Promise<PhotoFile>;
  get: (name: string) => Promise<PhotoFile | undefined>;
  keepOnly: (names: string[]) => Promise<void>;
}
