import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished } from 'vitest';
import { apiAt } from '../e2e/support/api';
import { People, sendOffer, uploadPhoto } from '../e2e/support/people';
import { addProduct } from '../e2e/support/products';
import { someAddress } from '../server/test/support/orders';
import { freePort } from '../scripts/support/ports.js';
import { bucketSettings } from './support/installation';
import { relayTo } from './support/relay';
import { openSocket } from '../server/test/support/socket';
import { test } from './support/test';

const unavailable = (code: string) => ({ status: 503, body: { code } });

test('without PostgreSQL it says so, then carries on by itself', async ({ installation }) => {
  const database = await relayTo(installation.settings.DATABASE_URL);
  const { url } = await installation.start({ DATABASE_URL: database.url });
  const people = await installation.peopleAt(url);
  const [sender, owner] = [await people.shopper(), await people.owner()];
  const before = await openSocket({ url }, sender);
  const { id } = await sendOffer(sender, owner);
  await before.receives({ id });
  const accept = () => owner.api.acceptOffer({ params: { id } });

  database.cut();
  await expect(accept()).rejects.toMatchObject(unavailable('errors.unavailable'));
  await expect(apiAt(url).checkHealth()).rejects.toMatchObject(unavailable('errors.unavailable'));

  await database.restore();
  // Events may have been missed, so the client is made to reconnect, and so to refetch.
  expect(await before.closed).toBe(1013);
  const { frames } = await openSocket({ url }, sender);
  expect((await accept()).status).toBe('accepted');
  await expect.poll(() => frames).toContainEqual({ type: 'record.changed', kind: 'offer', id });
});

test('without the photo store, photos fail clearly and leave nothing', async ({ installation }) => {
  const bucket = await relayTo(bucketSettings().S3_BUCKET_URL!);
  const { url } = await installation.start({ ...bucketSettings(), S3_BUCKET_URL: bucket.url });
  const person = await new People(url).shopper();
  const key = await uploadPhoto(person);
  const read = () => person.api.readPhoto({ params: { key } });
  const bytes = await read();

  bucket.cut();
  await expect(uploadPhoto(person)).rejects.toMatchObject(unavailable('errors.photosUnavailable'));
  await expect(read()).rejects.toMatchObject(unavailable('errors.photosUnavailable'));
  expect(await installation.query('select key from photos')).toEqual([{ key }]);
  expect(await apiAt(url).checkHealth()).toEqual({ ok: true });

  await bucket.restore();
  expect(await read()).toEqual(bytes);
  await uploadPhoto(person);
});

test('mail waits for the mail server, and then goes once', async ({ installation }) => {
  const port = await freePort();
  const mail = { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'shop@example.com' };
  const { url } = await installation.start(mail);
  const { email } = await new People(url).shopper();
  await apiAt(url).requestPasswordReset({ body: { email } });
  const jobs = () =>
    installation.query(`select state::text from pgboss.job where name = 'mail-reset-link'`);
  await expect.poll(jobs).toEqual([{ state: 'retry' }]);

  const recipients: string[] = [];
  const mailServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(message, { envelope }, done) {
      recipients.push(...envelope.rcptTo.map(({ address }) => address));
      message.on('end', done).resume();
    },
  });
  mailServer.listen(port, '127.0.0.1');
  onTestFinished(() => mailServer.close());
  await installation.query('update pgboss.job set start_after = now()');

  await expect.poll(jobs).toEqual([{ state: 'completed' }]);
  expect(recipients).toEqual([email]);
});

test('without the payment provider, paying fails clearly and the order waits', async ({
  installation,
}) => {
  const { url } = await installation.start({
    HYPERSWITCH_URL: `http://127.0.0.1:${await freePort()}`,
    HYPERSWITCH_API_KEY: 'key',
    HYPERSWITCH_WEBHOOK_KEY: 'key',
  });
  const people = await installation.peopleAt(url);
  const { api } = await people.shopper({ walletCents: 2500 });
  const product = await addProduct(await people.owner(), { priceCents: 2500, stock: 3 });
  await api.setCartQuantity({ params: { productId: product.id }, body: { quantity: 1 } });
  const { id: addressId } = await api.addAddress({ body: someAddress });

  const checkout = await api.checkOut({
    body: { addressId, paymentMethod: 'card', expectedTotalCents: 2500 },
  });
  expect(checkout.paymentUrl).toBeUndefined();
  expect(checkout.orders).toMatchObject([{ status: 'pending_payment' }]);
  const params = { id: checkout.orders[0]!.id };
  await expect(api.payOrder({ params })).rejects.toMatchObject({ status: 503 });
  expect((await api.readAccount()).walletBalanceCents).toBe(2500);
  expect((await api.readProduct({ params: { id: product.id } })).stock).toBe(2);
});
