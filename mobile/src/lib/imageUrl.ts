import { mediaRoutes, thumbnailWidths } from '@marketplace/contract/media';
import { routeUrl } from '@marketplace/contract/route';
import { PixelRatio } from 'react-native';
import { serverOrigin } from './server';

/** The smallest thumbnail that fills this many points sharply, or undefined for the full photo. */
export function thumbnailWidthFor(points: number): number | undefined {
  return thumbnailWidths.find((width) => width >= points * Math.min(PixelRatio.get(), 3));
}

export function imageUrl(key: string, width: number | undefined): string {
  return serverOrigin + routeUrl(mediaRoutes.readPhoto, { params: { key }, query: { width } });
}
