import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';
import { handleSuccess } from './cacheUpdates.js';
import { cacheTaskChange } from './taskCache.js';

// A failed write may have committed, or may have met a newer version.
const invalidatesTags = (result, error) => (error ? ['Task'] : []);

export const {
  useGetNextStepsQuery,
  useGetOwnSalesFiguresQuery,
  useListOpenTasksInfiniteQuery,
  useListFutureTasksQuery,
  useListQuoteTasksQuery,
  useCountDueTasksQuery,
  useSaveTaskMutation,
  useDeleteTaskMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listOpenTasks: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageQueryFn((services, { cursor }) => services.tasks.listOpenTasks(cursor)),
      providesTags: provideTags('Task'),
    }),
    getNextSteps: build.query({
      queryFn: createQueryFn((services, currentDate) => services.tasks.getNextSteps(currentDate)),
      providesTags: provideTags('Task'),
    }),
    getOwnSalesFigures: build.query({
      queryFn: createQueryFn((services) => services.tasks.getOwnSalesFigures()),
      providesTags: provideTags('Order', 'SalesFigures'),
    }),
    listFutureTasks: build.query({
      queryFn: createQueryFn((services) => services.tasks.listFutureTasks()),
      providesTags: provideTags('Task'),
    }),
    listQuoteTasks: build.query({
      queryFn: createQueryFn((services, quoteId) => services.tasks.listQuoteTasks(quoteId)),
      providesTags: provideTags('Task'),
    }),
    countDueTasks: build.query({
      queryFn: createQueryFn((services, endTime) => services.tasks.countDueTasks(endTime)),
      providesTags: provideTags('Task'),
    }),
    saveTask: build.mutation({
      queryFn: createQueryFn((services, change) => services.tasks.saveTask(change)),
      onQueryStarted: handleSuccess((task, { record }, dispatch) => dispatch(cacheTaskChange(record, task))),
      invalidatesTags,
    }),
    deleteTask: build.mutation({
      queryFn: createQueryFn((services, task) => services.tasks.deleteTask(task)),
      onQueryStarted: handleSuccess((result, task, dispatch) => dispatch(cacheTaskChange(task, null))),
      invalidatesTags,
    }),
  }),
});
