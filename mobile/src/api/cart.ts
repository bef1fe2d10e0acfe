import {
  cartRoutes,
  linesOf,
  priceCart,
  quantityRange,
  type Cart,
} from '@marketplace/contract/cart';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../lib/apiError';
import { listKey, queryClient, recordKey, refresh } from './cache';
import { call } from './client';

const cartKey = listKey('product', 'cart');
const cartQuery = queryOptions({
  queryKey: cartKey,
  queryFn: ({ signal }) => call(cartRoutes.readCart, { signal }),
});

export function useShoppingCart(): UseQueryResult<Cart> {
  return useQuery(cartQuery);
}

export function useCartCount(): number {
  const select = (cart: Cart): number =>
    linesOf(cart).reduce((count, line) => count + (line.unavailable ? 0 : line.quantity), 0);
  return useQuery({ ...cartQuery, select }).data ?? 0;
}

/** A quantity after a step, within the limits. */
export function stepped(quantity: number, step: number): number {
  return Math.max(quantityRange.min, Math.min(quantity + step, quantityRange.max));
}

/** As of the last tap, which a screen may not have drawn yet. */
export function heldInCart(productId: string): number {
  const cart = queryClient.getQueryData<Cart>(cartKey);
  return (cart && linesOf(cart).find((line) => line.productId === productId)?.quantity) ?? 0;
}

function withQuantity({ groups }: Cart, productId: string, wanted: number): Cart {
  return priceCart(
    groups.map(({ store, lines }) => ({
      store,
      lines: lines.flatMap((line) => {
        if (line.productId !== productId) return line;
        return wanted === 0 ? [] : { ...line, quantity: Math.min(wanted, line.stock) };
      }),
    })),
  );
}

/** The server's last word, to which the cart returns after a run of changes, refused or not. */
let confirmed: Cart | undefined;
const isOnlyChange = (): boolean => queryClient.isMutating({ mutationKey: cartKey }) === 1;

interface Change {
  productId: string;
  quantity: number;
}

/** Its `data` is the stock, if the quantity was capped at it. */
export type CartChange = UseMutationResult<number | null, ApiError, Change>;

/** Changes show at once, and reach the server in the order of the taps. */
export function useSetQuantity(onRefused?: (error: ApiError) => void): CartChange {
  return useMutation({
    mutationKey: cartKey,
    scope: { id: 'cart' },
    async mutationFn({ productId, quantity }) {
      const { cappedAt, ...cart } = await call(cartRoutes.setCartQuantity, {
        params: { productId },
        body: { quantity },
      });
      confirmed = cart;
      return cappedAt;
    },
    onMutate({ productId, quantity }) {
      void queryClient.cancelQueries({ queryKey: cartKey });
      const cart = queryClient.getQueryData<Cart>(cartKey);
      if (isOnlyChange()) confirmed = cart;
      if (cart) queryClient.setQueryData(cartKey, withQuantity(cart, productId, quantity));
    },
    onSettled(cappedAt, error, { productId }) {
      if (error) onRefused?.(error);
      if (error || cappedAt) void refresh({ queryKey: recordKey('product', productId) });
      // After a sign-out the cache is the next person's.
      if (error?.status === 401 || !isOnlyChange()) return;
      queryClient.setQueryData(cartKey, confirmed);
      if (error) void refresh({ queryKey: cartKey });
    },
  });
}

/** Adds to what the cart already holds of a product. */
export function usePutInCart(): CartChange {
  const { mutateAsync } = useSetQuantity();
  return useMutation({
    async mutationFn({ productId, quantity }) {
      await queryClient.ensureQueryData({ ...cartQuery, networkMode: 'always' });
      return mutateAsync({ productId, quantity: stepped(heldInCart(productId), quantity) });
    },
  });
}
