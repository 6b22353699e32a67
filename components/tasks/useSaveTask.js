import { formatDateTime } from '../../domain/crm/tasks.js';
import { useServices } from '../../hooks/useServices.js';
import { useSaveTaskMutation } from '../../store/taskApi.js';
import { useConflictResolution } from '../ui/index.js';

const CONFLICT_FIELDS = {
  title: { label: 'Task' },
  dueAt: { label: 'Due', formatValue: formatDateTime },
  leadName: { label: 'Client' },
};

/**
 * Returns saveTask(task, { title, dueAt }) for a stored task or a result of buildTask. It resolves with the saved task.
 * The first task saved on this phone asks for permission to show reminders. If that fails, it is still saved.
 */
export function useSaveTask() {
  const { device, preferences, reportError } = useServices();
  const [writeTask] = useSaveTaskMutation();
  const saveChange = useConflictResolution((change) => writeTask(change).unwrap(), CONFLICT_FIELDS);

  async function requestPermissionOnce() {
    if (await preferences.hasAskedForReminders()) return;
    await device.reminders.requestPermission();
    await preferences.recordAskedForReminders();
  }

  return async function saveTask(task, { title, dueAt }) {
    await requestPermissionOnce().catch(reportError);
    const { id, leadId, leadName, quoteId } = task;
    const isStored = 'version' in task;
    return saveChange({
      id,
      record: isStored ? task : null,
      values: { leadId, leadName, quoteId, title, dueAt },
    });
  };
}
