import assert from 'node:assert/strict';
import { drawnPhoto } from '../../e2e/support/photos';
import { liveView } from './liveView';
import type { Activity } from './pair';

const agreedCents = 4000;

/** The whole sell offer. Each side moves only once its own live view shows that it is its turn. */
export const sellOffers: Activity = async ({ shopper, owner, storeId, books }) => {
  const categories = await shopper.read((api) => api.listCategories({ query: { kind: 'offer' } }));
  const categoryId = categories.items[0]!.id;
  const { buffer: bytes } = await drawnPhoto(0, 400, 300);
  const [senderView, storeView] = [liveView(shopper, 'sender'), liveView(owner, 'store')];
  const acknowledged: string[] = [];

  return {
    async step() {
      const photo = await shopper.write((api, idempotencyKey) =>
        api.uploadPhoto({ bytes, idempotencyKey }),
      );
      const title = `Phone ${acknowledged.length}`;
      const details = {
        storeId,
        categoryId,
        title,
        askingPriceCents: 6000,
        imageKeys: [photo.key],
      };
      const { id } = await shopper.write((api, idempotencyKey) =>
        api.sendOffer({ body: { ...details, condition: 'used' }, idempotencyKey }),
      );
      acknowledged.push(id);
      const params = { id };

      await storeView.sees(id, 'needs_reply');
      await owner.write((api, idempotencyKey) =>
        api.counterOffer({ params, body: { priceCents: agreedCents }, idempotencyKey }),
      );
      await senderView.sees(id, 'waiting');
      await shopper.write((api, idempotencyKey) => api.acceptOffer({ params, idempotencyKey }));
      await shopper.write((api, idempotencyKey) =>
        api.allowWallet({ params, body: { allowed: true }, idempotencyKey }),
      );
      await storeView.sees(id, 'to_settle');
      await owner.write((api, idempotencyKey) =>
        api.settleOffer({ params, body: { method: 'wallet' }, idempotencyKey }),
      );
      books.ownerCents -= agreedCents;
      books.shopperCents += agreedCents;
      await senderView.sees(id, 'done');
    },

    async audit() {
      await Promise.all([senderView.close(), storeView.close()]);
      const stored = await shopper.readAll((api, cursor) => api.listOffers({ query: { cursor } }));
      assert.deepEqual(stored.map(({ id }) => id).sort(), acknowledged.toSorted());
      for (const id of acknowledged) {
        const { timeline, imageKeys } = await owner.read((api) =>
          api.readOffer({ params: { id } }),
        );
        assert.deepEqual(
          timeline.map(({ move }) => move),
          ['submit', 'counter', 'accept', 'allow_wallet', 'settle_wallet'],
        );
        const photo = await owner.read((api) => api.readPhoto({ params: { key: imageKeys[0]! } }));
        assert.equal(photo.subarray(-2).toString('hex'), 'ffd9', 'a JPEG is whole');
      }
      return { offers: acknowledged.length };
    },
  };
};
