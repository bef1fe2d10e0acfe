import { expect, test } from 'vitest';
import { routeRequest } from '../src/route';
import { routes } from '../src/routes';

test('a write declares JSON even without a body, and a read declares nothing', () => {
  expect(routeRequest(routes.signOut, {}, {})).toMatchObject({
    headers: { 'content-type': 'application/json' },
    body: undefined,
  });
  expect(routeRequest(routes.readAccount, {}, {}).headers).toEqual({});
});
