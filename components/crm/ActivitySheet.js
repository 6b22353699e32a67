import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { formatCount } from '../../domain/common/formatting.js';
import { UserError } from '../../domain/common/UserError.js';
import { ACTIVITY_TYPE_LABELS, COMMON_CALL_OUTCOMES } from '../../domain/crm/leads.js';
import { activitySchema } from '../../domain/crm/leadSchemas.js';
import { buildTask, formatDateTime, getTaskGroup } from '../../domain/crm/tasks.js';
import { useDeleteActivityMutation, useSaveActivityMutation } from '../../store/activityApi.js';
import { useSaveTaskMutation } from '../../store/taskApi.js';
import { EditableActivityAttachments } from '../attachments/ActivityAttachments.js';
import { UploadList, UploadRow } from '../attachments/UploadList.js';
import { usePickAttachments } from '../attachments/usePickAttachments.js';
import { useUploads } from '../attachments/useUploadQueue.js';
import { DateTimeFields } from '../forms/DateTimeFields.js';
import { useDeletionConflict } from '../forms/useDeletionConflict.js';
import { TaskDueFields, TaskTitleField } from '../tasks/TaskFields.js';
import { useSaveTask } from '../tasks/useSaveTask.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import {
  Button,
  CheckboxRow,
  Chip,
  ChipRow,
  ConfirmSheet,
  DeleteButton,
  FormSheet,
  SegmentedControl,
  TextField,
  useConflictResolution,
  useOpenSheet,
} from '../ui/index.js';

const CONFLICT_FIELDS = {
  type: { label: 'Type', formatValue: (type) => ACTIVITY_TYPE_LABELS[type] },
  at: { label: 'Date and time', formatValue: formatDateTime },
  notes: { label: 'Notes' },
  outcome: { label: 'Outcome' },
};

function buildInput({ type, at, notes, outcome }, { title, dueAt }) {
  return { type, at, notes, outcome: outcome ?? '', completesTask: false, hasFollowUp: false, title, dueAt };
}

const isAfterToday = (instant) => getTaskGroup(instant, Date.now()) === 'upcoming';

function buildFutureDatePrompt(at) {
  return {
    title: 'This date is in the future',
    message: `It is dated ${formatDateTime(at)}. To plan something, schedule a follow-up.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Change date',
  };
}

function buildUploadError(failureCount) {
  const advice = `Remove ${failureCount === 1 ? 'it' : 'them'}, or save again.`;
  return new UserError(
    `failureCount is ${failureCount}`,
    `The activity is saved without ${formatCount(failureCount, 'file')}. ${advice}`,
  );
}

/** Saves activity, its task changes and its new files. Closes with true once all are stored. */
export function ActivitySheet({ lead, activity, isNew, onClose }) {
  const [writeActivity] = useSaveActivityMutation();
  const [requestDeletion] = useDeleteActivityMutation();
  const saveActivity = useConflictResolution((change) => writeActivity(change).unwrap(), CONFLICT_FIELDS);
  const deleteActivity = useDeletionConflict(requestDeletion, 'activity');
  const [record, setRecord] = useState(isNew ? null : activity);
  const saveTask = useSaveTask();
  const [followUp, setFollowUp] = useState(() => buildTask(lead, { title: 'Follow up' }));
  const [writeTask] = useSaveTaskMutation();
  const openSheet = useOpenSheet();
  const pickAttachments = usePickAttachments();
  const { uploads, stageUploads, startUpload, cancelUpload } = useUploads();
  const form = useForm({
    defaultValues: buildInput(activity, followUp),
    resolver: createFormResolver(activitySchema),
  });
  const { type, outcome, completesTask, hasFollowUp } = useWatch({ control: form.control });
  // Completing it changes lead.nextTask, and a second submission must not complete that one.
  const [dueTask, setDueTask] = useState(() =>
    isNew && lead.nextTask && !isAfterToday(lead.nextTask.dueAt) ? lead.nextTask : null,
  );
  const { isSubmitting } = useFormState({ control: form.control });
  const isUploading = uploads.some(({ status }) => status === 'uploading');
  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true });

  async function addFiles() {
    stageUploads(await pickAttachments(), { leadId: lead.id, parentType: 'activity', parentId: activity.id });
  }

  /** Resolves with the saved task, or with null if another device has deleted it. */
  async function saveDueTask() {
    const { data, error } = await writeTask({
      id: dueTask.id,
      record: dueTask,
      values: { done: completesTask },
    });
    if (error && error.code !== 'not-found') throw error;
    return data ?? null;
  }

  async function submitActivity({ at, notes, title, dueAt, ...fields }) {
    const isNewFutureDate = at !== record?.at && isAfterToday(at);
    if (isNewFutureDate && !(await openSheet(ConfirmSheet, buildFutureDatePrompt(at)))) return;
    const values = { leadId: lead.id, type, at, notes, outcome: fields.outcome };
    const savedActivity = await saveActivity({ id: activity.id, record, values });
    // If a later step fails, the next submission sends only what has been edited since.
    setRecord({ ...(record ?? savedActivity), ...values });
    if (dueTask && completesTask !== dueTask.done) setDueTask(await saveDueTask());
    if (hasFollowUp) setFollowUp(await saveTask(followUp, { title, dueAt }));
    const uploadResults = await Promise.all(uploads.map(startUpload));
    const failureCount = uploadResults.filter((result) => result === 'failed').length;
    if (failureCount > 0) throw buildUploadError(failureCount);
    onClose(true);
  }

  async function removeActivity() {
    if (await deleteActivity(activity)) onClose();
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
      // The form takes no taps while it saves, so running uploads show above it, where they can be cancelled.
      toolbar={isUploading && <UploadList uploads={uploads} cancelUpload={cancelUpload} />}
      hasUnsavedInput={uploads.length > 0}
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
      {type === 'call' && (
        <ChipRow>
          {COMMON_CALL_OUTCOMES.map((label) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === outcome}
              onPress={() => setField('outcome', label)}
            />
          ))}
        </ChipRow>
      )}
      {!isNew && <EditableActivityAttachments activity={activity} />}
      {!isUploading &&
        uploads.map((upload) => <UploadRow key={upload.id} upload={upload} onCancel={cancelUpload} />)}
      <Button
        label="Add photos or files"
        icon="camera"
        variant="outline"
        isDisabled={isSubmitting}
        onPress={addFiles}
      />
      {dueTask && (
        <CheckboxRow
          title={`Complete “${dueTask.title}”`}
          isChecked={completesTask}
          onChange={(value) => setField('completesTask', value)}
        />
      )}
      <CheckboxRow
        title="Schedule a follow-up"
        isChecked={hasFollowUp}
        onChange={(value) => setField('hasFollowUp', value)}
      />
      {hasFollowUp && (
        <>
          <TaskDueFields form={form} />
          <TaskTitleField form={form} />
        </>
      )}
    </FormSheet>
  );
}
