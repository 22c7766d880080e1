import { clear, createStore, get, set } from 'idb-keyval';

const store = createStore('large-cache', 'texts');

export const largeCache = {
  read: async (name) => get(name, store),
  write: async (name, text) => set(name, text, store),
  clear: async () => clear(store),
};
