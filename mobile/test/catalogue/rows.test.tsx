import { priceCart, type CartLine } from '@marketplace/contract/cart';
import type { SellingStore } from '@marketplace/contract/products';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { queryClient } from '../../src/api/cache';
import { call } from '../../src/api/client';
import { Thumbnail } from '../../src/components/ui/RemotePhoto';
import { ApiError } from '../../src/lib/apiError';
import CartScreen from '../../src/screens/cart/CartScreen';
import WishlistScreen from '../../src/screens/catalogue/WishlistScreen';

jest.mock('../../src/api/client');
jest.mock('../../src/lib/toasts');
jest.mock('../../src/components/ui/RemotePhoto', () => ({ Thumbnail: jest.fn(() => null) }));
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}), useFocusEffect() {} }));
// Metro takes the source, whose callbacks Babel turns into worklets. Jest would take the build.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const forever = { gcTime: Infinity };
queryClient.setDefaultOptions({ queries: forever, mutations: { ...forever, retry: false } });

const patiently = { timeout: 20_000 };
const names = ['one', 'two', 'three'];
const cover = (key: string) => ({ key, width: 1, height: 1, blurhash: '' });

/** Answers the first read. Every later call waits until the test settles it. */
async function show(element: ReactElement, firstAnswer: object) {
  const calls: { input: object; resolve: (answer: object) => void; reject: () => void }[] = [];
  jest
    .mocked(call)
    .mockResolvedValueOnce(firstAnswer as never)
    .mockImplementation(
      (_, input) =>
        new Promise((resolve, reject) =>
          calls.push({
            input,
            resolve: resolve as (answer: object) => void,
            reject: () => reject(ApiError.of('app.noAnswer')),
          }),
        ),
    );
  render(<QueryClientProvider client={queryClient}>{element}</QueryClientProvider>);
  await screen.findByText('three', {}, patiently);
  jest.mocked(Thumbnail).mockClear();
  return calls;
}

const rowsDrawn = () => [
  ...new Set(jest.mocked(Thumbnail).mock.calls.map(([{ photo }]) => photo?.key)),
];

afterEach(() => queryClient.clear());

function cartWith(secondQuantity: number) {
  const lines = names.map((name): CartLine => ({
    productId: name,
    title: name,
    cover: cover(name),
    userId: 'shopper',
    unitPriceCents: 1000,
    quantity: name === 'two' ? secondQuantity : 1,
    stock: 9,
    unavailable: false,
  }));
  return priceCart([{ store: { id: 'store', shippingCents: 1 } as SellingStore, lines }]);
}

test('cart taps draw only their row, go out in order, and end on the last good answer', async () => {
  const calls = await show(<CartScreen />, cartWith(1));
  for (let taps = 0; taps < 2; taps++) {
    await act(async () => fireEvent.press(screen.getAllByLabelText('One more')[1]!));
  }
  await screen.findByText('€50.01', {}, patiently);
  expect(calls).toMatchObject([{ input: { body: { quantity: 2 } } }]);

  calls[0]!.resolve({ ...cartWith(2), cappedAt: null });
  await waitFor(() => expect(calls[1]?.input).toMatchObject({ body: { quantity: 3 } }), patiently);
  expect(screen.queryByText('€40.01')).toBeNull();
  calls[1]!.reject();
  await screen.findByText('€40.01', {}, patiently);
  expect(rowsDrawn()).toEqual(['two']);
});

test('a swipe removes a wishlist row at once, and a failure brings it back', async () => {
  const items = names.map((id) => ({
    product: { id, title: id, cover: cover(id), priceCents: 1000, stock: 1, active: true },
  }));
  const calls = await show(<WishlistScreen />, { items, nextCursor: null });

  const [{ props: drag }] = screen.UNSAFE_getAllByProps({ touchAction: 'pan-y' });
  expect(drag.gesture.config.activeOffsetXEnd).toBeGreaterThan(Dimensions.get('window').width);

  fireEvent(screen.getByText('three'), 'swipeableOpen');
  await waitFor(() => expect(screen.queryByText('three')).toBeNull(), patiently);
  expect(calls).toMatchObject([{ input: { params: { productId: 'three' } } }]);
  calls[0]!.reject();
  await screen.findByText('three', {}, patiently);
  expect(rowsDrawn()).toEqual(['three']);
});
