// A lead is read with its earliest open tasks, so that completing one shows the next without a request.

/** openTasks are in due order. hasUnloadedTasks is true when the lead may have later ones. */
export function buildNextTaskFields(openTasks, hasUnloadedTasks) {
  return { nextTask: openTasks[0] ?? null, laterTasks: openTasks.slice(1), hasUnloadedTasks };
}

/** Returns the fields of buildNextTaskFields after task taskId became savedTask, which is null if deleted. */
export function applyTaskChange({ nextTask, laterTasks, hasUnloadedTasks }, taskId, savedTask) {
  const loadedTasks = nextTask ? [nextTask, ...laterTasks] : [];
  const openTasks = loadedTasks.filter(({ id }) => id !== taskId);
  const precedesUnloadedTasks = !hasUnloadedTasks || savedTask?.dueAt <= loadedTasks.at(-1)?.dueAt;
  if (savedTask?.done === false && precedesUnloadedTasks) openTasks.push(savedTask);
  return buildNextTaskFields(openTasks.sort(compareDueTimes), hasUnloadedTasks);
}

/** Orders a lead's tasks: the open ones by due time, then the completed ones in reverse. */
export function compareLeadTasks(firstTask, secondTask) {
  if (firstTask.done !== secondTask.done) return firstTask.done ? 1 : -1;
  return firstTask.done ? compareDueTimes(secondTask, firstTask) : compareDueTimes(firstTask, secondTask);
}

export function compareDueTimes(firstTask, secondTask) {
  return firstTask.dueAt - secondTask.dueAt;
}
