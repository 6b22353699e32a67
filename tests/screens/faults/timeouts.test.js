import {
  buildPdfFile,
  COMMIT_URL_PATTERN,
  fillFields,
  openAttachMenu,
  openLead,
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

test('a timeout stops a rename from writing when its read is answered late', async () => {
  await openLead(proxy.appOptions);
  await pressButton('Edit lead');
  await fillFields({ Name: 'Lotus Hotel' });
  const exchange = await proxy.hangRequest(/:runQuery/, () => pressButton('Save lead'));
  await screen.findByText(UNCONFIRMED_MESSAGE);

  await exchange.deliverResponse();

  await pressButton('Save lead');
  await waitFor(() => expect(screen.queryAllByDisplayValue('Lotus Hotel').length).toBe(0));
  expect(proxy.countRequests(COMMIT_URL_PATTERN)).toBe(1);
});

test('a timeout closes the connection of a hung upload', async () => {
  await openAttachMenu(proxy.appOptions);

  const exchange = await proxy.hangRequest(/serveMedia/, () => pickDocument(buildPdfFile()));

  await screen.findByText(UNCONFIRMED_MESSAGE);
  await waitFor(() => expect(exchange.isClosed()).toBe(true));
});
