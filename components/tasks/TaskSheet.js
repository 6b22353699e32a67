import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { taskSchema } from '../../domain/crm/leadSchemas.js';
import { useDeleteTaskMutation } from '../../store/taskApi.js';
import { useDeletionConflict } from '../forms/useDeletionConflict.js';
import { DeleteButton, FormSheet, useShowToast } from '../ui/index.js';
import { TaskFields } from './TaskFields.js';
import { useSaveTask } from './useSaveTask.js';

/** Edits a stored task or, with newTaskHeading, saves one made by buildTask. */
export function TaskSheet({ task, newTaskHeading, children, onClose }) {
  const showToast = useShowToast();
  const saveTask = useSaveTask();
  const [requestDeletion] = useDeleteTaskMutation();
  const deleteTask = useDeletionConflict(requestDeletion, 'task');
  const form = useForm({
    defaultValues: { title: task.title, dueAt: task.dueAt },
    resolver: yupResolver(taskSchema),
  });

  async function submitTask(values) {
    await saveTask(task, values);
    showToast({ message: 'Task saved' });
    onClose();
  }

  return (
    <FormSheet
      title={newTaskHeading ?? 'Edit task'}
      subtitle={task.leadName}
      headerAction={
        !newTaskHeading && (
          <DeleteButton noun="task" onDelete={() => deleteTask(task).then(() => onClose())} />
        )
      }
      form={form}
      submitLabel="Save task"
      onSubmit={submitTask}
    >
      {children}
      <TaskFields form={form} />
    </FormSheet>
  );
}
