import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoShelf } from '../photos/photoFile';

/**
 * A draft's photos, outside the cache folder that the system may empty. They are found by name,
 * because iOS moves the app's folder at every update.
 */
export function openShelf(draftKey: string): PhotoShelf {
  const folder = new Directory(Paths.document, 'drafts', draftKey);
  return {
    async put(name, { uri }) {
      folder.create({ intermediates: true, idempotent: true });
      const copy = new File(folder, name);
      await new File(uri).copy(copy, { overwrite: true });
      return { uri: copy.uri, blob: copy };
    },
    async get(name) {
      const file = new File(folder, name);
      return file.exists ? { uri: file.uri, blob: file } : undefined;
    },
    async keepOnly(names) {
      for (const entry of folder.exists ? folder.list() : []) {
        if (!names.includes(entry.name)) entry.delete();
      }
    },
  };
}
