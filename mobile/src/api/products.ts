import {
  productRoutes,
  type Product,
  type ProductQuery,
  type ProductSummary,
} from '@marketplace/contract/products';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listKey, recordKey, showRecord } from './cache';
import { call } from './client';
import { usePaged, useWrite, type Paged, type Write } from './hooks';

export type ProductSearch = Omit<ProductQuery, 'cursor'>;

export function useProducts(search: ProductSearch, enabled = true): Paged<ProductSummary> {
  return usePaged(
    listKey('product', search),
    (cursor, signal) => call(productRoutes.listProducts, { query: { ...search, cursor }, signal }),
    { keepPrevious: true, enabled },
  );
}

export function useFeaturedProducts(): Paged<ProductSummary> {
  return usePaged(listKey('product', 'featured'), (_, signal) =>
    call(productRoutes.listFeaturedProducts, { signal }),
  );
}

export function useOwnProducts(): Paged<ProductSummary> {
  return usePaged(listKey('product', 'mine'), (cursor, signal) =>
    call(productRoutes.listOwnProducts, { query: { cursor }, signal }),
  );
}

/** Others buy at any time, so the stock is read anew whenever a screen asks. */
export function useProduct(id: string): UseQueryResult<Product> {
  return useQuery({
    queryKey: recordKey('product', id),
    queryFn: ({ signal }) => call(productRoutes.readProduct, { params: { id }, signal }),
    refetchOnMount: 'always',
  });
}

const showsProduct = { onSuccess: (product: Product): void => showRecord('product', product) };

export function useCreateProduct(): Write<typeof productRoutes.createProduct> {
  return useWrite(productRoutes.createProduct, showsProduct);
}

export function useEditProduct(): Write<typeof productRoutes.editProduct> {
  return useWrite(productRoutes.editProduct, showsProduct);
}
