import type { TokenStore } from '@/services/appServices';

const STORAGE_KEY = 'fieldhop.sessionToken';

export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(STORAGE_KEY),
};
