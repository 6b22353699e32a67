import {
  buildPdfFile,
  chooseOption,
  COMMIT_URL_PATTERN,
  fillFields,
  listDocuments,
  listUploadPaths,
  openAdminSection,
  openAttachMenu,
  openClientForm,
  openLead,
  openQuote,
  pickCsvFile,
  pickDocument,
  pressButton,
  pressTab,
  renderApp,
  screen,
  startFaultProxy,
  UNCONFIRMED_MESSAGE,
  waitFor,
} from '../../helpers/phone/index.js';

let proxy;

beforeEach(async () => {
  proxy = await startFaultProxy();
});

afterEach(() => proxy.closeServers());

async function openActivityForm(appOptions) {
  await openLead(appOptions);
  await pressButton('Log activity');
}

async function openTaskForm(appOptions) {
  await openLead(appOptions);
  await pressTab('Tasks');
  await pressButton('Add task');
}

async function openDeckForm(appOptions) {
  await renderApp(appOptions);
  await pressButton('Decks');
  await screen.findByText('No decks yet');
  await pressButton('New deck');
}

describe.each([
  ['Lead', openClientForm, 'Name', 'Add client'],
  ['Activity', openActivityForm, 'Notes', 'Save activity'],
  ['Task', openTaskForm, 'Task', 'Save task'],
  ['Deck', openDeckForm, 'Title', 'Create deck'],
])('a new %s', (collectionName, openForm, label, buttonName) => {
  beforeEach(async () => {
    await openForm(proxy.appOptions);
    await fillFields({ [label]: 'Lotus Hotel' });
  });

  test('keeps its input when the request is lost', async () => {
    const exchange = await proxy.interceptRequest(COMMIT_URL_PATTERN, () => pressButton(buttonName));

    exchange.refuseRequest();

    await screen.findByText(UNCONFIRMED_MESSAGE);
    expect(screen.getByDisplayValue('Lotus Hotel')).toBeOnTheScreen();
  });

  test('is saved once when the response is lost', async () => {
    await proxy.dropResponse(COMMIT_URL_PATTERN, () => pressButton(buttonName));

    await waitFor(() => expect(screen.queryAllByDisplayValue('Lotus Hotel').length).toBe(0));
    expect(await listDocuments(collectionName)).toHaveLength(1);
    expect(proxy.countRequests(COMMIT_URL_PATTERN)).toBe(1);
  });
});

test('a lost response to a status change is reported as a success', async () => {
  await openQuote('Sent', { quote: { status: 'sent' }, ...proxy.appOptions });

  await proxy.dropResponse(COMMIT_URL_PATTERN, () => pressButton('Mark approved'));

  await screen.findByText('Marked approved');
  expect(await listDocuments('Quote')).toMatchObject([{ status: 'approved' }]);
});

test('a lost response to a conversion opens its one order', async () => {
  await openQuote('Approved', { quote: { status: 'approved' }, ...proxy.appOptions });
  await pressButton('Convert to order');

  await proxy.dropResponse(/convertQuote/, () => pressButton('Confirm order'));

  await screen.findByText('Linked quote');
  expect(await listDocuments('Order')).toHaveLength(1);
});

test('a lost response to an upload leaves one attachment', async () => {
  await openAttachMenu(proxy.appOptions);

  await proxy.dropResponse(/serveMedia/, () => pickDocument(buildPdfFile()));

  await screen.findByLabelText('Actions for Floor plan.pdf');
  await waitFor(() => expect(screen.queryAllByLabelText('Cancel upload').length).toBe(0));
  expect(await listDocuments('Attachment')).toMatchObject([{ fileName: 'Floor plan.pdf' }]);
  expect(new Set(listUploadPaths()).size).toBe(1);
});

describe('a lost response to an import', () => {
  beforeEach(async () => {
    await openAdminSection('Import', { products: [], ...proxy.appOptions });
    await pickCsvFile([
      'Code,Name,Brand,Size,Pieces per box,Box coverage,Price',
      'KH-21,Kota Blue,Kaveri,600x600,4,1.44,800',
    ]);
    await proxy.dropResponse(/applyImport/, () => pressButton('Import 1 row'));
    await screen.findByText(UNCONFIRMED_MESSAGE);
  });

  test('keeps the preview', () => {
    expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeOnTheScreen();
  });

  test('leaves one product after a retry', async () => {
    await pressButton('Import 1 row');

    await screen.findByText('1 row imported');
    expect(await listDocuments('Product')).toMatchObject([{ code: 'KH-21' }]);
  });
});

describe('a new user', () => {
  const pressCreate = () => pressButton('Create and send email');

  beforeEach(async () => {
    await openAdminSection('Users', proxy.appOptions);
    await pressButton(/^(New|Add)/);
    await fillFields({ Name: 'Ravi Nair', Email: 'ravi@example.com' });
    await chooseOption('Region', 'West');
  });

  test('keeps its input when the request is lost', async () => {
    const exchange = await proxy.interceptRequest(/createUser/, pressCreate);

    exchange.refuseRequest();

    await screen.findByText(UNCONFIRMED_MESSAGE);
    expect(screen.getByDisplayValue('Ravi Nair')).toBeOnTheScreen();
  });

  test('is created once when the response is lost', async () => {
    await proxy.dropResponse(/createUser/, pressCreate);

    await screen.findByText('A set-password email went to ravi@example.com');
    const executives = (await listDocuments('User')).filter(({ role }) => role === 'executive');
    expect(executives).toMatchObject([{ name: 'Ravi Nair' }]);
  });
});
