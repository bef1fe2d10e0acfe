import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendOffer } from './support/offers';
import { signUp, signUpAdmin, signUpOwner } from './support/people';
import { uploadPhoto } from './support/photos';
import { startTestServer } from './support/server';
import { openSocket } from './support/socket';

const server = await startTestServer();

const storeBody = (details: object = {}) => ({
  name: `Shop ${randomUUID()}`,
  country: 'FR' as const,
  city: 'Lyon',
  acceptsOffers: true,
  ...details,
});

const logoStatus = async (key: string) =>
  (await server.visitor.attempt('readPhoto', { params: { key } })).status;

test('a new store is pending, whatever the request says, and only its owner sees it', async () => {
  const owner = await signUp(server);
  const socket = await openSocket(server, owner);
  expect(await owner.attempt('readOwnStore')).toMatchObject({ status: 404 });

  const body = storeBody({ name: ' Café <b>Über</b> ', streetAddress: ' ', status: 'verified' });
  const store = await owner.call('createStore', { body });
  expect(store).toMatchObject({
    name: 'Café <b>Über</b>',
    status: 'pending',
    streetAddress: null,
    shippingCents: 0,
  });
  expect(await owner.call('readOwnStore')).toEqual(store);
  expect(await owner.call('readAccount')).toMatchObject({ storeId: store.id });
  await socket.receives({ type: 'record.changed', kind: 'account', id: owner.id });
  const params = { id: store.id };
  expect(await server.visitor.attempt('readStore', { params })).toMatchObject({ status: 404 });
});

test('a double tap makes one store, and nobody has two', async () => {
  const owner = await signUp(server);
  const request = { body: storeBody(), headers: { 'idempotency-key': 'tap' } };
  const [first, second] = await Promise.all([1, 2].map(() => owner.call('createStore', request)));
  expect(second).toEqual(first);
  expect(await owner.attempt('createStore', { body: storeBody() })).toMatchObject({
    status: 409,
    code: 'myStore.onlyOne',
  });
});

test('a taken name is refused at its field, however it is written', async () => {
  await signUpOwner(server, { name: 'Große Bühne' });
  const [newcomer, pending] = [
    await signUp(server),
    await signUpOwner(server, { status: 'pending' }),
  ];
  const refusal = { status: 409, fields: { name: expect.stringContaining('anderes Geschäft') } };
  for (const name of ['Große Bühne', ' GROSSE  BUHNE! ', 'große-bühne']) {
    const request = { body: storeBody({ name }), headers: { 'accept-language': 'de' } };
    expect(await newcomer.attempt('createStore', request)).toMatchObject(refusal);
    expect(await pending.attempt('editStore', request)).toMatchObject(refusal);
  }
});

test('of several who want one name at once, one gets it', async () => {
  const people = await Promise.all([1, 2, 3, 4].map(() => signUp(server)));
  const body = storeBody();
  const answers = await Promise.all(people.map((one) => one.attempt('createStore', { body })));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

test.each([
  ['name', '!!!', 'at least one letter'],
  ['name', '📱📱', 'at least one letter'],
  ['name', '   ', 'Fill this in'],
  ['city', '', 'Fill this in'],
  ['country', 'US', 'Choose a country'],
  ['shippingCents', -1, '€0.00 to €1,000.00'],
])('%s %j is refused at its field', async (field, value, message) => {
  const body = storeBody({ [field]: value });
  expect(await (await signUp(server)).attempt('createStore', { body })).toMatchObject({
    status: 422,
    fields: { [field]: expect.stringContaining(message) },
  });
});

test('an edit changes only the fields that it names, and search follows', async () => {
  const owner = await signUpOwner(server, { shippingCents: 495, streetAddress: 'Weg 1' });
  const before = await owner.call('readOwnStore');
  const after = await owner.call('editStore', { body: { city: 'Besançon' } });
  expect(after).toEqual({ ...before, city: 'Besançon' });
  const { items } = await server.visitor.call('listStores', { query: { q: 'besancon' } });
  expect(items.map(({ id }) => id)).toEqual([owner.storeId]);
});

test.each(['verified', 'suspended'] as const)(
  'a %s store can respell its name, and only an admin can replace it',
  async (status) => {
    const owner = await signUpOwner(server, { name: `cafe ${status}`, status });
    const respelled = await owner.call('editStore', { body: { name: `Café ${status}` } });
    expect(respelled).toMatchObject({ name: `Café ${status}`, status });

    const body = { name: `Famous Brand ${status}` };
    expect(await owner.attempt('editStore', { body })).toMatchObject({
      status: 409,
      code: 'myStore.nameFixed',
    });
    const admin = await signUpAdmin(server);
    await admin.call('renameStore', { params: { id: owner.storeId }, body });
    expect(await owner.call('readOwnStore')).toMatchObject({ ...body, status });
  },
);

test('a logo is public while it is the logo', async () => {
  const owner = await signUp(server);
  const [first, second] = [await uploadPhoto(owner), await uploadPhoto(owner)];
  await owner.call('createStore', { body: storeBody({ logoKey: first }) });
  expect(await logoStatus(first)).toBe(200);
  expect(await logoStatus(second)).not.toBe(200);

  await owner.call('editStore', { body: { logoKey: second } });
  expect(await logoStatus(first)).not.toBe(200);
  expect(await logoStatus(second)).toBe(200);

  await owner.call('editStore', { body: { logoKey: null } });
  expect(await logoStatus(second)).not.toBe(200);
});

test("an offer's photo, or someone else's, cannot become a logo", async () => {
  const [person, other] = [await signUp(server), await signUpOwner(server)];
  const offer = await sendOffer(person, other.storeId);
  for (const logoKey of [offer.imageKeys[0], await uploadPhoto(other)]) {
    expect(await person.attempt('createStore', { body: storeBody({ logoKey }) })).toMatchObject({
      status: 422,
      fields: { logoKey: expect.any(String) },
    });
  }
  expect(await person.call('readAccount')).toMatchObject({ storeId: null });
});
