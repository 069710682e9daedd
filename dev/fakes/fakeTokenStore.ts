import type { TokenStore } from '@/services/appServices';

export interface FakeTokenStore extends TokenStore {
  /** While `isLocked` is true every call rejects, as a locked keychain does. */
  setLocked(isLocked: boolean): void;
}

export function createFakeTokenStore(): FakeTokenStore {
  let storedToken: string | null = null;
  let isKeychainLocked = false;

  function assertUnlocked(): void {
    if (isKeychainLocked) throw new Error('The keychain is locked');
  }

  return {
    setLocked(isLocked) {
      isKeychainLocked = isLocked;
    },
    async getToken() {
      assertUnlocked();
      return storedToken;
    },
    async setToken(token) {
      assertUnlocked();
      storedToken = token;
    },
    async deleteToken() {
      assertUnlocked();
      storedToken = null;
    },
  };
}
