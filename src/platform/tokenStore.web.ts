import type { TokenStore } from './types';

const TOKEN_KEY = 'pawtally.sessionToken';

export const tokenStore: TokenStore = {
  get: async () => localStorage.getItem(TOKEN_KEY),
  set: async (token) => localStorage.setItem(TOKEN_KEY, token),
  remove: async () => localStorage.removeItem(TOKEN_KEY),
};
