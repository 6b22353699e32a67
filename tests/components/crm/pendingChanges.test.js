import { ActivityCard } from '../../../components/crm/ActivityCard.js';
import { ActivitySheet } from '../../../components/crm/ActivitySheet.js';
import { TaskCard } from '../../../components/tasks/TaskCard.js';
import { TaskSheet } from '../../../components/tasks/TaskSheet.js';
import { LeadFormScreen } from '../../../screens/crm/LeadFormScreen.js';
import { ConflictError, ServiceError } from '../../../services/ServiceError.js';
import {
  buildActivity,
  buildAttachment,
  buildLead,
  buildTask,
  fillFields,
  fireEvent,
  pressButton,
  pressElement,
  renderComponent,
  renderScreen,
  renderSheet,
  screen,
  waitFor,
} from '../../helpers/components/index.js';
import { buildSavedRecord, createSaveStub, holdNextCall } from '../../helpers/components/saveStubs.js';

test('the lead form saves the chosen value over the newer version', async () => {
  const lead = buildLead({ createdAt: 0, updatedAt: 0 });
  const storedRecord = { ...lead, company: 'Lotus Hotels', version: 2 };
  const changes = { company: 'Banyan LLP' };
  const saveLead = createSaveStub().mockRejectedValueOnce(
    new ConflictError({ storedRecord, fieldNames: ['company'], changes }),
  );
  renderScreen(LeadFormScreen, { params: { lead }, services: { leads: { saveLead } } });
  await fillFields({ Company: 'Banyan LLP' });
  await pressButton('Save lead');

  await pressElement('radio', 'Company, Yours: Banyan LLP');
  await pressButton('Save choices');

  await screen.findByText('Lead saved');
  expect(saveLead).toHaveBeenLastCalledWith({ id: 'lead-1', record: storedRecord, values: changes });
});

test('the lead form warns about a phone number that lacks a digit', async () => {
  renderScreen(LeadFormScreen, { services: { leads: { listLeadsWithPhone: async () => [] } } });

  await fillFields({ Phone: '98765 4321' });

  expect(await screen.findByText(/^Check this number/)).toBeOnTheScreen();
});

test('the lead form hides a field whose company list is empty', async () => {
  renderScreen(LeadFormScreen, { company: { leadSources: [] } });

  await screen.findByLabelText(/^Channel/);

  expect(screen.queryByLabelText(/^Source/)).not.toBeOnTheScreen();
});

test('an activity is not created again when only its follow-up failed', async () => {
  const saveActivity = createSaveStub();
  const saveTask = createSaveStub().mockRejectedValueOnce(
    new ServiceError('unconfirmed', 'The commit timed out'),
  );
  const { onClose } = renderSheet(
    ActivitySheet,
    { lead: buildLead(), activity: buildActivity({ at: 0 }), isNew: true },
    {
      services: {
        activities: { saveActivity },
        tasks: { saveTask },
        preferences: { hasAskedForReminders: async () => true },
      },
    },
  );
  await pressElement('checkbox', 'Schedule a follow-up');
  await pressButton('Save activity');
  await screen.findByText(/couldn’t confirm/);

  await pressButton('Save activity');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(saveActivity.mock.calls).toMatchObject([[{ record: null }], [{ record: { version: 1 } }]]);
});

test('an activity loaded without attachments reads them in pages', async () => {
  const listActivityAttachments = jest
    .fn()
    .mockResolvedValueOnce({ items: [buildAttachment()], nextCursor: { id: 'attachment-1' } })
    .mockResolvedValueOnce({
      items: [buildAttachment({ id: 'attachment-2', fileName: 'Stairs.pdf' })],
      nextCursor: null,
    });
  renderComponent(<ActivityCard activity={buildActivity({ at: 0 })} />, {
    services: { leads: { listActivityAttachments } },
  });

  await pressButton('Show more files');

  expect(await screen.findByRole('button', { name: 'Open Stairs.pdf' })).toBeOnTheScreen();
});

describe('a task', () => {
  const task = buildTask({ dueAt: 0 });

  test('is checked before the response arrives', async () => {
    const saveTask = createSaveStub();
    holdNextCall(saveTask, buildSavedRecord);
    renderComponent(<TaskCard task={task} />, { services: { tasks: { saveTask } } });

    await pressElement('checkbox', task.title);

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });

  test('is completed once by a double tap', async () => {
    const saveTask = createSaveStub();
    renderComponent(<TaskCard task={task} />, { services: { tasks: { saveTask } } });
    const checkbox = await screen.findByRole('checkbox');

    fireEvent.press(checkbox);
    fireEvent.press(checkbox);

    await screen.findByText('Task completed');
    expect(saveTask).toHaveBeenCalledTimes(1);
  });

  test('is reopened by Undo at the version that completed it', async () => {
    const saveTask = createSaveStub();
    renderComponent(<TaskCard task={task} />, { services: { tasks: { saveTask } } });
    await pressElement('checkbox', task.title);

    await pressButton('Undo');

    await screen.findByRole('checkbox', { checked: false });
    await waitFor(() =>
      expect(saveTask.mock.lastCall).toMatchObject([{ record: { version: 2 }, values: { done: false } }]),
    );
  });
});

describe.each([
  ['task', TaskSheet, buildTask({ dueAt: 0 })],
  ['activity', ActivitySheet, buildActivity({ at: 0 })],
])('deleting the %s after it changed on another device', (noun, RecordSheet, record) => {
  const storedRecord = { ...record, version: 2 };
  let deleteRecord;
  let onClose;

  beforeEach(async () => {
    deleteRecord = jest
      .fn()
      .mockRejectedValueOnce(new ConflictError({ storedRecord, fieldNames: [], changes: {} }));
    const services = {
      activities: { deleteActivity: deleteRecord },
      tasks: { deleteTask: deleteRecord },
      leads: { listActivityAttachments: async () => ({ items: [], nextCursor: null }) },
    };
    ({ onClose } = renderSheet(RecordSheet, { [noun]: record, lead: buildLead() }, { services }));
    await pressButton(`Delete ${noun}`);
    await pressButton('Delete');
  });

  test('deletes the stored version after a second confirmation', async () => {
    await pressButton('Delete anyway');

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(deleteRecord).toHaveBeenLastCalledWith(storedRecord);
  });

  test('leaves the sheet open after "Keep it"', async () => {
    await pressButton('Keep it');

    await screen.findByRole('button', { name: `Delete ${noun}`, disabled: false });
    expect(onClose).not.toHaveBeenCalled();
  });
});
