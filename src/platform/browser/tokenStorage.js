const KEY = 'cidou.tokens';

export const tokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async text => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
};
