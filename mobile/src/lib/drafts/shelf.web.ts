import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { webFile } from '../photos/file.web';
import type { PhotoShelf } from '../photos/photoFile';

const store = createStore('draft-photos', 'photos');

export function openShelf(draftKey: string): PhotoShelf {
  const prefix = `${draftKey}/`;
  return {
    async put(name, file) {
      await set(prefix + name, file.blob, store);
      return file;
    },
    async get(name) {
      const blob = await get<Blob>(prefix + name, store);
      return blob && webFile(blob);
    },
    async keepOnly(names) {
      const unused = (await keys<string>(store)).filter(
        (key) => key.startsWith(prefix) && !names.includes(key.slice(prefix.length)),
      );
      await delMany(unused, store);
    },
  };
}
