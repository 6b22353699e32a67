import { addCalendarDays, getCalendarDate } from '../../domain/calendarDates.js';
import {
  buildLead,
  buildOrder,
  buildPriceList,
  buildQuote,
  buildQuoteLine,
  fillFields,
  listDocuments,
  openDraft,
  openQuote,
  pressButton,
  pressElement,
  pressTab,
  readDocument,
  renderApp,
  saveQuote,
  screen,
  seedDocuments,
  seedDraft,
  seedUser,
  submitLine,
} from '../helpers/phone/index.js';

function getRelativeDate(dayCount) {
  return addCalendarDays(getCalendarDate(Date.now(), 'Asia/Kolkata'), dayCount);
}

async function pressMenuAction(label) {
  await pressButton('More actions');
  await pressButton(label);
}

describe('measuring', () => {
  test('stores a room measured in feet and inches, less a door', async () => {
    await openDraft();
    await pressButton('Statuario Gold');
    await pressTab('Measure room');
    await pressElement('radio', 'Feet and inches');
    await fillFields({ 'Floor 1 length': '12', 'Floor 1 length inches': '6', 'Floor 1 width': '10' });
    await pressButton('Add door or window');
    await submitLine({ 'Door or window 2 width': '3', 'Door or window 2 height': '7' });

    await saveQuote();

    expect((await readDocument('QuoteLine/line-1')).measurement).toMatchObject({
      unit: 'sqft',
      area: '104',
      surfaces: [{ length: '12', lengthInches: '6' }, { kind: 'opening' }],
    });
  });
});

describe('status changes', () => {
  test('offers Mark sent after sharing, then opens the quote read-only', async () => {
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

  test('refuses to send a draft that is past its date', async () => {
    await openDraft({ quote: { validUntil: getRelativeDate(-1) } });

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

  test('cancels an order with a reason', async () => {
    await Promise.all([
      seedDraft({ status: 'ordered' }),
      seedDocuments('Order', [buildOrder()]),
      renderApp(),
    ]);
    await pressTab('More');
    await pressButton('Orders');
    await pressButton('Banyan Design Studio');

    await pressButton('Cancel order');
    await fillFields({ Reason: 'Site closed' });
    await pressButton('Cancel order');

    expect(await screen.findByText(/^Cancelled on .*: Site closed$/)).toBeOnTheScreen();
  });
});

describe('copies', () => {
  test('editing a sent quote and saving twice makes one draft and leaves the original', async () => {
    const lines = ['line-1', 'line-2', 'line-3'].map((id) => buildQuoteLine({ id }));
    await openQuote('Sent', { quote: { status: 'sent', lines } });
    const originalQuote = await readDocument('Quote/quote-1');

    await pressMenuAction('Edit');
    await saveQuote();
    await fillFields({ Site: 'Second floor' });
    await screen.findByText('Draft · unsaved changes');
    await pressButton('Save');

    await screen.findByText('Draft');
    const drafts = (await listDocuments('Quote')).filter(({ status }) => status === 'draft');
    expect(drafts).toMatchObject([{ rootQuoteId: 'quote-1', version: 2 }]);
    expect(await listDocuments('QuoteLine')).toHaveLength(6);
    expect(await readDocument('Quote/quote-1')).toEqual(originalQuote);
  });

  test('a revision shows the price that changed', async () => {
    const priceLists = [buildPriceList({ prices: { 'product-1': '1100.00' } })];
    await openQuote('Rejected', { quote: { status: 'rejected' }, priceLists });

    await pressButton('Revise');

    expect(await screen.findByText('Was ₹1,000 / box')).toBeOnTheScreen();
  });

  test('duplicates a quote for another client, unlinked', async () => {
    await seedDocuments('Lead', [buildLead({ id: 'lead-2', name: 'Northgate Builders' })]);
    await openQuote('Sent', { quote: { status: 'sent' } });

    await pressMenuAction('Duplicate for another client');
    await pressButton('Northgate Builders');
    await saveQuote();

    expect(await listDocuments('Quote')).toContainEqual(
      expect.objectContaining({ leadId: 'lead-2', rootQuoteId: null, total: '16000.00' }),
    );
  });
});

describe('the list', () => {
  async function openList(quotes, appOptions) {
    await Promise.all([seedDocuments('Quote', quotes), renderApp(appOptions)]);
    await pressTab('Quotes');
  }

  test('counts each quote past its date in exactly one tab', async () => {
    const statuses = ['draft', 'sent', 'approved', 'ordered', 'rejected'];

    await openList(
      statuses.map((status) => buildQuote({ id: status, status, validUntil: getRelativeDate(-1) })),
    );

    await screen.findByText('None awaiting a reply');
    expect(screen.root).toHaveTextContent(/Draft 1SentApprovedOrdered 1Rejected 1Expired 2/);
  });

  test('warns on the last valid day', async () => {
    await openList([buildQuote({ status: 'sent', validUntil: getRelativeDate(0) })]);

    await pressTab(/^Sent/);

    expect(await screen.findByText('Expires today')).toBeOnTheScreen();
  });

  test('finds a quote of any status by its number', async () => {
    await openList([buildQuote({ status: 'rejected', number: 'Q-2627-0142' })]);

    await fillFields({ 'Search quotes': 'q-2627-0142' });

    expect(await screen.findByText('Banyan Design Studio')).toBeOnTheScreen();
  });

  test('opens another user’s draft read-only for a super admin', async () => {
    await Promise.all([seedUser(), seedDraft()]);
    await openList([], { id: 'admin', name: 'Meera Rathore', role: 'super_admin' });

    await pressButton('Q-2627-0042');

    expect(await screen.findByText('Asha Mehta · read-only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });
});
