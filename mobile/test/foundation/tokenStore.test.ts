import { getItem, setItem } from 'expo-secure-store';
import { tokenStore } from '../../src/lib/tokenStore';

test('the token stays readable when iOS starts the app on a locked phone', () => {
  tokenStore.write('secret');
  expect(setItem).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('a key store that cannot be read counts as signed out', () => {
  tokenStore.write('secret');
  jest.mocked(getItem).mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });
  expect(tokenStore.read()).toBeUndefined();
});
