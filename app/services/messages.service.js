import { api } from '../store/api';

const url = '/message-settings';

export const { useMessageSettingsQuery, useSaveMessageSettingsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    // Not kept, so that the form never starts from an old copy.
    messageSettings: build.query({ query: () => ({ url }), keepUnusedDataFor: 0 }),
    saveMessageSettings: build.mutation({
      query: (data) => ({ method: 'PATCH', url, data }),
      invalidatesTags: ['team'],
    }),
  }),
});
