import { useSaveTaskMutation } from '../store/taskApi.js';
import { useServices } from './useServices.js';

/** Returns saveTask(task). The first task saved on this phone asks for permission to show reminders. */
export function useSaveTask() {
  const { device, preferences } = useServices();
  const [writeTask] = useSaveTaskMutation();

  return async function saveTask(task) {
    if (!(await preferences.hasAskedForReminders())) {
      await preferences.recordAskedForReminders();
      await device.reminders.requestPermission();
    }
    await writeTask(task).unwrap();
  };
}
