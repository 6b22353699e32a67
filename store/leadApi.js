import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';

export const {
  useListLeadsInfiniteQuery,
  useListLeadRecordsInfiniteQuery,
  useListLeadsWithPhoneQuery,
  useGetLeadQuery,
  useLazyGetLeadQuery,
  useSaveLeadMutation,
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
    saveLead: build.mutation({
      queryFn: createQueryFn((services, change) => services.leads.saveLead(change)),
      // Tasks, decks and drafts hold a copy of the name.
      invalidatesTags: (lead, error, { values }) =>
        'name' in values ? ['Lead', 'Task', 'Deck', 'Quote'] : ['Lead'],
    }),
  }),
});
