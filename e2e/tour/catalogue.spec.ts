import { putInCart, saveAddress } from '../orders/buying';
import { apiAt } from '../support/api';
import { uniqueWord, uploadPhoto, type People } from '../support/people';
import { addProduct } from '../support/products';
import { long } from './support/extremes';
import { blank, expect, goOffline, stop, stopsBeforeData, test } from './support/tour';
import { button, field, language, t, words } from './support/words';

async function stockedStore(people: People) {
  const word = uniqueWord();
  const owner = await people.owner({ name: `${long.storeName} ${word}`, shippingCents: 495 });
  const imageKeys = [await uploadPhoto(owner, 1), await uploadPhoto(owner, 2)];
  const soldOut = await addProduct(owner, { title: `Kabel ${word}`, stock: 0 });
  const plain = await addProduct(owner, {
    title: `Fairphone ${word}`,
    imageKeys: [await uploadPhoto(owner)],
  });
  const dear = await addProduct(owner, {
    title: long.title,
    description: `${long.text} ${word}`,
    priceCents: long.cents,
    stock: 2,
    imageKeys,
  });
  return { owner, word, soldOut, plain, dear };
}

test('Home and searching', async ({ people, visit }) => {
  const { word } = await stockedStore(people);
  const page = await visit(blank, await people.shopper());
  await stopsBeforeData(page, 'home', { path: '/', read: /api\/(products\/featured|categories)/ });
  await expect(button(page, 'cart.add').first()).toBeVisible();
  await stop(page, 'home');

  await button(page, 'search.title').click();
  const query = page.getByRole('searchbox');
  await query.fill(`${word} Toaster`);
  await expect(words(page, 'search.none')).toBeVisible();
  await stop(page, 'suggestions-none');
  await query.fill(word);
  await expect(button(page, 'search.allResults')).toBeVisible();
  await stop(page, 'suggestions');

  await button(page, 'search.allResults').click();
  await expect(button(page, 'products.soldOut')).toBeVisible();
  await button(page, 'search.filters.sort').click();
  await stop(page, 'search-sorting');
  await page.getByRole('radio', { name: t('search.sorts.price_desc') }).click();

  await button(page, 'search.filters.price').click();
  await field(page, 'search.lowest').fill('900000');
  await field(page, 'search.highest').fill('5');
  await button(page, 'search.apply').click();
  await expect(words(page, 'search.boundsReversed')).toBeVisible();
  await stop(page, 'search-price');
  await field(page, 'search.highest').fill('999999');
  await button(page, 'search.apply').click();
  await expect(words(page, 'search.none')).toBeVisible();
  await stop(page, 'search-none');

  await button(page, 'search.filters.country').click();
  await stop(page, 'search-countries');
  await button(page, 'search.filters.category').click();
  await stop(page, 'search-categories');
});

test('a product and the wishlist', async ({ people, visit }) => {
  const { soldOut, plain, dear } = await stockedStore(people);
  const shopper = await people.shopper();
  const page = await visit(blank, shopper);
  await stopsBeforeData(page, 'product', {
    path: `/products/${dear.id}`,
    read: new RegExp(`api/products/${dear.id}`),
  });
  await expect(page.getByRole('heading', { name: long.title })).toBeVisible();
  await stop(page, 'product');
  await button(page, 'cart.more').click({ clickCount: 2 });
  await button(page, 'cart.add').click();
  await expect(words(page, 'cart.capped', { stock: 2 })).toBeVisible();
  await stop(page, 'product-capped');

  await page.goto(`/products/${soldOut.id}`);
  await expect(button(page, 'products.soldOut')).toBeVisible();
  await stop(page, 'product-sold-out');

  await page.goto(`/products/${crypto.randomUUID()}`);
  await expect(words(page, 'products.gone')).toBeVisible();
  await stop(page, 'product-gone');

  await page.goto('/wishlist');
  await expect(words(page, 'wishlist.empty')).toBeVisible();
  await stop(page, 'wishlist-empty');
  for (const { id } of [soldOut, plain, dear])
    await shopper.api.saveToWishlist({ params: { productId: id } });
  const other = await visit('/wishlist', shopper);
  await expect(other.getByRole('button', { name: long.title }).first()).toBeVisible();
  await stop(other, 'wishlist');
});

test('the cart', async ({ people, visit }) => {
  const [{ owner, plain, dear }, second, shopper] = await Promise.all([
    stockedStore(people),
    people.owner(),
    people.shopper(),
  ]);
  const empty = await visit('/cart', shopper);
  await expect(words(empty, 'cart.empty')).toBeVisible();
  await stop(empty, 'cart-empty');
  await empty.close();

  const withdrawn = await addProduct(second);
  for (const { id, stock } of [withdrawn, plain, dear]) {
    await shopper.api.setCartQuantity({ params: { productId: id }, body: { quantity: stock } });
  }
  await second.api.editProduct({ params: { id: withdrawn.id }, body: { active: false } });
  await owner.api.editProduct({
    params: { id: plain.id },
    body: { stock: 1, expectedStock: plain.stock },
  });
  const page = await visit('/cart', shopper);
  await expect(words(page, 'cart.fewerLeft', { stock: 1 })).toBeVisible();
  await stop(page, 'cart');
  await goOffline(page);
  await stop(page, 'cart-offline');
});

test('the demo’s payment page', async ({ people, visit, baseURL }) => {
  const [buyer, owner] = await Promise.all([people.shopper(), people.owner()]);
  await putInCart(buyer, owner, { priceCents: long.cents });
  const body = {
    addressId: (await saveAddress(buyer)).id,
    paymentMethod: 'card',
    expectedTotalCents: long.cents,
  } as const;
  const { paymentUrl } = await apiAt(baseURL!, { token: buyer.token, language }).checkOut({ body });
  const page = await visit(paymentUrl!);
  await expect(words(page, 'sandbox.noRealMoney')).toBeVisible();
  await stop(page, 'demo-payment');
});

test('the store’s products', async ({ people, visit }) => {
  const fresh = await visit('/my-store/products', await people.owner());
  await expect(words(fresh, 'products.none')).toBeVisible();
  await stop(fresh, 'own-products-empty');
  await button(fresh, 'products.add').click();
  await field(fresh, 'products.stock').fill('2,5');
  await button(fresh, 'products.save').click();
  await expect(words(fresh, 'fields.category')).toBeVisible();
  await stop(fresh, 'product-editor-errors');
  await button(fresh, 'app.back').click();
  await expect(words(fresh, 'app.leave.question')).toBeVisible();
  await stop(fresh, 'product-editor-leaving');

  const { owner, soldOut } = await stockedStore(people);
  await owner.api.editProduct({ params: { id: soldOut.id }, body: { active: false } });
  const page = await visit('/my-store/products', owner);
  await expect(words(page, 'products.hidden')).toBeVisible();
  await stop(page, 'own-products');
  await page.getByRole('button', { name: long.title }).click();
  await expect(field(page, 'products.name')).toHaveValue(long.title);
  await stop(page, 'product-editor');
});
