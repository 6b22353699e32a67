import { openPhone, seedCompany } from '../helpers/services/index.js';

const FILE_URL = 'attachments/user-1/attachment-1';
const UPLOAD_RESPONSE = { status: 200, body: JSON.stringify({ url: FILE_URL }) };
const LOCAL_FILE = { uri: 'file:///cache/Floor plan.pdf', fileName: 'Floor plan.pdf' };

let phone;

function uploadFile(signal = new AbortController().signal) {
  const file = { uri: phone.device.files.writeFile(Buffer.from('%PDF-1.7')), fileName: 'Floor plan.pdf' };
  return phone.services.mediaStore.put(file, FILE_URL, { metadata: {}, signal });
}

const downloadFile = () => phone.services.mediaStore.get(FILE_URL, 'Floor plan.pdf');

/** Starts sendRequest on a fake clock, with an adapter method that reports and settles only when told to. */
async function startTransfer(methodName, sendRequest) {
  const transferPromise = new Promise((resolveTransfer) => {
    phone.device.files[methodName] = (request, file, options) =>
      new Promise((completeTransfer) => resolveTransfer({ ...options, completeTransfer }));
  });
  jest.useFakeTimers({
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
  const resultPromise = sendRequest();
  return { ...(await transferPromise), resultPromise };
}

beforeEach(async () => {
  phone = await openPhone(await seedCompany());
});
afterEach(() => jest.useRealTimers());

describe.each([
  ['uploadFile', uploadFile, UPLOAD_RESPONSE, { url: FILE_URL }],
  ['downloadFile', downloadFile, LOCAL_FILE, LOCAL_FILE],
])('%s', (methodName, sendRequest, adapterResult, expectedResult) => {
  test('continues for 10 minutes while it makes progress', async () => {
    const { onProgress, completeTransfer, resultPromise } = await startTransfer(methodName, sendRequest);

    for (let stepIndex = 1; stepIndex <= 12; stepIndex += 1) {
      await jest.advanceTimersByTimeAsync(50_000);
      onProgress(stepIndex / 12);
    }
    completeTransfer(adapterResult);

    expect(await resultPromise).toEqual(expectedResult);
  });

  test('is aborted after a minute without progress', async () => {
    const { onProgress, signal, resultPromise } = await startTransfer(methodName, sendRequest);
    onProgress(0.5);

    jest.advanceTimersByTime(60_000);

    expect(signal.aborted).toBe(true);
    await expect(resultPromise).rejects.toMatchObject({ code: 'unconfirmed' });
  });
});

test('an upload is aborted when the user cancels it', async () => {
  const controller = new AbortController();
  const { signal, resultPromise } = await startTransfer('uploadFile', () => uploadFile(controller.signal));

  controller.abort();

  expect(signal.aborted).toBe(true);
  await expect(resultPromise).rejects.toMatchObject({ code: 'cancelled' });
});
