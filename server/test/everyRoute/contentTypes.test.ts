import { expect, test } from 'vitest';
import { sendOffer } from '../support/offers';
import { signUp, signUpOwner } from '../support/people';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const sender = await signUp(server);
const { storeId } = await signUpOwner(server);

const form = 'application/x-www-form-urlencoded';
const note = '{"note":"Sold"}';

test.each([
  ['', 'application/json', 200],
  ['', form, 200],
  ['', 'text/plain', 200],
  [note, 'Application/JSON; charset=utf-8', 200],
  [note, form, 422],
  [note, 'text/plain', 422],
])('a move with the body “%s”, declared as %s, answers %i', async (body, type, status) => {
  const { id } = await sendOffer(sender, storeId);
  const answer = await sender.attempt('withdrawOffer', {
    params: { id },
    bytes: Buffer.from(body),
    headers: { 'content-type': type },
  });
  expect(answer.status).toBe(status);
});
