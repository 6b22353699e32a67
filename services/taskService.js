import { limit, orderBy, serverTimestamp, where } from 'firebase/firestore/lite';
import { getReminderStartTime } from '../domain/crm/tasks.js';
import { getNextSteps } from './nextSteps.js';
import { listPage } from './paging.js';
import { countRecords, filterByOwner, listRecords } from './records.js';

// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

function buildTaskData(changes, baseTask) {
  return {
    ...(!baseTask && { quoteId: null, done: false, doneAt: null }),
    ...changes,
    ...('dueAt' in changes && { dueAt: new Date(changes.dueAt) }),
    ...('done' in changes && { doneAt: changes.done ? serverTimestamp() : null }),
  };
}

export function createTaskService({
  auth,
  firestore,
  callBackend,
  callFunction,
  saveDocument,
  deleteDocument,
}) {
  const filterOwnOpenTasks = () => [...filterByOwner(auth.currentUser.uid), where('done', '==', false)];

  function listOpenTasks(cursor) {
    return listPage(firestore, {
      collectionName: 'Task',
      filters: filterOwnOpenTasks(),
      orderField: 'dueAt',
      direction: 'asc',
      cursor,
    });
  }

  function countDueTasks(endTime) {
    return countRecords(firestore, 'Task', ...filterOwnOpenTasks(), where('dueAt', '<=', new Date(endTime)));
  }

  function listFutureTasks() {
    const constraints = [
      where('dueAt', '>', new Date(getReminderStartTime())),
      orderBy('dueAt'),
      limit(MAX_REMINDER_COUNT),
    ];
    return listRecords(firestore, 'Task', ...filterOwnOpenTasks(), ...constraints);
  }

  function listQuoteTasks(quoteId) {
    return listRecords(firestore, 'Task', ...filterOwnOpenTasks(), where('quoteId', '==', quoteId));
  }

  return {
    getNextSteps: (currentDate) =>
      callBackend(() => getNextSteps(firestore, { ownerId: auth.currentUser.uid, currentDate })),
    getOwnSalesFigures: () => callFunction('ownSalesFigures', {}),
    listQuoteTasks: (quoteId) => callBackend(() => listQuoteTasks(quoteId)),
    listOpenTasks: (cursor) => callBackend(() => listOpenTasks(cursor)),
    listFutureTasks: () => callBackend(listFutureTasks),
    countDueTasks: (endTime) => callBackend(() => countDueTasks(endTime)),
    saveTask: ({ id, record, values }) =>
      saveDocument({ collectionName: 'Task', id, record, values, buildData: buildTaskData }),
    deleteTask: (record) => deleteDocument({ collectionName: 'Task', record }),
  };
}
