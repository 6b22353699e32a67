import { api, CURSOR_PAGING, provideTags } from './api.js';

export const {
  useListLeadsInfiniteQuery,
  useListLeadRecordsInfiniteQuery,
  useListLeadsWithPhoneQuery,
  useGetLeadQuery,
  useSaveLeadMutation,
  useChangeLeadStatusMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listLeads: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: (request) => (services) =>
        services.leads.listLeads({ ...request.queryArg, cursor: request.pageParam }),
      providesTags: provideTags('Lead', 'Task'),
    }),
    listLeadRecords: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: (request) => (services) =>
        services.leads.listLeadRecords({ ...request.queryArg, cursor: request.pageParam }),
      providesTags: (result, error, { collectionName }) => provideTags(collectionName)(result, error),
    }),
    listLeadsWithPhone: build.query({
      query: (phone) => (services) => services.leads.listLeadsWithPhone(phone),
      providesTags: provideTags('Lead'),
    }),
    getLead: build.query({
      query: (leadKey) => (services) => services.leads.getLead(leadKey),
      providesTags: provideTags('Lead', 'Task'),
    }),
    changeLeadStatus: build.mutation({
      query: (change) => (services) => services.leads.changeStatus(change),
      invalidatesTags: ['Lead'],
    }),
    saveLead: build.mutation({
      query: (lead) => (services) => services.leads.saveLead(lead),
      invalidatesTags: ['Lead', 'Task', 'Deck', 'Quote'],
    }),
  }),
});
