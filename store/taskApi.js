import { api, CURSOR_PAGING, provideTags } from './api.js';

export const {
  useListOpenTasksInfiniteQuery,
  useListFutureTasksQuery,
  useCountDueTasksQuery,
  useSaveTaskMutation,
  useSetTaskDoneMutation,
  useDeleteTaskMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listOpenTasks: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: (request) => (services) => services.tasks.listOpenTasks(request.pageParam),
      providesTags: provideTags('Task'),
    }),
    listFutureTasks: build.query({
      query: () => (services) => services.tasks.listFutureTasks(),
      providesTags: provideTags('Task'),
    }),
    countDueTasks: build.query({
      query: (endTime) => (services) => services.tasks.countDueTasks(endTime),
      providesTags: provideTags('Task'),
    }),
    saveTask: build.mutation({
      query: (task) => (services) => services.tasks.saveTask(task),
      invalidatesTags: ['Task'],
    }),
    setTaskDone: build.mutation({
      query: (change) => (services) => services.tasks.setTaskDone(change),
      invalidatesTags: ['Task'],
    }),
    deleteTask: build.mutation({
      query: (taskId) => (services) => services.tasks.deleteTask(taskId),
      invalidatesTags: ['Task'],
    }),
  }),
});
