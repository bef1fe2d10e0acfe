import { sendOffer } from '../support/offers';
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

  /** By the name that stands before an id in a path. */
  const records: Record<string, string | undefined> = {
    cart: product.id,
    media: offer.imageKeys[0],
    offers: offer.id,
    products: product.id,
    stores: owner.storeId,
    tickets: ticket.id,
    users: shopper.id,
    wishlist: product.id,
  };
  /** Fields of a request for which not just any value will do. */
  const fields = {
    answer: 'c3RhdGU9eA',
    categoryId: offer.categoryId,
    email: 'someone@example.com',
    amountCents: 100,
    imageKeys: offer.imageKeys,
    storeId: owner.storeId,
  };

  return {
    server,
    parties: [shopper, owner],
    admin: await signUpAdmin(server),
    records,
    fields,
    photoBytes: await plainImage().jpeg().toBuffer(),
    secrets: [secret, offer.id, shopper.email],
  };
}
export type World = Awaited<ReturnType<typeof buildWorld>>;
