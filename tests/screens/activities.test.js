import {
  buildActivity,
  createImage,
  fillFields,
  listDocuments,
  mediaStore,
  openLead,
  pressButton,
  pressElement,
  pressTab,
  screen,
  seedAttachment,
  takePhoto,
  waitFor,
} from '../helpers/phone/index.js';

describe('a new site visit', () => {
  beforeEach(async () => {
    await openLead();
    await pressButton('Log activity');
    await pressTab('Site visit');
    await fillFields({ Notes: 'Measured the lobby.', Outcome: 'Needs samples' });
  });

  test('is stored with its notes and outcome', async () => {
    await pressButton('Save activity');

    await screen.findByText('Activity saved');
    expect(await listDocuments('Activity')).toMatchObject([
      { type: 'site_visit', notes: 'Measured the lobby.', outcome: 'Needs samples' },
    ]);
  });

  test('is the parent of its photo', async () => {
    await pressButton('Add photos or files');
    await takePhoto(await createImage());
    await screen.findByLabelText(/^Remove Photo /);

    await pressButton('Save activity');

    await screen.findByLabelText(/^Open Photo /);
    const [activity] = await listDocuments('Activity');
    expect(await listDocuments('Attachment')).toMatchObject([
      { parentType: 'activity', parentId: activity.id },
    ]);
  });

  test('can schedule a follow-up', async () => {
    await pressElement('checkbox', 'Schedule a follow-up');
    await fillFields({ Task: 'Send samples' });

    await pressButton('Save activity');

    expect(await screen.findByRole('checkbox', { name: 'Send samples' })).toBeOnTheScreen();
  });
});

test('edits an activity without creating another', async () => {
  await openLead({ activities: [buildActivity()] });
  await pressButton('Edit call');

  await fillFields({ Notes: 'Budget agreed for four rooms.' });
  await pressButton('Save activity');

  await screen.findByText('Budget agreed for four rooms.');
  expect(await listDocuments('Activity')).toMatchObject([{ id: 'activity-1' }]);
});

test('deletes an activity with its attachments and their files', async () => {
  const { url } = await seedAttachment({ parentType: 'activity', parentId: 'activity-1' });
  await openLead({ activities: [buildActivity()] });
  await pressButton('Edit call');

  await pressButton('Delete activity');
  await pressButton('Delete');

  await screen.findByText('No activity yet');
  expect(await listDocuments('Attachment')).toHaveLength(0);
  await waitFor(async () => expect(await mediaStore.get(url)).toBeNull());
});
