import sharp from 'sharp';
import type { ApiClient } from './client';

export function plainImage(width = 64, height = 48, background = 'coral') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns the key. */
export async function uploadPhoto(person: ApiClient) {
  const { key } = await person.call('uploadPhoto', { bytes: await plainImage().jpeg().toBuffer() });
  return key;
}
