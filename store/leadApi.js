import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';
import { handleSuccess } from './cacheUpdates.js';
import { cacheCreatedLead, cacheSavedLead, LEAD_LIST_TAG } from './leadCache.js';

/** A save can move a lead between filtered lists. Tasks, decks and drafts hold a copy of its name. */
function listTagsAfterSave(lead, error, { record, values }) {
  const isRenamed =
    record !== null && ['name', 'company'].some((key) => key in values && values[key] !== record[key]);
  return [error ? 'Lead' : LEAD_LIST_TAG, ...(isRenamed ? ['Task', 'Deck', 'Quote'] : [])];
}

export const {
  useListLeadsInfiniteQuery,
  useListLeadRecordsInfiniteQuery,
  useListActivityAttachmentsInfiniteQuery,
  useListLeadsWithPhoneQuery,
  useGetLeadQuery,
  useLazyGetLeadQuery,
  useSaveLeadMutation,
  useLazyGetOpenRecordsQuery,
  useCompleteLeadTasksMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listLeads: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageQueryFn((services, options) => services.leads.listLeads(options)),
      providesTags: provideTags('Lead', LEAD_LIST_TAG, 'Task'),
    }),
    listLeadRecords: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageQueryFn((services, options) => services.leads.listLeadRecords(options)),
      providesTags: (result, error, { collectionName }) => provideTags(collectionName)(result, error),
    }),
    listActivityAttachments: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageQueryFn((services, options) => services.leads.listActivityAttachments(options)),
      providesTags: provideTags('Attachment'),
    }),
    listLeadsWithPhone: build.query({
      queryFn: createQueryFn((services, phone) => services.leads.listLeadsWithPhone(phone)),
      providesTags: provideTags('Lead', LEAD_LIST_TAG),
    }),
    getLead: build.query({
      queryFn: createQueryFn((services, leadKey) => services.leads.getLead(leadKey)),
      providesTags: provideTags('Lead', 'Task'),
    }),
    getOpenRecords: build.query({
      queryFn: createQueryFn((services, options) => services.leads.getOpenRecords(options)),
      keepUnusedDataFor: 0,
    }),
    completeLeadTasks: build.mutation({
      queryFn: createQueryFn((services, tasks) => services.leads.completeTasks(tasks)),
      invalidatesTags: ['Task'],
    }),
    saveLead: build.mutation({
      queryFn: createQueryFn((services, change) => services.leads.saveLead(change)),
      onQueryStarted: handleSuccess((lead, { record }, dispatch) =>
        dispatch(record ? cacheSavedLead(lead) : cacheCreatedLead(lead)),
      ),
      invalidatesTags: listTagsAfterSave,
    }),
  }),
});
