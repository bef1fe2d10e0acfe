import { expect, test } from 'vitest';
import { readSettings } from '../../src/cli/settings';

test('by default it listens on loopback, limits rates, and trusts no proxy or other site', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    RATE_LIMITS: 'on',
    TRUST_PROXY: [],
    CORS_ORIGINS: [],
  });
});

test('addresses are read as people write them', () => {
  const written = { PUBLIC_URL: 'https://Shop.Example/', TRUST_PROXY: 'loopback, 10.0.0.0/8' };
  expect(readSettings(written)).toMatchObject({
    PUBLIC_URL: 'https://shop.example',
    TRUST_PROXY: ['loopback', '10.0.0.0/8'],
  });
});

test.each([
  [{ PORT: 'http' }, 'PORT: must be a whole number from 0 to 65535'],
  [{ PORT: '70000' }, 'PORT: must be a whole number from 0 to 65535'],
  [{ PUBLIC_URL: 'shop.example' }, 'PUBLIC_URL: must begin with https:// or http://'],
  [{ PUBLIC_URL: 'https://example.com/shop' }, 'PUBLIC_URL: must have no path'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: must list your proxies'],
  [{ CORS_ORIGINS: '*' }, 'CORS_ORIGINS: must begin with'],
  [{ RATE_LIMITS: 'false' }, 'RATE_LIMITS: must be on or off'],
  [{ DATABASE_URL: 'mysql://localhost/shop' }, 'DATABASE_URL: must look like postgres://'],
  [{ S3_ACCESS_KEY_ID: 'key' }, 'S3_BUCKET_URL: must be set, because S3_ACCESS_KEY_ID is'],
])('%o is refused', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
