import {
  fillFields,
  listDocuments,
  openDraft,
  openQuote,
  pressButton,
  pressMenuAction,
  screen,
  setPhoneTime,
} from '../helpers/phone/index.js';

test('marks a shared quote sent, with no task when the follow-up is declined', async () => {
  await openDraft();

  await pressButton('Generate PDF');
  await pressButton('Mark sent');
  await screen.findByText('Sent. Add a follow-up?');
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Mark approved' })).toBeOnTheScreen();
  expect(await listDocuments('Task')).toHaveLength(0);
});

test('saves the follow-up that is offered after Mark sent', async () => {
  await openDraft();
  await pressButton('Generate PDF');
  await pressButton('Mark sent');

  await pressButton('Save task');

  await screen.findByRole('button', { name: 'Mark approved' });
  expect(await listDocuments('Task')).toMatchObject([
    { leadId: 'lead-1', title: 'Follow up on Q-2627-0042' },
  ]);
});

test('Mark sent shows an error when validUntil has passed', async () => {
  setPhoneTime('2024-06-16T12:00+05:30');
  await openDraft({ quote: { validUntil: '2024-06-15' } });

  await pressMenuAction('Mark sent');

  expect(await screen.findByText('Choose a new validity date first')).toBeOnTheScreen();
});

test('shows the reason of a rejection', async () => {
  await openQuote('Sent', { quote: { status: 'sent' } });

  await pressButton('Mark rejected');
  await fillFields({ Reason: 'Over budget' });
  await pressButton('Mark rejected');

  expect(await screen.findByText('Over budget')).toBeOnTheScreen();
});

test('deletes a draft with its lines', async () => {
  await openDraft();

  await pressMenuAction('Delete draft');
  await pressButton('Delete');

  await screen.findByText('No quotations yet');
  expect(await listDocuments('QuoteLine')).toHaveLength(0);
});

test('Client accepted takes a draft to a confirmed order in three taps, recording each state', async () => {
  await openDraft();

  await pressButton('More actions');
  await pressButton('Client accepted');
  await pressButton('Confirm order');

  await screen.findByRole('button', { name: 'Download confirmation' });
  const timestamp = expect.anything();
  expect(await listDocuments('Quote')).toMatchObject([
    { status: 'ordered', sentAt: timestamp, approvedAt: timestamp, orderedAt: timestamp },
  ]);
});
