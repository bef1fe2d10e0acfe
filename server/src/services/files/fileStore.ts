/** Where photos are kept. Names are ours, never a user's. */
export interface FileStore {
  put: (name: string, bytes: Buffer) => Promise<void>;
  /** Gives nothing for a file that is not there. */
  get: (name: string) => Promise<Buffer | undefined>;
  /** Succeeds for a file that is already gone. */
  remove: (name: string) => Promise<void>;
}

/** The store is down, full or refusing us. */
export class FileStoreOutage extends Error {}

export function reportingOutages(store: FileStore): FileStore {
  const report = (cause: unknown): never => {
    throw new FileStoreOutage('The photo store failed', { cause });
  };
  return {
    put: (name, bytes) => store.put(name, bytes).catch(report),
    get: (name) => store.get(name).catch(report),
    remove: (name) => store.remove(name).catch(report),
  };
}
