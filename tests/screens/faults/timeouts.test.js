import {
  buildPdfFile,
  COMMIT_URL_PATTERN,
  fillFields,
  openAttachMenu,
  openClientForm,
  pickDocument,
  pressButton,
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

test('a timeout stops a save from writing when its read is answered late', async () => {
  await openClientForm(proxy.appOptions);
  await fillFields({ Name: 'Lotus Hotel' });
  const exchange = await proxy.hangRequest(/:batchGet/, () => pressButton('Add client'));
  await screen.findByText(UNCONFIRMED_MESSAGE);

  await exchange.deliverResponse();

  await pressButton('Add client');
  await waitFor(() => expect(screen.queryAllByDisplayValue('Lotus Hotel').length).toBe(0));
  expect(proxy.countRequests(COMMIT_URL_PATTERN)).toBe(1);
});

test('a timeout closes the connection of a hung upload', async () => {
  await openAttachMenu(proxy.appOptions);

  const exchange = await proxy.hangRequest(/serveMedia/, () => pickDocument(buildPdfFile()));

  await screen.findByText(UNCONFIRMED_MESSAGE);
  await waitFor(() => expect(exchange.isClosed()).toBe(true));
});
