import { thumbnailWidths } from '@marketplace/contract/media';
import type { ImageSource } from 'expo-image';
import { clear, createStore, delMany, entries, get, getMany, set } from 'idb-keyval';
import { useEffect, useState } from 'react';
import { imageUrl } from './imageUrl';
import { useOnline } from './online';
import { authorization, session } from './session';

// The server marks private photos `no-store`, so this is the browser's only copy.
const kept = createStore('private-images', 'images');
const widthsLargestFirst = [undefined, ...[...thumbnailWidths].reverse()];
const room = { images: 500, bytes: 50_000_000 };
let tidying: ReturnType<typeof setTimeout> | undefined;

async function dropOldest(): Promise<void> {
  tidying = undefined;
  const keptAt = (image: Blob): number => (image instanceof File ? image.lastModified : 0);
  const all = await entries<string, Blob>(kept);
  const newestFirst = all.sort(([, a], [, b]) => keptAt(b) - keptAt(a));
  let bytes = 0;
  const surplus = newestFirst.filter(
    ([, { size }], place) => (bytes += size) > room.bytes || place >= room.images,
  );
  await delMany(
    surplus.map(([name]) => name),
    kept,
  );
}

/** A full disk costs only the offline copy. */
function keep(name: string, image: Blob): void {
  // Unlike a blob, a file knows when it was made.
  set(name, new File([image], name, { type: image.type }), kept).catch(() => undefined);
  tidying ??= setTimeout(() => dropOldest().catch(() => undefined), 1000);
}

async function loadImage(
  key: string,
  width: number | undefined,
  signal: AbortSignal,
): Promise<Blob | undefined> {
  const owner = session.get();
  const keptAs = (size: number | undefined): string => `${owner?.user.id} ${imageUrl(key, size)}`;
  const copy = await get<Blob>(keptAs(width), kept);
  if (copy) return copy;
  try {
    const response = await fetch(imageUrl(key, width), { headers: authorization(), signal });
    const image = await response.blob();
    if (!response.ok) return undefined;
    if (session.get() === owner) keep(keptAs(width), image);
    return image;
  } catch {
    // Offline, another size is better than none.
    return (await getMany<Blob | undefined>(widthsLargestFirst.map(keptAs), kept)).find(Boolean);
  }
}

export function usePrivateImage(key: string, width: number | undefined): ImageSource | undefined {
  const [loaded, setLoaded] = useState<{ key: string; uri: string }>();
  const isOnline = useOnline();

  useEffect(() => {
    const unwanted = new AbortController();
    void loadImage(key, width, unwanted.signal).then((image) => {
      if (image && !unwanted.signal.aborted) setLoaded({ key, uri: URL.createObjectURL(image) });
    });
    return () => unwanted.abort();
  }, [key, width, isOnline]);

  useEffect(() => () => loaded && URL.revokeObjectURL(loaded.uri), [loaded]);

  return loaded?.key === key ? { uri: loaded.uri } : undefined;
}

export function forgetPrivateImages(): Promise<void> {
  return clear(kept);
}
