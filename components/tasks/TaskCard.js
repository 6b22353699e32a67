import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { useSetTaskDoneMutation } from '../../store/taskApi.js';
import { spacing } from '../../theme/index.js';
import { Badge, Card, CheckMark, ListRow, Touchable, useOpenSheet, useShowToast } from '../ui/index.js';
import { DueBadge } from './DueBadge.js';
import { TaskSheet } from './TaskSheet.js';

/** isChecked is optimistic until the refetched task replaces the one that was toggled. */
function useTaskCheckbox(task) {
  const showToast = useShowToast();
  const { haptics } = useServices().device;
  const [writeDone] = useSetTaskDoneMutation();
  const [optimisticUpdate, setOptimisticUpdate] = useState(null);

  async function setDone(done) {
    setOptimisticUpdate({ task, done });
    const { error } = await writeDone({ taskId: task.id, done });
    if (error) {
      setOptimisticUpdate(null);
      showToast({ message: error.userMessage, isError: true });
    } else if (done) {
      haptics.playSuccess();
      showToast({ message: 'Task completed', action: { label: 'Undo', onPress: () => setDone(false) } });
    }
  }

  const isChecked = optimisticUpdate?.task === task ? optimisticUpdate.done : task.done;
  return { isChecked, toggleDone: () => setDone(!isChecked) };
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
