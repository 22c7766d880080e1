import { createSlice } from '@reduxjs/toolkit';

/**
 * What the cache held at the start: the lists with these `keys` had loaded, and of those it kept
 * every ride with a pickup between `from` and `until`, in milliseconds.
 */
export const savedListsSlice = createSlice({
  name: 'savedLists',
  initialState: { keys: [], from: 0, until: 0 },
  reducers: { savedListsRead: (saved, { payload }) => ({ ...saved, ...payload }) },
  selectors: { selectSavedLists: (saved) => saved },
});

export const { savedListsRead } = savedListsSlice.actions;
export const { selectSavedLists } = savedListsSlice.selectors;
