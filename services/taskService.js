import { doc, limit, orderBy, serverTimestamp, setDoc, updateDoc, where } from 'firebase/firestore/lite';
import { listPage } from './paging.js';
import { countRecords, deleteRecord, filterByOwner, listRecords } from './records.js';

// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

export function createTaskService({ auth, firestore, callBackend }) {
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
    const constraints = [where('dueAt', '>', new Date()), orderBy('dueAt'), limit(MAX_REMINDER_COUNT)];
    return listRecords(firestore, 'Task', ...filterOwnOpenTasks(), ...constraints);
  }

  function writeOpenTask({ id, leadId, leadName, title, dueAt }) {
    const data = { ownerId: auth.currentUser.uid, leadId, leadName, title, dueAt: new Date(dueAt) };
    return setDoc(doc(firestore, 'Task', id), { ...data, done: false, doneAt: null });
  }

  function writeDone({ taskId, done }) {
    return updateDoc(doc(firestore, 'Task', taskId), { done, doneAt: done ? serverTimestamp() : null });
  }

  return {
    listOpenTasks: (cursor) => callBackend(() => listOpenTasks(cursor)),
    listFutureTasks: () => callBackend(listFutureTasks),
    countDueTasks: (endTime) => callBackend(() => countDueTasks(endTime)),
    saveTask: (task) => callBackend(() => writeOpenTask(task)),
    setTaskDone: (change) => callBackend(() => writeDone(change)),
    deleteTask: (taskId) => callBackend(() => deleteRecord(firestore, 'Task', taskId)),
  };
}
