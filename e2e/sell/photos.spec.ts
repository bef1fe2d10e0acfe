import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { photoLimits, type Photo } from '@marketplace/contract/media';
import type { Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { expect, test } from '../support/journey';
import type { People, Person } from '../support/people';
import { drawnPhoto, drawnPhotos, type PhotoFile } from '../support/photos';
import {
  addPhotos,
  arrivedOffer,
  expectUploaded,
  fillDetails,
  sendButton,
  tiles,
  uploadsUnderWay,
} from './sellForm';

const named = (name: string, buffer: Buffer): PhotoFile => ({
  name,
  mimeType: 'image/jpeg',
  buffer,
});

async function sendPhotos(page: Page, sender: Person, people: People): Promise<Photo[]> {
  await fillDetails(page, await people.owner(), 'Fairphone 5');
  await sendButton(page).click();
  return (await arrivedOffer(page, sender)).photos;
}

async function storedImage(sender: Person, { key }: Photo): Promise<Sharp> {
  const bytes = await sender.api.readPhoto({ params: { key } });
  expect(bytes.length).toBeLessThan(photoLimits.bytes);
  expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  return sharp(bytes);
}

test('of eight photos one fails and is retried; all are reordered', async ({ people, open }) => {
  const sender = await people.shopper();
  const page = await open('/sell', { as: sender });
  await page.route('**/api/media', (route) => route.abort(), { times: 1 });
  // The widths tell the photos apart afterwards.
  const files = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((number) => drawnPhoto(number, 400 + number, 300));
  await addPhotos(page, await Promise.all(files));
  await expect(page.getByText('8 of 8')).toBeVisible();
  await expect(page.getByText('photo-9.jpg wasn’t added. You can add up to 8')).toBeVisible();
  await expect(page.getByText('A photo wasn’t uploaded.')).toBeVisible();
  await page.getByRole('button', { name: 'Upload photo 1 again' }).click();
  await expectUploaded(page, 8);

  const tile = (number: number) => page.getByRole('button', { name: `Enlarge photo ${number}` });
  await tile(2).dragTo(tile(4));
  await page.getByRole('button', { name: 'Remove photo 5' }).click();
  await tile(6).click();
  const viewer = page.getByRole('dialog');
  await viewer.getByRole('img').dblclick();
  await expect(viewer.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  await viewer.getByRole('button', { name: 'Next photo' }).click();
  await expect(viewer.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await viewer.getByRole('button', { name: 'Make cover' }).click();
  await expect(viewer.getByText('1 of 7')).toBeVisible();
  await viewer.getByRole('button', { name: 'Close' }).click();

  const photos = await sendPhotos(page, sender, people);
  expect(photos.map(({ width }) => width - 400)).toEqual([8, 1, 3, 4, 2, 6, 7]);
});

test('Send waits for a photo that is still on its way', async ({ people, open }) => {
  const sender = await people.shopper();
  const page = await open('/sell', { as: sender });
  const held = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/api/media', (route) => resolve(() => route.continue()));
  });
  await fillDetails(page, await people.owner(), 'Fairphone');
  await addPhotos(page, await drawnPhotos(1));
  await sendButton(page).click();
  await expect(page.getByRole('button', { name: 'Waiting for your photos' })).toBeVisible();
  await expect(uploadsUnderWay(page)).toHaveCount(1);
  await page.getByLabel('Title').fill('Fairphone 5');

  const release = await held;
  await release();
  expect((await arrivedOffer(page, sender)).title).toBe('Fairphone 5');
});

test('a bad file is refused with its cause, and the rest stays', async ({ people, open }) => {
  const page = await open('/sell', { as: await people.shopper() });
  const good = await drawnPhoto();
  await page.getByLabel('Title').fill('Fairphone 5');
  await addPhotos(page, [
    named('scan.jpg', Buffer.from('%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF')),
    { ...named('invoice.pdf', Buffer.from('%PDF-1.7')), mimeType: 'application/pdf' },
    named('empty.jpg', Buffer.alloc(0)),
    good,
    named('half.jpg', good.buffer.subarray(0, good.buffer.length / 2)),
    named('IMG_1.heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')),
  ]);

  for (const refusal of [
    'scan.jpg wasn’t added. This file isn’t a photo.',
    'invoice.pdf wasn’t added. This file isn’t a photo.',
    'empty.jpg wasn’t added. This file is empty.',
    'half.jpg wasn’t added. This photo is cut off or damaged.',
    'IMG_1.heic wasn’t added. HEIC photos can’t be read here.',
  ]) {
    await expect(page.getByText(refusal)).toBeVisible();
  }
  await expectUploaded(page, 1);
  await expect(page.getByLabel('Title')).toHaveValue('Fairphone 5');
});

/** Red in the top left corner, on white or on nothing. */
function marked(width: number, height: number, ground = 'white'): Sharp {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="${ground}"/><rect width="50%" height="50%" fill="red"/>
    </svg>`),
  );
}

async function corners(image: Sharp): Promise<string[]> {
  const pixels = await image.resize(8, 8, { fit: 'fill' }).raw().toBuffer();
  return [0, 7, 56, 63].map((place) => {
    const [red = 0, green = 0] = pixels.subarray(place * 3);
    return red < 200 ? 'dark' : green < 60 ? 'red' : 'white';
  });
}

test('every kind of photo arrives upright, on white, within the limits', async ({
  people,
  open,
}) => {
  const sender = await people.shopper();
  const page = await open('/sell', { as: sender });
  const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 0/1' } };
  const cases: [name: string, Sharp, width: number, height: number][] = [
    [
      'sideways.jpg',
      marked(1800, 2400).rotate(270).withMetadata({ orientation: 6 }).jpeg(),
      1200,
      1600,
    ],
    ['mirrored.jpg', marked(800, 600).flop().withMetadata({ orientation: 2 }).jpeg(), 800, 600],
    ['huge.jpg', marked(6000, 4000).withExif(location).jpeg(), 1600, 1067],
    ['transparent.png', marked(800, 600, 'none').png(), 800, 600],
    ['transparent.webp', marked(800, 600, 'none').webp(), 800, 600],
    ['small.gif', marked(64, 48).gif(), 64, 48],
  ];
  const files = cases.map(async ([name, image]) => named(name, await image.toBuffer()));
  await addPhotos(page, await Promise.all(files));

  const photos = await sendPhotos(page, sender, people);
  expect(photos.map(({ width, height }) => [width, height])).toEqual(cases.map((c) => c.slice(2)));
  for (const photo of photos) {
    const colours = await corners(await storedImage(sender, photo));
    expect(colours).toEqual(['red', 'white', 'white', 'white']);
  }
});

test('the photos in SAMPLE_PHOTOS go through the form', async ({ people, open }) => {
  const folder = process.env.SAMPLE_PHOTOS;
  test.skip(!folder, 'SAMPLE_PHOTOS names no folder');
  const paths = (kind: RegExp) =>
    readdirSync(folder!)
      .filter((name) => kind.test(name))
      .map((name) => join(folder!, name));
  const jpegs = paths(/\.jpe?g$/i).slice(0, photoLimits.perRecord);
  const sender = await people.shopper();
  const page = await open('/sell', { as: sender });
  for (const heic of paths(/\.heic$/i)) {
    await addPhotos(page, [heic]);
    await expect(page.getByText('HEIC photos can’t be read here.')).toBeVisible();
    await expect(tiles(page)).toHaveCount(0);
  }
  await addPhotos(page, jpegs);

  const photos = await sendPhotos(page, sender, people);
  const outline = (image: Sharp) =>
    image.resize(8, 8, { fit: 'fill' }).greyscale().raw().toBuffer();
  for (const [index, path] of jpegs.entries()) {
    const photo = photos[index]!;
    const { width, height } = (await sharp(path).metadata()).autoOrient;
    const scale = Math.min(1, photoLimits.longSide / Math.max(width, height));
    expect([photo.width, photo.height]).toEqual([width, height].map((n) => Math.round(n * scale)));

    const upright = await outline(sharp(path, { autoOrient: true }));
    const stored = await outline(await storedImage(sender, photo));
    const differences = [...stored].map((grey, place) => Math.abs(grey - upright[place]!));
    expect(Math.max(...differences), path).toBeLessThan(25);
  }
});
