import { accountRoutes } from '@marketplace/contract/accounts';
import { offerRoutes } from '@marketplace/contract/offers';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { call } from '../../src/api/client';
import { useWrite } from '../../src/api/hooks';
import { online } from '../../src/lib/online';
import { session, startSession } from '../../src/lib/session';
import { answer, sessionOf, stubFetch } from './server';

let fetch: jest.Mock;
const signedOut = answer(401, { code: 'errors.signedOut', message: 'Sign in to continue.' });
const counter = (priceCents: number) => ({ params: { id: '1' }, body: { priceCents } });

beforeEach(() => {
  fetch = stubFetch();
  online.set(true);
  startSession(sessionOf('mila'));
});

test('a refusal keeps its code and its fields', async () => {
  const refusal = { code: 'errors.invalid', message: 'Check.', fields: { priceCents: 'Too low.' } };
  fetch.mockResolvedValue(answer(422, refusal));
  await expect(call(offerRoutes.counterOffer, counter(1))).rejects.toMatchObject({
    status: 422,
    ...refusal,
  });
  expect(fetch.mock.calls[0]).toMatchObject([
    'http://127.0.0.1:4000/api/offers/1/counter',
    { headers: { authorization: 'Bearer mila-token', 'accept-language': 'en' } },
  ]);
});

test('a 401 ends the session', async () => {
  fetch.mockResolvedValue(signedOut);
  await expect(call(accountRoutes.readAccount, {})).rejects.toMatchObject({ status: 401 });
  expect(session.get()).toBeNull();
});

test.each([answer(200, { id: 'mila' }), signedOut])(
  'a late $status does not touch the next person',
  async (late) => {
    fetch.mockResolvedValue(late);
    const reading = call(accountRoutes.readAccount, {});
    startSession(sessionOf('jonas'));
    await expect(reading).rejects.toMatchObject({ code: 'errors.signedOut' });
    expect(session.get().user.id).toBe('jonas');
  },
);

test('offline, a write fails without being sent', async () => {
  online.set(false);
  await expect(call(offerRoutes.counterOffer, counter(4000))).rejects.toMatchObject({
    code: 'app.needsConnection',
  });
  expect(fetch).not.toHaveBeenCalled();
});

test('a Wi-Fi sign-in page is no answer', async () => {
  fetch.mockResolvedValue({ status: 200, text: async () => '<html>' });
  await expect(call(accountRoutes.readAccount, {})).rejects.toMatchObject({ code: 'app.noAnswer' });
});

test('a write keeps its Idempotency-Key until it or a later one has succeeded', async () => {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const { result } = renderHook(() => useWrite(offerRoutes.counterOffer), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  fetch
    .mockRejectedValueOnce(new Error())
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue(answer(200, {}));
  for (const price of [4000, 4500, 4000, 4000, 4500]) {
    await act(async () => {
      await result.current.mutateAsync(counter(price)).catch(() => undefined);
      // TanStack Query tells React on the next tick.
      await new Promise((resolve) => setTimeout(resolve));
    });
  }
  const [lost, other, retried, later, otherAgain] = fetch.mock.calls.map(
    ([, { headers }]) => headers['idempotency-key'],
  );
  expect(retried).toBe(lost);
  expect(new Set([lost, other, later, otherAgain]).size).toBe(4);
});
