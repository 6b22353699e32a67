import { useForm } from 'react-hook-form';
import { taskSchema } from '../../domain/crm/leadSchemas.js';
import { formatDateTime } from '../../domain/crm/tasks.js';
import { useDeleteTaskMutation } from '../../store/taskApi.js';
import { useDeletionConflict } from '../forms/useDeletionConflict.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import {
  Button,
  DeleteButton,
  FormSheet,
  Notice,
  SecondaryText,
  Sheet,
  Text,
  useShowToast,
} from '../ui/index.js';
import { TaskDueFields, TaskTitleField } from './TaskFields.js';
import { useSaveTask } from './useSaveTask.js';

function CompletionNotice({ task }) {
  return <Notice tone="success" message={task.done && `Completed ${formatDateTime(task.doneAt)}`} />;
}

export function ReadOnlyTaskSheet({ task }) {
  return (
    <Sheet title="Task" subtitle={task.leadName}>
      <Text variant="bodyStrong" selectable>
        {task.title}
      </Text>
      <SecondaryText>Due {formatDateTime(task.dueAt)}</SecondaryText>
      <CompletionNotice task={task} />
    </Sheet>
  );
}

/** Edits a stored task or, with newTaskHeading, saves one made by buildTask. With hasLeadLink it can close with 'openLead'. */
export function TaskSheet({ task, newTaskHeading, hasLeadLink, children, onClose }) {
  const showToast = useShowToast();
  const saveTask = useSaveTask();
  const [requestDeletion] = useDeleteTaskMutation();
  const deleteTask = useDeletionConflict(requestDeletion, 'task');
  const form = useForm({
    defaultValues: { title: task.title, dueAt: task.dueAt },
    resolver: createFormResolver(taskSchema),
  });

  async function submitTask(values) {
    await saveTask(task, values);
    showToast({ message: 'Task saved' });
    onClose();
  }

  async function removeTask() {
    if (await deleteTask(task)) onClose();
  }

  return (
    <FormSheet
      title={newTaskHeading ?? 'Edit task'}
      subtitle={task.leadName}
      headerAction={!newTaskHeading && <DeleteButton noun="task" onDelete={removeTask} />}
      form={form}
      submitLabel="Save task"
      onSubmit={submitTask}
    >
      {children}
      <CompletionNotice task={task} />
      <TaskTitleField form={form} />
      <TaskDueFields form={form} />
      {hasLeadLink && (
        <Button
          label="Open lead"
          icon="user"
          variant="outline"
          isDisabled={form.formState.isDirty}
          onPress={() => onClose('openLead')}
        />
      )}
    </FormSheet>
  );
}
