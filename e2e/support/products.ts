import type { NewProduct, Product } from '@marketplace/contract/products';
import { uniqueWord, type Owner } from './people';

export async function addProduct(
  owner: Owner,
  details: Partial<NewProduct> = {},
): Promise<Product> {
  const categories = await owner.api.listCategories({ query: { kind: 'product' } });
  return owner.api.createProduct({
    body: {
      title: `Phone ${uniqueWord()}`,
      categoryId: categories.items[0]!.id,
      priceCents: 2500,
      stock: 3,
      ...details,
    },
  });
}
