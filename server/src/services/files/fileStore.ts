/** Where photos are kept. Names are ours, never a user's. */
export interface FileStore {
  put: (name: string, bytes: Buffer) => Promise<void>;
  get: (name: string) => Promise<Buffer>;
  /** Succeeds for a file that is already gone. */
  remove: (name: string) => Promise<void>;
}
