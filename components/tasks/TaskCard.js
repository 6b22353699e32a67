import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { useSaveTaskMutation } from '../../store/taskApi.js';
import { spacing } from '../../theme/index.js';
import {
  Badge,
  Card,
  CheckMark,
  ListRow,
  Touchable,
  useOpenSheet,
  useShowToast,
  useToastAction,
} from '../ui/index.js';
import { DueBadge } from './DueBadge.js';
import { TaskSheet } from './TaskSheet.js';

/** isChecked is optimistic while the write is pending. */
function useTaskCheckbox(task) {
  const showToast = useShowToast();
  const { haptics } = useServices().device;
  const [saveTask, { data: savedTask, originalArgs: lastChange, isLoading }] = useSaveTaskMutation();
  // The list recycles rows, so the last write may belong to another task.
  const isSameTask = lastChange?.id === task.id;
  const latestTask = isSameTask && savedTask?.version > task.version ? savedTask : task;

  const invertDone = (record) => saveTask({ id: record.id, record, values: { done: !record.done } }).unwrap();
  const undoAction = useToastAction(invertDone);
  const toggleAction = useToastAction(async () => {
    const updatedTask = await invertDone(latestTask);
    if (!updatedTask.done) return;
    haptics.playSuccess();
    showToast({
      message: 'Task completed',
      action: { label: 'Undo', onPress: () => undoAction.run(updatedTask) },
    });
  });

  const isChecked = isSameTask && isLoading ? lastChange.values.done : latestTask.done;
  return { isChecked, toggleDone: toggleAction.run };
}

/** Pressing the due date edits the task. So does pressing the title, unless onOpenLead is given. */
export function TaskCard({ task, subtitle, onOpenLead }) {
  const openSheet = useOpenSheet();
  const isOwner = task.ownerId === useSession().user.id;
  const { isChecked, toggleDone } = useTaskCheckbox(task);
  const editTask = isOwner && !isChecked ? () => openSheet(TaskSheet, { task }) : undefined;

  return (
    <Card gap="none" style={styles.card}>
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
      <ListRow
        title={task.title}
        titleColor={isChecked ? 'secondaryText' : 'text'}
        subtitle={subtitle}
        onPress={onOpenLead ?? editTask}
        style={styles.row}
      />
      <Touchable
        accessibilityHint="Reschedules the task"
        disabled={!editTask}
        onPress={editTask}
        style={styles.dueButton}
      >
        {isChecked ? <Badge tone="success" label="Done" /> : <DueBadge dueAt={task.dueAt} />}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  dueButton: { maxWidth: '45%', paddingLeft: spacing.sm, paddingRight: spacing.lg, justifyContent: 'center' },
  checkbox: { paddingLeft: spacing.lg, paddingRight: spacing.md, justifyContent: 'center' },
  row: { flex: 1, minHeight: 60 },
});
