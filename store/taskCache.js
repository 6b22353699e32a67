import { applyTaskChange, compareDueTimes, compareLeadTasks } from '../domain/crm/nextTasks.js';
import { getReminderStartTime } from '../domain/crm/tasks.js';
import { api } from './api.js';
import { insertPageItem, removePageItem, replacePageItem, updateCachedQueries } from './cacheUpdates.js';
import { updateCachedLead, updateCachedLeadRecords } from './leadCache.js';

const isOpen = (task) => task?.done === false;
const countIfDue = (task, endTime) => (isOpen(task) && task.dueAt <= endTime ? 1 : 0);

function updateOwnTaskQueries(dispatch, { id, previousTask, savedTask }) {
  // A completed task stays until the list is read again, so that no other row moves under a second tap.
  dispatch(
    updateCachedQueries('listOpenTasks', (data) => {
      const listedTask = data.pages.flatMap(({ items }) => items).find((task) => task.id === id);
      if (!savedTask) removePageItem(data, id);
      else if (savedTask.done || listedTask?.dueAt === savedTask.dueAt) replacePageItem(data, savedTask);
      else insertPageItem(data, savedTask, compareDueTimes);
    }),
  );

  function updateTaskList(tasks, isListed) {
    const otherTasks = tasks.filter((task) => task.id !== id);
    return isOpen(savedTask) && isListed(savedTask)
      ? [...otherTasks, savedTask].sort(compareDueTimes)
      : otherTasks;
  }

  dispatch(
    updateCachedQueries('listFutureTasks', (tasks) =>
      updateTaskList(tasks, ({ dueAt }) => dueAt > getReminderStartTime()),
    ),
  );
  dispatch(
    updateCachedQueries('listQuoteTasks', (tasks, quoteId) =>
      updateTaskList(tasks, (task) => task.quoteId === quoteId),
    ),
  );
  dispatch(
    updateCachedQueries('countDueTasks', (dueCount, endTime) =>
      Math.max(0, dueCount - countIfDue(previousTask, endTime) + countIfDue(savedTask, endTime)),
    ),
  );
}

function updateLeadQueries(dispatch, { id, leadId, previousTask, savedTask }) {
  dispatch(
    updateCachedLeadRecords({ leadId, collectionName: 'Task' }, (data) => {
      if (!savedTask) removePageItem(data, id);
      else if (savedTask.dueAt === previousTask?.dueAt) replacePageItem(data, savedTask);
      else insertPageItem(data, savedTask, compareLeadTasks);
    }),
  );

  let isNextTaskUnknown = false;
  dispatch(
    updateCachedLead(leadId, (lead) => {
      // The client picker lists leads without their tasks.
      if (!('nextTask' in lead)) return;
      Object.assign(lead, applyTaskChange(lead, id, savedTask));
      isNextTaskUnknown ||= lead.nextTask === null && lead.hasUnloadedTasks;
    }),
  );
  if (isNextTaskUnknown) dispatch(api.util.invalidateTags(['Lead']));
}

/** previousTask is null after a creation, and savedTask after a deletion. */
export function cacheTaskChange(previousTask, savedTask) {
  return (dispatch) => {
    const { id, leadId } = savedTask ?? previousTask;
    updateOwnTaskQueries(dispatch, { id, previousTask, savedTask });
    updateLeadQueries(dispatch, { id, leadId, previousTask, savedTask });
    // If another write came between the two, previousTask does not show what the due count included.
    const isConsecutive = !savedTask || savedTask.version <= (previousTask?.version ?? 0) + 1;
    if (!isConsecutive) dispatch(api.util.invalidateTags(['Task']));
  };
}
