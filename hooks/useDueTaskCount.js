import { endOfDay } from 'date-fns/endOfDay';
import { useCountDueTasksQuery } from '../store/taskApi.js';
import { useCurrentTime } from './useCurrentTime.js';

/** Returns how many of the user's open tasks are overdue or due today. */
export function useDueTaskCount() {
  return useCountDueTasksQuery(endOfDay(useCurrentTime()).getTime()).data ?? 0;
}
