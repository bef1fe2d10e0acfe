import { sessionEndedCloseCode } from '@marketplace/contract/socket';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiAt, type Refusal } from '../e2e/support/api';
import { sendOffer, uploadPhoto, type People, type Person } from '../e2e/support/people';
import { bucketSettings, newInstallation, type Installation } from './support/installation';
import { openSocket } from '../server/test/support/socket';

let installation: Installation;
let origins: string[];
/** They use the first server. */
let people: People;

beforeAll(async () => {
  installation = await newInstallation();
  // All at once on an empty database, so that they race to migrate it.
  const settings = { ...bucketSettings(), RATE_LIMITS: 'on' };
  const servers = await Promise.all([1, 2, 3].map(() => installation.start(settings)));
  origins = servers.map(({ url }) => url);
  people = await installation.peopleAt(origins[0]!);
});
afterAll(() => installation.remove());

const onServer = (index: number, { token }: Partial<Person> = {}) =>
  apiAt(origins[index % origins.length]!, { token });

test('each migration ran once', async () => {
  const repeated = 'select hash from drizzle.__drizzle_migrations group by 1 having count(*) > 1';
  expect(await installation.query(repeated)).toEqual([]);
});

test('an offer sent to one server arrives, photo and all, on another', async () => {
  const [sender, owner] = [await people.shopper(), await people.owner()];
  const { frames } = await openSocket({ url: origins[1]! }, owner);
  const { id, imageKeys } = await sendOffer(sender, owner);

  await expect.poll(() => frames).toContainEqual({ type: 'record.changed', kind: 'offer', id });
  const photo = { params: { key: imageKeys[0]! } };
  expect(await onServer(2, owner).readPhoto(photo)).toEqual(await sender.api.readPhoto(photo));
});

test('signing out on one server closes the socket on another', async () => {
  const person = await people.shopper();
  const { closed } = await openSocket({ url: origins[1]! }, person);
  await person.api.signOut();
  expect(await closed).toBe(sessionEndedCloseCode);
  await expect(onServer(2, person).readAccount()).rejects.toMatchObject({ status: 401 });
});

test('one idempotency key sent to every server at once makes one offer', async () => {
  const [sender, owner] = [await people.shopper(), await people.owner()];
  const first = await sendOffer(sender, owner);
  const request = {
    body: { ...first, imageKeys: [await uploadPhoto(sender)] },
    idempotencyKey: 'tapped-twelve-times',
  };
  const offers = await Promise.all(
    Array.from({ length: 12 }, (_, index) => onServer(index, sender).sendOffer(request)),
  );
  expect(new Set(offers.map(({ id }) => id)).size).toBe(1);
  expect((await sender.api.listOffers()).items).toHaveLength(2);
});

test('password guesses spread over the servers share one limit', async () => {
  const { email } = await people.shopper();
  const statuses = [];
  for (let guess = 0; guess < 12; guess++) {
    const attempt = onServer(guess).signIn({ body: { email, password: `guess ${guess}` } });
    statuses.push(await attempt.catch((refusal: Refusal) => refusal.status));
  }
  expect(statuses).toEqual([...Array<number>(10).fill(401), 429, 429]);
});

test('the servers share a queue of jobs, and do each once', async () => {
  await installation.query(`
    insert into pgboss.job (name, data)
    select 'remove-photo-files', json_build_object('keys', array[gen_random_uuid()])
    from generate_series(1, 60)`);
  const outcomes = `
    select state::text, retry_count as retries, count(*)::int from pgboss.job
    where name = 'remove-photo-files' group by 1, 2`;
  await expect
    .poll(() => installation.query(outcomes))
    .toEqual([{ state: 'completed', retries: 0, count: 60 }]);
});
