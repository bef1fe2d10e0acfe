import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { checkOut, someAddress } from '../support/orders';
import { fundWallet, signUp, signUpOwner } from '../support/people';
import { addProduct, putInCart } from '../support/products';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const hasPoppler = !spawnSync('pdftotext', ['-v']).error;
const name = 'Łukasz Ĳsselmeer-Müller';
const longTitle = 'Ακουστικά / Слушалки <b>(100%) mit einem sehr langen Namen über zwei Zeilen';

test.runIf(hasPoppler)(
  "a receipt of 60 lines prints every name and amount in the buyer's language",
  async () => {
    const buyer = await signUp(server);
    const owner = await signUpOwner(server, { name: 'Téléphone & Cie', shippingCents: 490 });
    await buyer.call('updateAccount', { body: { language: 'de' } });
    await buyer.call('addAddress', { body: { ...someAddress, name } });
    const titles = Array.from({ length: 60 }, (_, n) =>
      n % 9 === 4 ? `${longTitle} ${n}` : `Kabel Nr. ${n}`,
    );
    for (const title of titles)
      await putInCart(buyer, (await addProduct(owner, { title, priceCents: 123_450 })).id, 2);
    await fundWallet(server, buyer, 20_000_000);
    const params = { id: (await checkOut(buyer, 'app_wallet')).orders[0]!.id };

    const response = await owner.request('readReceipt', { params });
    expect(response.headers.get('content-type')).toBe('application/pdf');
    const input = Buffer.from(await response.arrayBuffer());
    if (process.env.RECEIPT_FILE) await writeFile(process.env.RECEIPT_FILE, input);
    const printed = spawnSync('pdftotext', ['-raw', '-', '-'], { input })
      .stdout.toString()
      .replace(/\s+/g, ' ');
    for (const words of [
      name,
      'Téléphone & Cie',
      'Niederlande',
      'Gesamt 148.144,90 €',
      ...titles,
    ]) {
      expect(printed).toContain(words);
    }
    expect(printed.match(/2 1\.234,50 € 2\.469,00 €/g)).toHaveLength(60);
  },
);
