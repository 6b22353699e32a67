import { applyTaskChange, buildNextTaskFields } from '../../domain/crm/nextTasks.js';

const buildOpenTask = (id, dueAt) => ({ id, dueAt, done: false });
const LOADED_TASKS = [buildOpenTask('a', 10), buildOpenTask('b', 20)];

test.each([
  ['a completed task is removed', true, 'a', { id: 'a', dueAt: 10, done: true }, ['b']],
  ['a deleted task is removed', true, 'a', null, ['b']],
  ['an earlier task becomes the next', true, 'c', buildOpenTask('c', 5), ['c', 'a', 'b']],
  ['a postponed task moves to the end', false, 'a', buildOpenTask('a', 30), ['b', 'a']],
  ['a task postponed past the loaded ones is dropped', true, 'a', buildOpenTask('a', 30), ['b']],
])('%s (hasUnloadedTasks %s)', (description, hasUnloadedTasks, taskId, savedTask, expectedIds) => {
  const fields = buildNextTaskFields(LOADED_TASKS, hasUnloadedTasks);

  const { nextTask, laterTasks } = applyTaskChange(fields, taskId, savedTask);

  expect([nextTask, ...laterTasks].map(({ id }) => id)).toEqual(expectedIds);
});
