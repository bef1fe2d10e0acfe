import { sendOffer } from './offers';
import { signUp, signUpOwner, type Person } from './people';
import type { TestServer } from './server';

/** Two new people, an offer between them, and its conversation. */
export async function startChat(server: TestServer) {
  const [buyer, owner] = await Promise.all([signUp(server, 'Inès <b>'), signUpOwner(server)]);
  const offer = await sendOffer(buyer, owner.storeId);
  const context = { contextType: 'offer', contextId: offer.id } as const;
  const { id } = await buyer.call('openConversation', { body: context });
  const params = { id };
  return {
    buyer,
    owner,
    offer,
    context,
    id,
    params,
    say: (person: Person, text: string) => person.call('sendMessage', { params, body: { text } }),
  };
}

/** Every message of a conversation, oldest first. */
export async function wholeThread(person: Person, id: string) {
  const messages = [];
  let cursor: string | undefined;
  do {
    const page = await person.call('listMessages', { params: { id }, query: { cursor } });
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages.reverse();
}
