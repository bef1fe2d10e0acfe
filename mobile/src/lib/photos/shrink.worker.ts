import { encodeUnder, fitWithin } from './fit';

export interface ShrinkJob {
  blob: Blob;
  longSide: number;
  bytes: number;
}

async function shrink({ blob, longSide, bytes }: ShrinkJob): Promise<Blob> {
  // Decoding turns the image upright, and a canvas carries no metadata.
  const image = await createImageBitmap(blob);
  const { width, height } = fitWithin(image, longSide);
  const canvas = new OffscreenCanvas(width, height);
  const brush = canvas.getContext('2d');
  if (!brush) throw new Error('No canvas to draw on');
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, width, height);
  brush.imageSmoothingQuality = 'high';
  brush.drawImage(image, 0, 0, width, height);
  image.close();
  return encodeUnder(bytes, (quality) => canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

self.onmessage = async ({ data, ports: [answerTo] }: MessageEvent<ShrinkJob>) => {
  answerTo?.postMessage(await shrink(data).catch(() => null));
};
