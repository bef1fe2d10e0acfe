import { Image, type ImageSource } from 'expo-image';
import { imageUrl } from './imageUrl';
import { authorization } from './session';

/** The source of a photo that needs the bearer token. expo-image keeps it on disk for offline use. */
export function usePrivateImage(key: string, width: number | undefined): ImageSource | undefined {
  return { uri: imageUrl(key, width), headers: authorization() };
}

export async function forgetPrivateImages(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
