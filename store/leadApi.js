import { api, CURSOR_PAGING, provideTags } from './api.js';

export const { useListLeadsInfiniteQuery, useSaveLeadMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    listLeads: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: (request) => (services) =>
        services.leads.listLeads({ ...request.queryArg, cursor: request.pageParam }),
      providesTags: provideTags('Lead'),
    }),
    saveLead: build.mutation({
      query: (lead) => (services) => services.leads.saveLead(lead),
      invalidatesTags: ['Lead'],
    }),
  }),
});
