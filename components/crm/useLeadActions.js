import { useNavigation } from '@react-navigation/native';
import { buildClientFields } from '../../domain/quotes/quoteDrafts.js';
import { generateId } from '../../domain/common/ids.js';
import { buildTask } from '../../domain/crm/tasks.js';
import { usePickAttachments } from '../attachments/usePickAttachments.js';
import { TaskSheet } from '../tasks/TaskSheet.js';
import { useOpenSheet, useShowToast } from '../ui/index.js';
import { ActivitySheet } from './ActivitySheet.js';

/** Returns the actions that add records to lead. addUploads comes from useUploadQueue. */
export function useLeadActions(lead, addUploads) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const pickAttachments = usePickAttachments();

  async function editActivity(activity, isNew = false) {
    if (await openSheet(ActivitySheet, { lead, activity, isNew })) showToast({ message: 'Activity saved' });
  }

  function logActivity() {
    const activity = {
      id: generateId(),
      leadId: lead.id,
      type: 'call',
      at: Date.now(),
      notes: '',
      outcome: null,
    };
    return editActivity(activity, true);
  }

  async function attachFiles() {
    addUploads(await pickAttachments(), { leadId: lead.id, parentType: 'lead', parentId: lead.id });
  }

  return {
    logActivity,
    editActivity,
    attachFiles,
    addTask: () => openSheet(TaskSheet, { task: buildTask(lead), newTaskHeading: 'New task' }),
    createQuote: () => navigation.navigate('NewQuote', { initialFields: buildClientFields(lead) }),
  };
}
