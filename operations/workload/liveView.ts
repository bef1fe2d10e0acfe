import { setTimeout as sleep } from 'node:timers/promises';
import type { OfferParty } from '@marketplace/contract/offerFlow';
import type { OfferSummary } from '@marketplace/contract/offers';
import { openSocket } from '../../server/test/support/socket';
import { patienceMs, type PersistentClient } from './persistentClient';

/**
 * A person's latest offers, kept as the app keeps them: read again on an event and on
 * reconnecting, and never otherwise. An event that is lost unnoticed leaves it stale for good.
 */
export function liveView(client: PersistentClient, role: OfferParty) {
  let offers: OfferSummary[] = [];
  let reading = Promise.resolve();
  let closed = false;
  let hangUp = () => {};

  function readAgain() {
    reading = reading.then(async () => {
      offers = (await client.read((api) => api.listOffers({ query: { role } }))).items;
    });
  }

  async function stayConnected() {
    while (!closed) {
      const connection = await openSocket({ url: client.nextOrigin() }, client).catch(
        () => undefined,
      );
      if (connection) {
        hangUp = () => connection.socket.terminate();
        if (closed) return hangUp();
        connection.socket.on('message', () => {
          if (connection.frames.pop()?.type === 'record.changed') readAgain();
        });
        readAgain();
        await connection.closed;
        if (!closed) client.tally.reconnections++;
      }
      await sleep(200);
    }
  }
  const connected = stayConnected();

  return {
    async sees(id: string, stage: OfferSummary['stage']) {
      const deadline = Date.now() + patienceMs;
      while (!offers.some((offer) => offer.id === id && offer.stage === stage)) {
        if (Date.now() > deadline) throw new Error(`The ${role} never saw ${id} become ${stage}`);
        await sleep(20);
      }
    },
    async close() {
      closed = true;
      hangUp();
      await connected;
      await reading;
    },
  };
}
