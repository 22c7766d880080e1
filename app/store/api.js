import { createApi } from '@reduxjs/toolkit/query/react';

/** An endpoint's `query` is an axios request config. Its error is `{code, message, fields}`. */
async function baseQuery(config, { extra }) {
  try {
    return { data: await extra.request(config) };
  } catch ({ code, message, fields }) {
    return { error: { code, message, fields } };
  }
}

/**
 * Everything from the server but rides. Each `services/<subject>.service.js` adds its endpoints.
 * The feed invalidates `team` when a member changes.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ['team', 'business'],
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
