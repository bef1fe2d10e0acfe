import type { Page } from '@marketplace/contract/fields';
import { productRoutes, type Product, type ProductSummary } from '@marketplace/contract/products';
import { useMutation, type InfiniteData } from '@tanstack/react-query';
import { showToast } from '../lib/toasts';
import { listKey, queryClient, recordKey, refresh } from './cache';
import { call } from './client';
import { usePaged, type Paged } from './hooks';

type Pages = InfiniteData<Page<ProductSummary>>;

const wishlistKey = listKey('product', 'wishlist');

export function useWishlist(): Paged<ProductSummary> {
  return usePaged(wishlistKey, async (cursor, signal) => {
    const page = await call(productRoutes.listWishlist, { query: { cursor }, signal });
    return { ...page, items: page.items.map(({ product }) => product) };
  });
}

function showHeart(productId: string, wishlisted: boolean): void {
  queryClient.setQueryData<Product>(
    recordKey('product', productId),
    (product) => product && { ...product, wishlisted },
  );
}

function withoutProduct(list: Pages, productId: string): Pages {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== productId),
  }));
  return { ...list, pages };
}

/** Saves a product or stops saving it. It shows at once, and is undone if the server refuses. */
export function useSetWishlisted(): (productId: string, saved: boolean) => void {
  const { mutate } = useMutation({
    mutationKey: wishlistKey,
    scope: { id: 'wishlist' },
    mutationFn: ({ productId, saved }: { productId: string; saved: boolean }) =>
      call(saved ? productRoutes.saveToWishlist : productRoutes.removeFromWishlist, {
        params: { productId },
      }),
    async onMutate({ productId, saved }) {
      await queryClient.cancelQueries({ queryKey: wishlistKey });
      await queryClient.cancelQueries({ queryKey: recordKey('product', productId) });
      const before = queryClient.getQueryData<Pages>(wishlistKey);
      showHeart(productId, saved);
      if (before && !saved)
        queryClient.setQueryData(wishlistKey, withoutProduct(before, productId));
      return before;
    },
    onError(error, { productId, saved }, before) {
      // After a sign-out the cache is the next person's.
      if (error.status === 401) return;
      showHeart(productId, !saved);
      queryClient.setQueryData(wishlistKey, before);
      showToast(error.message, 'failure');
    },
    onSettled() {
      // Reading now would bring back the rows that later swipes have removed.
      const isLast = queryClient.isMutating({ mutationKey: wishlistKey }) === 1;
      if (isLast) void refresh({ queryKey: wishlistKey });
    },
  });
  return (productId, saved) => mutate({ productId, saved });
}
