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

export function compareDueTimes(firstTask, secondTask) {
  return firstTask.dueAt - secondTask.dueAt;
}
