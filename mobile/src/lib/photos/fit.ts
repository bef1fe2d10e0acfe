// The web's worker runs this too, so it imports nothing.

export interface Size {
  width: number;
  height: number;
}

/** The size within `longSide`, in the same proportions and never larger than it was. */
export function fitWithin({ width, height }: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

const qualities = [0.8, 0.65, 0.5];
const lowestQuality = 0.3;

/** Encodes at the best quality that stays under `bytes`. Even pure noise does at the lowest. */
export async function encodeUnder<Encoded extends { size: number }>(
  bytes: number,
  encode: (quality: number) => Promise<Encoded>,
): Promise<Encoded> {
  for (const quality of qualities) {
    const encoded = await encode(quality);
    if (encoded.size < bytes) return encoded;
  }
  return encode(lowestQuality);
}
