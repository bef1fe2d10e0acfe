import { expect, test } from 'vitest';
import { signUpOwner } from '../support/people';
import { addProduct } from '../support/products';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const owner = await signUpOwner(server);

const shelf = {
  Téléphone: '',
  'Köln poster': '',
  'Straße sign': '',
  '100% wool': '',
  '100 % coton': '',
  '1000 pieces': '',
  'Wi-Fi router': 'Covers a whole flat',
  'L’appareil <b>S21+</b> 📷': '',
  Łódź_map: "it's \\ folded",
  Scroll: '字'.repeat(2000),
};
for (const [title, description] of Object.entries(shelf)) {
  await addProduct(owner, { title, description });
}

async function titlesFor(q: string) {
  const { items } = await server.visitor.call('listProducts', { query: { q } });
  return items.map(({ title }) => title).sort();
}

test.each([
  ['telephone', ['Téléphone']],
  ['TÉLÉPHONE', ['Téléphone']],
  ['  te\u0301le\u0301 ', ['Téléphone']],
  ['phone', []],
  ['koln', ['Köln poster']],
  ['koeln', ['Köln poster']],
  ['post köl', ['Köln poster']],
  ['koln sign', []],
  ['strasse', ['Straße sign']],
  ['lodz', ['Łódź_map']],
  ['100%', ['100 % coton', '100% wool']],
  ['100\u202f%', ['100 % coton', '100% wool']],
  ['100', ['100 % coton', '100% wool', '1000 pieces']],
  ['wifi', ['Wi-Fi router']],
  ['wi-fi flat', ['Wi-Fi router']],
  ['appareil', ['L’appareil <b>S21+</b> 📷']],
  ["l'app s21+", ['L’appareil <b>S21+</b> 📷']],
  ['📷', ['L’appareil <b>S21+</b> 📷']],
  ['字'.repeat(100), ['Scroll']],
  ['%', []],
  ['_', []],
  ["' \\ :* & | !", []],
  ['koln | strasse', []],
])('%j finds %j', async (q, titles) => {
  expect(await titlesFor(q)).toEqual(titles);
});

test('a blank search is no search', async () => {
  expect(await titlesFor('   ')).toEqual(Object.keys(shelf).sort());
});

test('an edit changes what a product is found by', async () => {
  const { id } = await addProduct(owner, { title: 'Kettle', description: 'Copper' });
  await owner.call('editProduct', { params: { id }, body: { title: 'Teapot' } });
  expect(await titlesFor('kettle')).toEqual([]);
  expect(await titlesFor('copper tea')).toEqual(['Teapot']);
});
