import type { OrderParty, OrderStatus } from '@marketplace/contract/orderFlow';
import {
  orderRoutes,
  type Order,
  type OrderSummary,
  type PaymentMethod,
  type PlacedOrders,
} from '@marketplace/contract/orders';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../lib/apiError';
import { handOverPdf } from '../lib/handOverPdf';
import { currentLocale } from '../lib/i18n';
import { listKey, recordKey, refresh, showRecord } from './cache';
import { call, download } from './client';
import { usePaged, useWrite, type Paged, type Write } from './hooks';

const unpaidPollMs = 3000;

export function useOrder(id: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: recordKey('order', id),
    queryFn: ({ signal }) => call(orderRoutes.readOrder, { params: { id }, signal }),
    // It may have been paid on the provider's page, or with a sibling, since it was read.
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.payment ? unpaidPollMs : false),
  });
}

export function useOrders(role: OrderParty, status?: OrderStatus): Paged<OrderSummary> {
  return usePaged(listKey('order', role, status ?? 'all'), (cursor, signal) =>
    call(orderRoutes.listOrders, { query: { role, status, cursor }, signal }),
  );
}

export function usePaymentMethods(): UseQueryResult<PaymentMethod[]> {
  return useQuery({
    queryKey: ['paymentMethods'],
    queryFn: async ({ signal }) => (await call(orderRoutes.listPaymentMethods, { signal })).methods,
  });
}

function showOrders({ orders }: PlacedOrders): void {
  for (const order of orders) showRecord('order', order);
}

export function useCheckOut(): Write<typeof orderRoutes.checkOut> {
  return useWrite(orderRoutes.checkOut, {
    onSuccess: showOrders,
    // The cart and the stock have changed, or a refusal says that they are not as shown.
    onSettled: () => void refresh({ queryKey: ['product'] }),
  });
}

export function usePayAgain(): Write<typeof orderRoutes.payOrder> {
  return useWrite(orderRoutes.payOrder, { onSuccess: showOrders });
}

export function useSaveReceipt(): UseMutationResult<void, ApiError, Order> {
  return useMutation({
    async mutationFn({ id, number }) {
      const pdf = await download(orderRoutes.readReceipt, { params: { id } });
      await handOverPdf(currentLocale().t('orders.receipt.title', { number }), pdf);
    },
  });
}
