import { thumbnailWidths } from '@marketplace/contract/media';
import type { ImageSource } from 'expo-image';
import { clear, createStore, get, getMany, set } from 'idb-keyval';
import { useEffect, useState } from 'react';
import { imageUrl } from './imageUrl';
import { useOnline } from './online';
import { authorization, session } from './session';

// The server marks private photos `no-store`, so this is the browser's only copy.
const kept = createStore('private-images', 'images');
const widthsLargestFirst = [undefined, ...[...thumbnailWidths].reverse()];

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
    if (!response.ok) return undefined;
    const image = await response.blob();
    // A full disk costs only the offline copy.
    if (session.get() === owner) set(keptAs(width), image, kept).catch(() => undefined);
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
