import { impactAsync } from 'expo-haptics';
import { extractPdfText } from '../../helpers/pdfText.js';
import {
  addLine,
  buildPdfFile,
  buildProduct,
  configureCamera,
  dragRow,
  fillFields,
  findSharedFile,
  launchApp,
  listDocuments,
  openCrm,
  openDeck,
  openDashboard,
  openDraft,
  openLead,
  openNewQuote,
  openQuote,
  pickDocument,
  pickedDirectory,
  pressButton,
  pressElement,
  pressTab,
  PREVIOUS_YEAR_LABEL,
  renderApp,
  screen,
  setAirplaneMode,
  setBackendReachable,
  shareDeck,
  submitLine,
} from '../../helpers/phone/index.js';
import { extractSlideTexts } from '../../helpers/pptxText.js';

test('acceptance check 1: a fresh install shows only Sign-in, with no sign-up option', async () => {
  launchApp();

  await screen.findByRole('button', { name: 'Sign in' });
  const buttonLabels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  expect(buttonLabels).toEqual(['Show password', 'Sign in', 'Forgot password']);
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  expect(screen.queryByText(/sign.?up|register|create/i)).not.toBeOnTheScreen();
});

test('acceptance check 2: an executive has no Dashboard tab', async () => {
  await renderApp({ role: 'executive' });

  expect(screen.queryByRole('tab', { name: 'Dashboard' })).not.toBeOnTheScreen();
});

test('acceptance check 2: a partner has the Dashboard tab', async () => {
  await renderApp({ role: 'partner' });

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('acceptance check 3: an empty CRM shows "Add your first lead", and an added lead is listed', async () => {
  await openCrm({ leads: [] });
  await screen.findByText('Add your first lead');

  await pressButton('Add lead');
  await fillFields({ Name: 'Meera Shah' });
  await pressButton('Save lead');

  expect(await screen.findByRole('button', { name: 'Meera Shah' })).toBeOnTheScreen();
  expect(screen.queryByText('Add your first lead')).not.toBeOnTheScreen();
});

test('acceptance check 4: 20 m² with 10% waste at 1.44 m² a box shows 16 boxes', async () => {
  await openNewQuote({ products: [buildProduct({ boxCoverageM2: '1.44' })] });

  await addLine('Statuario Gold', { Area: '20', Waste: '10' });

  expect(await screen.findByText('16 boxes')).toBeOnTheScreen();
});

test('acceptance check 5: an executive’s 35% line discount is rejected with the 30% limit', async () => {
  await openDraft({ role: 'executive' });
  await pressButton('Statuario Gold');

  await fillFields({ Discount: '35' });
  await pressButton('Update line');

  await screen.findByRole('button', { name: 'Update line', busy: false });
  expect(await screen.findByRole('alert', { name: 'Your discount limit is 30%' })).toBeOnTheScreen();
});

test('acceptance check 6: Generate PDF shares a PDF whose totals match the editor', async () => {
  await openDraft();
  await pressButton('Statuario Gold');
  await submitLine({ Area: '30', Discount: '5' });
  await fillFields({ 'Overall discount': '10' });
  await screen.findByLabelText('Total ₹19,665.00');
  expect(screen.root).toHaveTextContent(/Subtotal₹21,850\.00.*− ₹2,185\.00/);

  await pressButton('Generate PDF');

  const { mimeType, bytes } = await findSharedFile();
  expect(mimeType).toBe('application/pdf');
  expect(extractPdfText(bytes)).toMatch(/Subtotal ₹21,850\.00.*₹2,185\.00.*Total ₹19,665\.00/);
});

test('acceptance check 7: Convert is unavailable on a sent quote', async () => {
  await openQuote('Sent', { quote: { status: 'sent' } });

  expect(screen.getByRole('button', { name: 'Convert to order' })).toBeDisabled();
});

test('acceptance check 7: once approved, Convert creates an order with a downloadable document', async () => {
  await openQuote('Sent', { quote: { status: 'sent' } });

  await pressButton('Mark approved');
  await screen.findByText('Marked approved');
  await pressButton('Convert to order');
  await pressButton('Confirm order');
  await pressButton('Download confirmation');

  await screen.findByText('Saved to your files');
  const [savedFile] = pickedDirectory.list();
  expect(extractPdfText(await savedFile.bytes())).toMatch(/SO-\d{4}-0001.*Total ₹16,000\.00/);
});

test('acceptance check 8: with the camera denied, Visual search explains why and links to Settings', async () => {
  configureCamera({ status: 'denied' });
  await renderApp();

  await pressButton('Search by photo');

  expect(await screen.findByText(/needs the camera to photograph a tile/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('acceptance check 9: after a drag reorders 3 products, the PPTX slides follow the new order', async () => {
  await openDeck({ productIds: ['statuario', 'nordic', 'basalt'] });

  await dragRow('Move or remove Basalt Grey', { fromIndex: 2, toIndex: 0 });
  const { bytes } = await shareDeck('PowerPoint');

  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect((await extractSlideTexts(bytes)).slice(1, -2)).toEqual([
    expect.stringContaining('Basalt Grey'),
    expect.stringContaining('Statuario Gold'),
    expect.stringContaining('Nordic Ash'),
  ]);
});

test('acceptance check 10: the Quotes list shows the offline banner in airplane mode', async () => {
  await renderApp();
  await screen.findByText('₹1,000 / box');

  // The banner blocks the tabs, so the tab is pressed before NetInfo reports the change.
  setBackendReachable(false);
  await pressTab('Quotes');
  setAirplaneMode(true);

  expect(await screen.findByText('Offline — reconnect to continue')).toBeOnTheScreen();
  expect(screen.getByText('Your quotations', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('acceptance check 11: switching the financial year updates the KPI cards and the pulse', async () => {
  await openDashboard([{ total: '500000.00' }, { total: '400000.00', yearOffset: -1 }]);
  await screen.findByLabelText('Revenue ₹5 L, up 25% on last year');

  await pressButton(/^FY /);
  await pressElement('radio', PREVIOUS_YEAR_LABEL);

  expect(await screen.findByLabelText('Revenue ₹4 L')).toBeOnTheScreen();
  expect(screen.getByLabelText('Q1: ₹4 L, last year ₹0')).toBeOnTheScreen();
});

test('acceptance check 11: the Channel panel shows the brand-split card', async () => {
  await openDashboard([{ total: '400.00', brandTotals: { Aurelia: '300.00', Stonara: '100.00' } }]);

  await pressButton('Channel');

  await screen.findByRole('button', { name: 'Close' });
  expect(screen.getByText('Brand split · Architect')).toBeOnTheScreen();
  expect(screen.getByLabelText('Aurelia 75%')).toBeOnTheScreen();
});

test('acceptance check 12: a 25 MB attachment is rejected with a size message', async () => {
  await openLead();
  await pressTab('Attachments');
  await pressButton('Attach');

  await pickDocument(buildPdfFile({ sizeBytes: 25 * 1024 * 1024 }));

  expect(await screen.findByText('Floor plan.pdf is 25 MB. The limit is 20 MB.')).toBeOnTheScreen();
  expect(await listDocuments('Attachment')).toHaveLength(0);
});
