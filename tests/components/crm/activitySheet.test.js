import { UploadList } from '../../../components/attachments/UploadList.js';
import { useUploadQueue } from '../../../components/attachments/useUploadQueue.js';
import { ActivityCard } from '../../../components/crm/ActivityCard.js';
import { ActivitySheet } from '../../../components/crm/ActivitySheet.js';
import { Button } from '../../../components/ui/index.js';
import { ServiceError } from '../../../services/ServiceError.js';
import {
  buildActivity,
  buildAttachment,
  buildLead,
  buildTask,
  fireEvent,
  pressButton,
  pressElement,
  renderComponent,
  renderSheet,
  screen,
  waitFor,
} from '../../helpers/components/index.js';
import { createSaveStub } from '../../helpers/components/saveStubs.js';

const buildFile = (fileName) => ({
  uri: `file:///${fileName}`,
  fileName,
  mimeType: 'application/pdf',
  sizeBytes: 10,
});
const PICKED_FILES = ['Plan.pdf', 'Schedule.pdf', 'Survey.pdf'].map(buildFile);

function renderActivitySheet({ lead, activity, isNew = true, uploadAttachment } = {}) {
  return renderSheet(
    ActivitySheet,
    { lead: buildLead(lead), activity: buildActivity({ at: Date.now(), ...activity }), isNew },
    {
      services: {
        activities: { saveActivity: jest.fn(async ({ id, values }) => ({ ...values, id, version: 1 })) },
        attachments: { uploadAttachment, removeAttachment: async () => {} },
        preferences: { hasAskedForReminders: async () => true },
        leads: { listActivityAttachments: async () => ({ items: [buildAttachment()], nextCursor: null }) },
        tasks: { saveTask: createSaveStub() },
        device: {
          pickers: { pickFiles: async () => PICKED_FILES },
          reminders: { cancelOne: async () => {} },
        },
      },
    },
  );
}

const storeUpload = async ({ id, parent }) => buildAttachment({ id, ...parent });

async function saveWithFiles() {
  await pressButton('Add photos or files');
  await pressButton('Files');
  await screen.findByText('Survey.pdf');
  await pressButton('Save activity');
}

test('stays open until its files are stored', async () => {
  const { onClose } = renderActivitySheet({ uploadAttachment: () => new Promise(() => {}) });

  await saveWithFiles();

  expect(await screen.findByRole('progressbar', { name: 'Uploading Plan.pdf' })).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('closes without an error after a running upload is cancelled', async () => {
  const rejectOnAbort = ({ signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new ServiceError('cancelled', 'The upload was aborted')));
    });
  const { onClose } = renderActivitySheet({
    uploadAttachment: jest.fn(storeUpload).mockImplementationOnce(rejectOnAbort),
  });
  await saveWithFiles();
  await screen.findByRole('progressbar', { name: 'Uploading Plan.pdf' });

  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel upload' })[0]);

  await waitFor(() => expect(onClose).toHaveBeenCalledWith(true));
});

test('saving again after a failed upload neither completes nor creates a task twice', async () => {
  const { services, onClose } = renderActivitySheet({
    lead: { nextTask: buildTask({ dueAt: 0 }) },
    uploadAttachment: jest
      .fn(storeUpload)
      .mockRejectedValueOnce(new ServiceError('unconfirmed', 'Timed out')),
  });
  await pressElement('checkbox', /^Complete/);
  await pressElement('checkbox', 'Schedule a follow-up');
  await saveWithFiles();
  await screen.findByText(/^The activity is saved without/);

  await pressButton('Save activity');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(services.tasks.saveTask.mock.calls).toMatchObject([
    [{ values: { done: true } }],
    [{ record: null }],
    [{ record: { title: 'Follow up', version: 1 } }],
  ]);
});

test('uploads files in order, and repeats only the one that failed', async () => {
  const uploadAttachment = jest
    .fn(storeUpload)
    .mockRejectedValueOnce(new ServiceError('unconfirmed', 'Timed out'));
  const { onClose } = renderActivitySheet({ uploadAttachment });
  await saveWithFiles();
  await screen.findByText('The activity is saved without 1 file. Remove it, or save again.');

  await pressButton('Save activity');

  await waitFor(() => expect(onClose).toHaveBeenCalledWith(true));
  expect(uploadAttachment.mock.calls.map(([{ pickedFile }]) => pickedFile.fileName)).toEqual([
    'Plan.pdf',
    'Schedule.pdf',
    'Survey.pdf',
    'Plan.pdf',
  ]);
});

test('a call stores a common outcome and completes the due task', async () => {
  const { services, onClose } = renderActivitySheet({
    lead: { nextTask: buildTask({ title: 'Call back', dueAt: 0 }) },
  });
  await pressButton('No answer');
  await pressElement('checkbox', 'Complete “Call back”');

  await pressButton('Save activity');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(services.activities.saveActivity.mock.lastCall[0].values).toMatchObject({ outcome: 'No answer' });
  expect(services.tasks.saveTask.mock.lastCall[0]).toMatchObject({ id: 'task-1', values: { done: true } });
});

test('closes although the task to complete has been deleted', async () => {
  const { services, onClose } = renderActivitySheet({ lead: { nextTask: buildTask({ dueAt: 0 }) } });
  services.tasks.saveTask.mockRejectedValueOnce(new ServiceError('not-found', 'Task/task-1 was deleted'));
  await pressElement('checkbox', /^Complete/);

  await pressButton('Save activity');

  await waitFor(() => expect(onClose).toHaveBeenCalledWith(true));
});

test('does not offer to complete an upcoming task', async () => {
  renderActivitySheet({ lead: { nextTask: buildTask() } });

  await screen.findByText('Schedule a follow-up');

  expect(screen.queryByText(/^Complete/)).not.toBeOnTheScreen();
});

test.each([
  ['Change date', 0],
  ['Save anyway', 1],
])('after "%s", an activity dated in the future is saved %i times', async (answer, expectedCount) => {
  const { services } = renderActivitySheet({ activity: { at: Date.parse('2099-01-01') } });
  await pressButton('Save activity');

  await pressButton(answer);

  await waitFor(() =>
    expect(screen.queryByRole('button', { busy: true, includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
  expect(services.activities.saveActivity).toHaveBeenCalledTimes(expectedCount);
});

test('Edit lists the stored files', async () => {
  renderActivitySheet({ isNew: false });

  expect(await screen.findByRole('button', { name: 'Actions for Floor plan.pdf' })).toBeOnTheScreen();
});

test('the card names its documents', async () => {
  renderComponent(<ActivityCard activity={buildActivity({ attachments: [buildAttachment()] })} />);

  expect(await screen.findByText('Floor plan.pdf')).toBeOnTheScreen();
});

function UploadBar() {
  const uploadQueue = useUploadQueue();

  return (
    <>
      <Button label="Attach" onPress={() => uploadQueue.addUploads(PICKED_FILES, { leadId: 'lead-1' })} />
      <UploadList {...uploadQueue} />
    </>
  );
}

test.each([
  ['unavailable', 1],
  ['invalid-request', 0],
])('an upload that fails as %s has %i Retry buttons', async (code, expectedCount) => {
  const uploadAttachment = jest
    .fn(storeUpload)
    .mockRejectedValueOnce(new ServiceError(code, 'Failed', 'The reason'));
  renderComponent(<UploadBar />, { services: { attachments: { uploadAttachment } } });

  await pressButton('Attach');

  await screen.findByText('The reason');
  expect(screen.queryAllByLabelText('Retry upload')).toHaveLength(expectedCount);
});
