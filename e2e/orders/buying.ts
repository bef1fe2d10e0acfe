import type { PaymentMethod } from '@marketplace/contract/orders';
import type { NewProduct } from '@marketplace/contract/products';
import type { Page } from '@playwright/test';
import { uploadPhoto, type Owner, type Person } from '../support/people';
import { addProduct } from '../support/products';

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

export async function putInCart(buyer: Person, owner: Owner, details: Partial<NewProduct> = {}) {
  const product = await addProduct(owner, { imageKeys: [await uploadPhoto(owner)], ...details });
  await buyer.api.setCartQuantity({ params: { productId: product.id }, body: { quantity: 1 } });
  return product;
}

export function saveAddress({ api, user }: Person) {
  const place = {
    line1: 'Damrak 1',
    postalCode: '1012 AB',
    city: 'Amsterdam',
    country: 'NL',
  } as const;
  return api.addAddress({ body: { name: user.displayName, ...place } });
}

export async function checkOut(buyer: Person, paymentMethod: PaymentMethod) {
  const [address, cart] = await Promise.all([saveAddress(buyer), buyer.api.readCart()]);
  const body = { addressId: address.id, paymentMethod, expectedTotalCents: cart.totalCents };
  return (await buyer.api.checkOut({ body })).orders[0]!;
}
