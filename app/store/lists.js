import { createSlice } from '@reduxjs/toolkit';

// `ids` and `hasMore` are kept only for a list that is loaded a page at a time.
const UNLOADED = { isLoaded: false, error: null, ids: [], hasMore: false };

export const listKeyOf = (query) => JSON.stringify(query, Object.keys(query).sort());

/** How far each ride query has loaded. The rides themselves are in their own slice. */
export const listsSlice = createSlice({
  name: 'lists',
  initialState: {},
  reducers: {
    listChanged(lists, { payload: { key, ...changes } }) {
      lists[key] = { ...UNLOADED, ...lists[key], ...changes };
    },
    listForgotten(lists, { payload: key }) {
      delete lists[key];
    },
  },
  selectors: {
    selectList: (lists, key) => lists[key] ?? UNLOADED,
    selectLoadedKeys: (lists) => Object.keys(lists).filter((key) => lists[key].isLoaded),
  },
});

export const { listChanged, listForgotten } = listsSlice.actions;
export const { selectList, selectLoadedKeys } = listsSlice.selectors;
