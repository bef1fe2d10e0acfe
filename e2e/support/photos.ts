import sharp from 'sharp';

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A drawing of a phone, in the shape that a file chooser takes. Each seed gives another colour. */
export async function drawnPhoto(seed = 0, width = 1200, height = 900): Promise<PhotoFile> {
  const hue = (seed * 47 + 200) % 360;
  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
        viewBox="0 0 120 90" preserveAspectRatio="xMidYMid slice">
      <rect width="120" height="90" fill="hsl(${hue},30%,85%)"/>
      <rect x="43" y="12" width="34" height="66" rx="6" fill="#222"/>
      <rect x="45" y="14" width="30" height="62" rx="4.5" fill="hsl(${hue},60%,50%)"/>
      <rect x="55" y="16" width="10" height="2.5" rx="1.25" fill="#222"/>
    </svg>`;
  const buffer = await sharp(Buffer.from(drawing)).jpeg().toBuffer();
  return { name: `photo-${seed}.jpg`, mimeType: 'image/jpeg', buffer };
}

export function drawnPhotos(count: number): Promise<PhotoFile[]> {
  return Promise.all(Array.from({ length: count }, (_, seed) => drawnPhoto(seed)));
}
