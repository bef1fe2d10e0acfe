import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Activity } from './pair';

export const chat: Activity = async ({ shopper, owner, storeId }) => {
  const { id } = await shopper.read((api) =>
    api.openConversation({ body: { contextType: 'none', storeId } }),
  );
  const params = { id };
  const acknowledged: string[] = [];

  return {
    async step() {
      for (const writer of [shopper, owner]) {
        const body = { text: `Message ${acknowledged.length}` };
        await writer.write((api, idempotencyKey) =>
          api.sendMessage({ params, body, idempotencyKey }),
        );
        acknowledged.push(body.text);
      }
      await sleep(100);
    },

    async audit() {
      const stored = await owner.readAll((api, cursor) =>
        api.listMessages({ params, query: { cursor } }),
      );
      assert.deepEqual(stored.map(({ text }) => text).reverse(), acknowledged);
      return { messages: acknowledged.length };
    },
  };
};
