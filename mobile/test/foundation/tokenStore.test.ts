import { setItem } from 'expo-secure-store';
import { tokenStore } from '../../src/lib/tokenStore';

test('the token stays readable when iOS starts the app on a locked phone', () => {
  tokenStore.write('secret');
  expect(setItem).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
