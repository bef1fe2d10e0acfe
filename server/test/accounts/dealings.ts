import { randomUUID } from 'node:crypto';
import type { NewRepair } from '@marketplace/contract/repairs';
import { apiClient } from '../support/client';
import { firstCategoryId, offerBody } from '../support/offers';
import { checkOut } from '../support/orders';
import { signUp, signUpAdmin, type Person } from '../support/people';
import { uploadPhoto } from '../support/photos';
import { addProduct, putInCart } from '../support/products';
import type { TestServer } from '../support/server';

export async function repairBody(
  person: Person,
  storeId: string,
  details: Partial<NewRepair> = {},
) {
  return {
    storeId,
    categoryId: await firstCategoryId(person, 'repair'),
    imageKeys: [await uploadPhoto(person)],
    brand: 'Fairphone',
    model: '5',
    issue: 'The screen is cracked',
    serviceType: 'visit_shop',
    ...details,
  } satisfies NewRepair;
}

/** Sends a key with every call, as the app does, so that the server stores the answers. */
function withKeys(server: TestServer, person: Person): Person {
  const { call } = apiClient(server.url, person.token);
  return {
    ...person,
    call: (name, input) =>
      call(name, { ...input!, headers: { 'idempotency-key': randomUUID(), ...input?.headers } }),
  };
}

/** A customer and an owner who have done everything together. All that each typed holds their word. */
export async function dealInEverything(
  server: TestServer,
  words: { customer: string; owner: string },
) {
  const customer = withKeys(server, await signUp(server, words.customer));
  const owner = withKeys(server, await signUp(server, words.owner));
  const admin = withKeys(server, await signUpAdmin(server));
  const [ours, theirs] = [words.customer, words.owner];

  const { id: storeId } = await owner.call('createStore', {
    body: {
      name: theirs,
      city: theirs,
      streetAddress: theirs,
      description: theirs,
      country: 'DE',
      logoKey: await uploadPhoto(owner),
      acceptsOffers: true,
      acceptsRepairs: true,
    },
  });
  await admin.call('verifyStore', { params: { id: storeId } });
  const product = await addProduct(owner, {
    description: theirs,
    imageKeys: [await uploadPhoto(owner)],
  });

  for (const [person, word] of [
    [customer, ours],
    [owner, theirs],
  ] as const) {
    await admin.call('adjustWallet', {
      params: { id: person.id },
      body: { amountCents: 20_000, note: word },
    });
    const { id } = await person.call('openTicket', { body: { subject: word, body: word } });
    await admin.call('answerTicket', { params: { id }, body: { body: `Dear ${word}` } });
    await uploadPhoto(person);
  }

  const sent = { body: await offerBody(customer, storeId, { title: ours, description: ours }) };
  const offer = { params: { id: (await customer.call('sendOffer', sent)).id } };
  await owner.call('counterOffer', { ...offer, body: { priceCents: 4000, note: theirs } });
  await customer.call('acceptOffer', { ...offer, body: { note: ours } });
  await customer.call('allowWallet', { ...offer, body: { allowed: true } });
  await owner.call('settleOffer', { ...offer, body: { method: 'wallet', note: theirs } });

  const calledOff = { params: { id: (await customer.call('sendOffer', sent)).id } };
  await owner.call('acceptOffer', calledOff);
  await customer.call('settleOffer', { ...calledOff, body: { method: 'called_off', note: ours } });

  const address = await customer.call('addAddress', {
    body: { name: ours, line1: ours, line2: ours, postalCode: '50667', city: ours, country: 'DE' },
  });
  const preferredDate = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  const { id: repairId } = await customer.call('requestRepair', {
    body: await repairBody(customer, storeId, {
      brand: ours,
      model: ours,
      issue: ours,
      serviceType: 'pickup',
      pickupAddressId: address.id,
      preferredDate,
    }),
  });
  const repair = { params: { id: repairId } };
  await owner.call('quoteRepair', {
    ...repair,
    body: { quoteCents: 900, quoteEtaDays: 2, note: theirs },
  });

  const { id: chatId } = await owner.call('openConversation', {
    body: { contextType: 'offer', contextId: offer.params.id },
  });
  const chat = { params: { id: chatId } };
  await customer.call('sendMessage', {
    ...chat,
    body: { text: ours, imageKey: await uploadPhoto(customer) },
  });
  await owner.call('sendMessage', {
    ...chat,
    body: { text: theirs, imageKey: await uploadPhoto(owner) },
  });

  await putInCart(customer, product.id);
  const order = { params: { id: (await checkOut(customer, 'app_wallet')).orders[0]!.id } };
  await owner.call('shipOrder', { ...order, body: { trackingNumber: '3S123456' } });
  await owner.call('deliverOrder', order);

  await customer.call('saveToWishlist', { params: { productId: product.id } });
  await putInCart(customer, product.id);

  return { customer, owner, admin, storeId, offer, repair, order, chat };
}
