import type { NewProduct } from '@marketplace/contract/products';
import type { ApiClient } from './client';
import { firstCategoryId } from './offers';

export async function addProduct(owner: ApiClient, details: Partial<NewProduct> = {}) {
  const categoryId = details.categoryId ?? (await firstCategoryId(owner, 'product'));
  return owner.call('createProduct', {
    body: { title: 'Blue phone', priceCents: 2500, stock: 3, categoryId, ...details },
  });
}

export function putInCart(shopper: ApiClient, productId: string, quantity = 1) {
  return shopper.call('setCartQuantity', { params: { productId }, body: { quantity } });
}
