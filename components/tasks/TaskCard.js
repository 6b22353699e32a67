import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { useSaveTaskMutation } from '../../store/taskApi.js';
import { spacing } from '../../theme/index.js';
import { Badge, CheckMark, Touchable, useOpenSheet, useShowToast, useToastAction } from '../ui/index.js';
import { AgendaCard } from './AgendaCard.js';
import { DueBadge } from './DueBadge.js';
import { ReadOnlyTaskSheet, TaskSheet } from './TaskSheet.js';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** isChecked is optimistic while the write is pending. */
function useTaskCheckbox(task) {
  const showToast = useShowToast();
  const { haptics } = useServices().device;
  const [saveTask, { data: savedTask, originalArgs: lastChange, isLoading, startedTimeStamp }] =
    useSaveTaskMutation();
  // The list recycles rows, so the last write may belong to another task.
  const isSameTask = lastChange?.id === task.id;
  const latestTask = isSameTask && savedTask?.version > task.version ? savedTask : task;

  const invertDone = (record) => saveTask({ id: record.id, record, values: { done: !record.done } }).unwrap();
  const undoAction = useToastAction(invertDone);
  const toggleAction = useToastAction(async () => {
    // A lead's next follow-up replaces the completed one, which can happen between the taps of a double tap.
    if (!isSameTask && Date.now() - startedTimeStamp < DOUBLE_TAP_INTERVAL_MS) return;
    const updatedTask = await invertDone(latestTask);
    if (!updatedTask.done) return;
    haptics.playSuccess();
    showToast({
      message: 'Task completed',
      action: { label: 'Undo', onPress: () => undoAction.run(updatedTask) },
    });
  });

  const isChecked = isSameTask && isLoading ? lastChange.values.done : latestTask.done;
  return { latestTask, isChecked, toggleDone: toggleAction.run };
}

/** With onOpenLead, the card names the client and can call them, and the task's sheet links to the lead. */
export function TaskCard({ task, subtitle, onOpenLead }) {
  const openSheet = useOpenSheet();
  const isOwner = task.ownerId === useSession().user.id;
  const { latestTask, isChecked, toggleDone } = useTaskCheckbox(task);
  const client = onOpenLead && { id: task.leadId, name: task.leadName };

  async function openTask() {
    const action = await openSheet(isOwner ? TaskSheet : ReadOnlyTaskSheet, {
      task: latestTask,
      hasLeadLink: Boolean(onOpenLead),
    });
    if (action === 'openLead') onOpenLead();
  }

  const checkbox = (
    <Touchable
      role="checkbox"
      aria-label={task.title}
      aria-checked={isChecked}
      disabled={!isOwner}
      onPress={toggleDone}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );

  return (
    <AgendaCard
      checkbox={checkbox}
      title={task.title}
      titleColor={isChecked ? 'secondaryText' : 'text'}
      subtitle={client?.name ?? subtitle}
      badge={isChecked ? <Badge tone="success" label="Done" /> : <DueBadge dueAt={task.dueAt} />}
      client={client}
      onPress={openTask}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: { paddingLeft: spacing.lg, paddingRight: spacing.md, justifyContent: 'center' },
});
