import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

it('reads the stored token', async () => {
  await tokenStore.setToken('token-1');

  expect(await tokenStore.getToken()).toBe('token-1');
});

it('reads null after the token is deleted', async () => {
  await tokenStore.setToken('token-1');

  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});

it('stores the token as readable after first unlock, on this device only', async () => {
  await tokenStore.setToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects instead of reading null while the keychain is locked', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain locked'));

  await expect(tokenStore.getToken()).rejects.toThrow('Keychain locked');
});
