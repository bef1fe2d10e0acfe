import { z } from 'zod';
import { addressSnapshot } from './addresses';
import { clientKinds } from './clients';
import { chosenId, cursor, done, id, idParams, note, page, timestamp, typedText } from './fields';
import { moveRoute, timeline } from './flow';
import { photo } from './media';
import { orderMoves, orderParties, orderRoles, orderStatuses } from './orderFlow';
import { problem } from './problems';
import { defineRoutes } from './route';
import { storeSummary } from './stores';

export const providerMethods = ['card', 'external_wallet'] as const;
export type ProviderMethod = (typeof providerMethods)[number];
export const paymentMethods = [...providerMethods, 'app_wallet'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

const paymentMethod = z.enum(paymentMethods, problem('checkout.chooseMethod'));

const returnTo = z
  .enum(clientKinds)
  .default('web')
  .describe('Where the payment page sends the buyer afterwards');

export const checkoutForm = z.object({
  addressId: chosenId('addresses.required'),
  paymentMethod,
  expectedTotalCents: z.int().min(0).describe('The total that the buyer saw'),
  returnTo,
});
export type CheckoutForm = z.infer<typeof checkoutForm>;

export const shipmentForm = z.object({ trackingNumber: typedText({ min: 1, max: 60 }), note });

const orderLine = z.object({
  orderId: id,
  productId: id,
  titleSnapshot: z.string(),
  unitPriceCents: z.number(),
  quantity: z.number(),
  cover: photo.nullable(),
});
export type OrderLine = z.infer<typeof orderLine>;

/** An order as lists show it. */
export const orderSummary = z
  .object({
    id,
    number: z.string(),
    role: z.enum(orderRoles).describe("The caller's side"),
    buyerId: id,
    buyerName: z.string(),
    storeId: id,
    store: storeSummary,
    status: z.enum(orderStatuses),
    refundPending: z.boolean(),
    firstLine: orderLine,
    lineCount: z.number(),
    subtotalCents: z.number(),
    shippingCents: z.number(),
    totalCents: z.number(),
    paymentMethod: z.enum(paymentMethods),
    paymentRef: z.string().nullable(),
    addressSnapshot,
    trackingNumber: z.string().nullable(),
    pointsEarned: z.number(),
    paidAt: timestamp.nullable().describe('An order that was ever paid has a receipt'),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .meta({ id: 'OrderSummary' });
export type OrderSummary = z.infer<typeof orderSummary>;

const sibling = z.object({
  id,
  number: z.string(),
  storeName: z.string(),
  status: z.enum(orderStatuses),
  totalCents: z.number(),
});
export type SiblingOrder = z.infer<typeof sibling>;

const openPayment = z.object({
  state: z.enum(['open', 'processing', 'failed']),
  dueCents: z.number().describe('For this order and its unpaid siblings'),
  payBy: timestamp,
});
export type OpenPayment = z.infer<typeof openPayment>;

export const order = z
  .object({
    ...orderSummary.shape,
    lines: z.array(orderLine),
    timeline: timeline(orderMoves, orderRoles),
    siblings: z.array(sibling).describe("The checkout's other orders. A store sees none"),
    payment: openPayment.nullable().describe('For the buyer, while the order is unpaid'),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof order>;

export const failingRefund = z
  .object({
    id,
    orderId: id.nullable().describe('Null for a payment that came late or twice'),
    orderNumber: z.string().nullable(),
    buyerId: id,
    buyerName: z.string(),
    paymentRef: z.string(),
    amountCents: z.number(),
    failures: z.number(),
    lastError: z.string().nullable(),
    createdAt: timestamp,
  })
  .meta({ id: 'FailingRefund' });
export type FailingRefund = z.infer<typeof failingRefund>;

const placedOrders = z.object({
  orders: z.array(order),
  paymentUrl: z.string().optional().describe("The provider's page, while there is one to open"),
});
export type PlacedOrders = z.infer<typeof placedOrders>;

const move = { ...moveRoute, response: order };

export const orderRoutes = defineRoutes({
  listPaymentMethods: {
    method: 'GET',
    path: '/payment-methods',
    summary: 'The ways to pay that this server is set up for',
    access: 'user',
    response: z.object({ methods: z.array(z.enum(paymentMethods)) }),
  },
  checkOut: {
    method: 'POST',
    path: '/checkout',
    summary: 'Turn the cart into one order per store, with one payment for all',
    access: 'user',
    body: checkoutForm,
    response: placedOrders,
    creates: true,
    idempotent: true,
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'Orders placed or received, newest first',
    access: 'user',
    query: z.object({
      role: z.enum(orderParties).default('buyer'),
      status: z.enum(orderStatuses).optional(),
      cursor,
    }),
    response: page(orderSummary),
  },
  readOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: "An order, for its buyer and its store's owner",
    access: 'user',
    params: idParams,
    response: order,
  },
  readReceipt: {
    method: 'GET',
    path: '/orders/:id/receipt',
    summary: "The receipt of an order that was ever paid, in the buyer's language",
    access: 'user',
    params: idParams,
    download: 'application/pdf',
  },
  payOrder: {
    ...move,
    path: '/orders/:id/pay',
    summary: 'Pay again for this order and its unpaid siblings, by default in the same way',
    body: z.object({ paymentMethod: paymentMethod.optional(), returnTo }),
    response: placedOrders,
  },
  shipOrder: { ...move, path: '/orders/:id/ship', summary: 'Mark it shipped', body: shipmentForm },
  deliverOrder: { ...move, path: '/orders/:id/deliver', summary: 'Mark it delivered' },
  cancelOrder: {
    ...move,
    path: '/orders/:id/cancel',
    summary: 'Cancel before it is shipped, returning the stock and any money',
  },
  receivePaymentWebhook: {
    method: 'POST',
    path: '/payments/webhook',
    summary: "The payment provider's signed word that a payment or a refund has changed",
    access: 'anyone',
    maxUploadBytes: 256 * 1024,
    response: done,
  },
});
