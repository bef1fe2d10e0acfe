import { firstCategoryId, sendOffer } from '../support/offers';
import { placeOrder } from '../support/orders';
import { signUp, signUpAdmin, signUpOwner } from '../support/people';
import { plainImage } from '../support/photos';
import { addProduct } from '../support/products';
import type { TestServer } from '../support/server';

const secret = 'Confidential';

/** A shopper and a store, with one of every kind of record between them. */
export async function buildWorld(server: TestServer) {
  const [shopper, owner] = [await signUp(server), await signUpOwner(server)];
  const offer = await sendOffer(shopper, owner.storeId, { title: secret });
  const product = await addProduct(owner);
  const ticket = await shopper.call('openTicket', { body: { subject: secret, body: secret } });
  const address = await shopper.call('addAddress', {
    body: {
      name: secret,
      line1: 'Damrak 1',
      postalCode: '1012 AB',
      city: 'Amsterdam',
      country: 'NL',
    },
  });
  const repair = await shopper.call('requestRepair', {
    body: {
      storeId: owner.storeId,
      categoryId: await firstCategoryId(shopper, 'repair'),
      brand: secret,
      model: secret,
      issue: secret,
      serviceType: 'visit_shop',
      imageKeys: offer.imageKeys,
    },
  });
  const order = await placeOrder(server, shopper, owner);
  const aboutOffer = { contextType: 'offer', contextId: offer.id } as const;
  const conversation = await shopper.call('openConversation', { body: aboutOffer });
  await owner.call('sendMessage', { params: { id: conversation.id }, body: { text: secret } });
  const [notification] = (await shopper.call('listNotifications')).items;

  /** By the name that stands before an id in a path. */
  const records: Record<string, string | undefined> = {
    addresses: address.id,
    cart: product.id,
    conversations: conversation.id,
    media: offer.imageKeys[0],
    notifications: notification!.id,
    offers: offer.id,
    orders: order.id,
    products: product.id,
    // Only a failing payment provider makes a real one.
    refunds: crypto.randomUUID(),
    repairs: repair.id,
    stores: owner.storeId,
    tickets: ticket.id,
    users: shopper.id,
    wishlist: product.id,
  };
  /** Fields of a request for which not just any value will do. */
  const fields = {
    tokenHash: '0'.repeat(64),
    ...aboutOffer,
    answer: 'c3RhdGU9eA',
    conversationId: conversation.id,
    email: 'someone@example.com',
    amountCents: 100,
    imageKeys: offer.imageKeys,
    postalCode: address.postalCode,
    storeId: owner.storeId,
    text: 'Hello',
    token: 'token',
  };
  const categoryIds: Record<string, string> = {
    '/offers': offer.categoryId,
    '/products': product.categoryId,
    '/repairs': repair.categoryId,
  };

  return {
    server,
    parties: [shopper, owner],
    admin: await signUpAdmin(server),
    records,
    fieldsFor: (path = '') => ({ ...fields, categoryId: categoryIds[path] }),
    photoBytes: await plainImage().jpeg().toBuffer(),
    secrets: [
      secret,
      shopper.email,
      offer.id,
      ...offer.imageKeys,
      order.id,
      repair.id,
      conversation.id,
    ],
  };
}
export type World = Awaited<ReturnType<typeof buildWorld>>;
