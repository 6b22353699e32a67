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
} from '../helpers/phone/index.js';

test('logs a site visit with a photo and a follow-up', async () => {
  await openLead();
  await pressButton('Log activity');

  await pressTab('Site visit');
  await fillFields({ Notes: 'Measured the lobby.', Outcome: 'Needs samples' });
  await pressButton('Add photos or files');
  await takePhoto(await createImage());
  await screen.findByLabelText(/^Remove Photo /);
  await pressElement('checkbox', 'Schedule a follow-up');
  await fillFields({ Task: 'Send samples' });
  await pressButton('Save activity');

  await screen.findByLabelText(/^Open Photo /);
  const [activity] = await listDocuments('Activity');
  expect(activity).toMatchObject({
    type: 'site_visit',
    notes: 'Measured the lobby.',
    outcome: 'Needs samples',
  });
  expect(await listDocuments('Attachment')).toMatchObject([
    { parentType: 'activity', parentId: activity.id },
  ]);
  expect(await screen.findByRole('checkbox', { name: 'Send samples' })).toBeOnTheScreen();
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
  expect(await mediaStore.get(url)).toBeNull();
});
