import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';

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
      queryFn: createPageQueryFn((services, options) => services.leads.listLeads(options)),
      providesTags: provideTags('Lead', 'Task'),
    }),
    listLeadRecords: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageQueryFn((services, options) => services.leads.listLeadRecords(options)),
      providesTags: (result, error, { collectionName }) => provideTags(collectionName)(result, error),
    }),
    listLeadsWithPhone: build.query({
      queryFn: createQueryFn((services, phone) => services.leads.listLeadsWithPhone(phone)),
      providesTags: provideTags('Lead'),
    }),
    getLead: build.query({
      queryFn: createQueryFn((services, leadKey) => services.leads.getLead(leadKey)),
      providesTags: provideTags('Lead', 'Task'),
    }),
    changeLeadStatus: build.mutation({
      queryFn: createQueryFn((services, change) => services.leads.changeStatus(change)),
      invalidatesTags: ['Lead'],
    }),
    saveLead: build.mutation({
      queryFn: createQueryFn((services, lead) => services.leads.saveLead(lead)),
      invalidatesTags: ['Lead', 'Task', 'Deck', 'Quote'],
    }),
  }),
});
