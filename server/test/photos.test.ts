import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { isBlurhashValid } from 'blurhash';
import { inArray } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { transact } from '../src/core/transaction';
import { photos } from '../src/db/schema/media';
import { secondsFromNow } from '../src/db/statements';
import { attachPhotos, detachPhotos } from '../src/modules/media/links';
import { sweepUnattachedPhotos } from '../src/modules/media/photos';
import { sendOffer } from './support/offers';
import { signUp, signUpOwner } from './support/people';
import { plainImage, uploadPhoto } from './support/photos';
import { startTestServer } from './support/server';

const server = await startTestServer();
const person = await signUp(server);

async function roundTrip(bytes: Buffer, width?: number) {
  const photo = await person.call('uploadPhoto', { bytes });
  const response = await person.request('readPhoto', {
    params: { key: photo.key },
    query: { width },
  });
  const stored = Buffer.from(await response.arrayBuffer());
  return { photo, stored, facts: await sharp(stored).metadata() };
}

async function colourAt(image: Buffer, left: number, top: number) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => (channel > 127 ? 255 : 0));
}

const noise = (width: number, height: number) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
const statusOf = async (key: string) =>
  (await person.attempt('readPhoto', { params: { key } })).status;

// The stored image is 200 × 100 and red in its top left corner; the tag says how to show it.
test.each([
  [1, 200, 100, 10, 10],
  [2, 200, 100, 190, 10],
  [3, 200, 100, 190, 90],
  [4, 200, 100, 10, 90],
  [5, 100, 200, 10, 10],
  [6, 100, 200, 90, 10],
  [7, 100, 200, 90, 190],
  [8, 100, 200, 10, 190],
])(
  'orientation %i comes out upright, without its location',
  async (orientation, width, height, left, top) => {
    const corner = await plainImage(40, 40, 'red').png().toBuffer();
    const upload = await plainImage(200, 100, 'blue')
      .composite([{ input: corner, left: 0, top: 0 }])
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 0/1' } })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const { photo, stored, facts } = await roundTrip(upload);
    expect(photo).toMatchObject({ width, height });
    expect([facts.exif, facts.xmp, facts.icc]).toEqual([undefined, undefined, undefined]);
    expect(await colourAt(stored, left, top)).toEqual([255, 0, 0]);
  },
);

test('the hardest photo to compress stays within 1600 px and 2 MB', async () => {
  const { stored, facts } = await roundTrip(await noise(1601, 1601).png().toBuffer());
  expect(facts).toMatchObject({ format: 'jpeg', width: 1600, height: 1600 });
  expect(stored.length).toBeLessThan(2_000_000);
});

test.each(['png', 'webp'] as const)(
  'a small transparent %s turns white, and is not enlarged',
  async (format) => {
    const { photo, stored, facts } = await roundTrip(
      await plainImage(30, 20, '#0000').toFormat(format).toBuffer(),
      240,
    );
    expect(facts).toMatchObject({ format: 'jpeg', width: 30, height: 20 });
    expect(await colourAt(stored, 5, 5)).toEqual([255, 255, 255]);
    expect(isBlurhashValid(photo.blurhash).result).toBe(true);
  },
);

test.each(['b-w', 'cmyk'])('a %s JPEG works', async (space) => {
  const { stored } = await roundTrip(
    await plainImage(50, 50, 'white').toColourspace(space).jpeg().toBuffer(),
  );
  expect(await colourAt(stored, 5, 5)).toEqual([255, 255, 255]);
});

test.each([
  [100, 240],
  [240, 240],
  [241, 640],
  [641, 1600],
])('?width=%i gives %i px', async (asked, given) => {
  expect((await roundTrip(await plainImage(2000, 1000).jpeg().toBuffer(), asked)).facts.width).toBe(
    given,
  );
});

const whole = await noise(400, 300).jpeg().toBuffer();
test.each([
  ['an empty file', Buffer.alloc(0), 'media.empty'],
  ['a PDF', Buffer.from('%PDF-1.7\n1 0 obj\n<<>>\nendobj\n'), 'media.notAPhoto'],
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'media.notAPhoto',
  ],
  ['half a JPEG', whole.subarray(0, whole.length / 2), 'media.damaged'],
  ['the start of a JPEG', whole.subarray(0, 30), 'media.damaged'],
])('%s is refused with its cause', async (_, bytes, code) => {
  expect(await person.attempt('uploadPhoto', { bytes })).toMatchObject({ status: 422, code });
});

test('a repeated upload with one key is one photo', async () => {
  const request = { bytes: whole, headers: { 'idempotency-key': randomUUID() } };
  expect(await person.call('uploadPhoto', request)).toEqual(
    await person.call('uploadPhoto', request),
  );
});

test('the sweep takes only old uploads that were never attached, bytes included', async () => {
  const [forgotten, attached, fresh] = [
    await uploadPhoto(person),
    await uploadPhoto(person),
    await uploadPhoto(person),
  ];
  await sendOffer(person, (await signUpOwner(server)).storeId, { imageKeys: [attached] });
  await server.db
    .update(photos)
    .set({ createdAt: secondsFromNow(-25 * 3600) })
    .where(inArray(photos.key, [forgotten, attached]));
  const filesOf = async (key: string) =>
    (await readdir(server.dataDir, { recursive: true })).filter((name) => name.includes(key));

  await sweepUnattachedPhotos.run(server.context);
  expect(await Promise.all([forgotten, attached, fresh].map(statusOf))).toEqual([404, 200, 200]);
  await vi.waitFor(async () => expect(await filesOf(forgotten)).toEqual([]), 30_000);
  expect(await filesOf(attached)).toHaveLength(3);
});

test('a private photo never becomes public, and goes with its last attachment', async () => {
  const key = await uploadPhoto(person);
  const [first, second] = [randomUUID(), randomUUID()];
  const attach = (recordId: string, viewers: string[] | 'public') =>
    transact(server.context, (tx) =>
      attachPhotos(tx, { keys: [key], ownerId: person.id, recordId, viewers }),
    );
  await attach(first, [person.id]);
  await attach(second, [person.id]);
  await expect(attach(randomUUID(), 'public')).rejects.toThrow('media.otherAudience');

  await transact(server.context, (tx) => detachPhotos(tx, first));
  expect(await statusOf(key)).toBe(200);
  await transact(server.context, (tx) => detachPhotos(tx, second));
  expect(await statusOf(key)).toBe(404);
});

describe.runIf(process.env.SAMPLE_PHOTOS)('real photos', () => {
  const sample = (name: string) => readFile(join(process.env.SAMPLE_PHOTOS!, name));

  test.each([
    ...[0, 1, 5, 6, 8].map((tag) => [`Landscape_${tag}.jpg`, 1600, 1067] as const),
    ['Portrait_6.jpg', 1067, 1600] as const,
  ])('%s is %i × %i', async (name, width, height) => {
    expect((await roundTrip(await sample(name))).facts).toMatchObject({ width, height });
  });

  test('a phone photo loses its location', async () => {
    const { facts } = await roundTrip(await sample('phone-4608px-gps.jpg'));
    expect([Math.max(facts.width, facts.height), facts.exif]).toEqual([1600, undefined]);
  });

  test('HEIC is refused by name', async () => {
    const refusal = await person.attempt('uploadPhoto', { bytes: await sample('phone-gps.heic') });
    expect(refusal).toMatchObject({ status: 422, message: expect.stringContaining('HEIC') });
  });
});
