import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ACTIVITY_TYPE_LABELS } from '../../domain/crm/leads.js';
import { activitySchema } from '../../domain/crm/leadSchemas.js';
import { buildTask, formatDateTime } from '../../domain/crm/tasks.js';
import { useDeleteActivityMutation, useSaveActivityMutation } from '../../store/activityApi.js';
import { PickedFileList } from '../attachments/PickedFileList.js';
import { DateTimeFields } from '../forms/DateTimeFields.js';
import { useDeletionConflict } from '../forms/useDeletionConflict.js';
import { TaskFields } from '../tasks/TaskFields.js';
import { useSaveTask } from '../tasks/useSaveTask.js';
import {
  CheckboxRow,
  DeleteButton,
  FormSheet,
  SegmentedControl,
  TextField,
  useConflictResolution,
} from '../ui/index.js';

const CONFLICT_FIELDS = {
  type: { label: 'Type', formatValue: (type) => ACTIVITY_TYPE_LABELS[type] },
  at: { label: 'Date and time', formatValue: formatDateTime },
  notes: { label: 'Notes' },
  outcome: { label: 'Outcome' },
};

function buildInput({ type, at, notes, outcome }, { title, dueAt }) {
  return { type, at, notes, outcome: outcome ?? '', hasFollowUp: false, title, dueAt };
}

/** Saves activity and an optional follow-up. Closes with { pickedFiles }, which the caller uploads. */
export function ActivitySheet({ lead, activity, isNew, onClose }) {
  const [writeActivity] = useSaveActivityMutation();
  const [requestDeletion] = useDeleteActivityMutation();
  const saveActivity = useConflictResolution((change) => writeActivity(change).unwrap(), CONFLICT_FIELDS);
  const deleteActivity = useDeletionConflict(requestDeletion, 'activity');
  const [record, setRecord] = useState(isNew ? null : activity);
  const saveTask = useSaveTask();
  const [followUp] = useState(() => buildTask(lead, { title: 'Follow up' }));
  const [pickedFiles, setPickedFiles] = useState([]);
  const form = useForm({
    defaultValues: buildInput(activity, followUp),
    resolver: yupResolver(activitySchema),
  });
  const [type, hasFollowUp] = useWatch({ control: form.control, name: ['type', 'hasFollowUp'] });
  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true });

  async function submitActivity({ hasFollowUp: savesFollowUp, title, dueAt, ...fields }) {
    const values = { ...fields, leadId: lead.id };
    const savedActivity = await saveActivity({ id: activity.id, record, values });
    // If the follow-up fails, the next submission sends only what has been edited since.
    setRecord({ ...(record ?? savedActivity), ...values });
    if (savesFollowUp) await saveTask(followUp, { title, dueAt });
    onClose({ pickedFiles });
  }

  async function removeActivity() {
    await deleteActivity(activity);
    onClose();
  }

  return (
    <FormSheet
      title={isNew ? 'Log activity' : 'Edit activity'}
      headerAction={
        !isNew && (
          <DeleteButton
            noun="activity"
            message="Its photos and files are deleted with it."
            onDelete={removeActivity}
          />
        )
      }
      form={form}
      hasUnsavedInput={pickedFiles.length > 0}
      submitLabel="Save activity"
      onSubmit={submitActivity}
    >
      <SegmentedControl
        label="Type"
        labelsByValue={ACTIVITY_TYPE_LABELS}
        value={type}
        onChange={(value) => setField('type', value)}
      />
      <DateTimeFields form={form} name="at" dateLabel="Date" timeLabel="Time" />
      <TextField form={form} name="notes" label="Notes" type="multiline" placeholder="What was discussed?" />
      <TextField form={form} name="outcome" label="Outcome" placeholder="Optional" />
      <PickedFileList pickedFiles={pickedFiles} onChange={setPickedFiles} />
      <CheckboxRow
        title="Schedule a follow-up"
        isChecked={hasFollowUp}
        onChange={(value) => setField('hasFollowUp', value)}
      />
      {hasFollowUp && <TaskFields form={form} />}
    </FormSheet>
  );
}
