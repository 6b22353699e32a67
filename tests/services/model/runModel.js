import alea from 'alea';
import { EditHistory } from './EditHistory.js';
import { NETWORK_FAULTS } from './networkFaults.js';

const SAVE_COUNT = 14;
const RELOAD_PROBABILITY = 0.1;
const LATE_DELIVERY_PROBABILITY = 0.3;
const EXPECTED_OUTCOMES = ['saved', 'conflict', 'not-found', 'offline', 'unconfirmed'];

/**
 * Has each of phones edit adapter's record, in an order and with faults that follow from seed.
 * Returns { violations, savedCount, steps }.
 */
export async function runModel({ adapter, phones, seed }) {
  const getRandom = alea(seed);
  const pickIndex = (items) => Math.floor(getRandom() * items.length);
  const pickItem = (items) => items[pickIndex(items)];
  const findStoredRecord = () => adapter.findRecord(phones[0].services);

  const initialRecord = await findStoredRecord();
  const history = new EditHistory(adapter.getValues(initialRecord));
  const fieldNames = Object.keys(adapter.getValues(initialRecord)).sort();
  const editors = phones.map((phone) => ({ phone, edits: {}, seenValues: new Set() }));
  const lateExchanges = [];
  const steps = [];
  let storedRecord = initialRecord;

  function showRecord(editor, record) {
    editor.record = record;
    Object.values(adapter.getValues(record)).forEach((value) => editor.seenValues.add(value));
  }

  async function checkStoredRecord(acknowledgedEdits) {
    storedRecord = await findStoredRecord();
    history.checkStoredValues(storedRecord && adapter.getValues(storedRecord), acknowledgedEdits);
  }

  /** Returns { outcome, data }. outcome is 'saved' or an error code. */
  async function runWithFault(editor, description, runMutation) {
    const { proxy } = editor.phone;
    const applyFault = pickItem(NETWORK_FAULTS);
    const resultPromise = runMutation();
    const exchange = await proxy.interceptRequest(adapter.urlPattern);
    const { data, error } = await applyFault({ proxy, exchange, resultPromise, lateExchanges });
    const outcome = error ? error.code : 'saved';
    steps.push({ phoneIndex: editors.indexOf(editor), description, fault: applyFault.name, outcome });
    if (!EXPECTED_OUTCOMES.includes(outcome)) {
      history.violations.push(`${description} failed: ${error.message}`);
    }
    return { outcome, data };
  }

  /** The edits stay in the form after a failure. After a conflict, the user sees the stored record. */
  async function editAndSave(editor, editNumber) {
    const fieldName = pickItem(fieldNames);
    const edits = { ...editor.edits, [fieldName]: adapter.buildValue(editNumber, fieldName) };
    editor.seenValues.add(edits[fieldName]);
    history.addSave(edits, editor.seenValues);
    const { outcome, data } = await runWithFault(editor, `save ${JSON.stringify(edits)}`, () =>
      adapter.saveValues(editor.phone, editor.record, { ...adapter.getValues(editor.record), ...edits }),
    );

    await checkStoredRecord(outcome === 'saved' ? edits : {});
    editor.edits = outcome === 'saved' ? {} : edits;
    if (outcome === 'saved') showRecord(editor, adapter.reloadsAfterSave ? storedRecord : data);
    if (outcome === 'conflict' && storedRecord) showRecord(editor, storedRecord);
  }

  async function deleteRecord(editor) {
    history.addDeletion(editor.seenValues);
    await runWithFault(editor, 'delete', () =>
      editor.phone.runMutation(adapter.deleteEndpoint, editor.record),
    );
    await checkStoredRecord();
  }

  async function deliverLateRequest() {
    const [exchange] = lateExchanges.splice(pickIndex(lateExchanges), 1);
    steps.push({ description: 'late request', outcome: await exchange.repeatRequest() });
    await checkStoredRecord();
  }

  editors.forEach((editor) => showRecord(editor, initialRecord));
  for (let editNumber = 1; editNumber <= SAVE_COUNT; editNumber += 1) {
    const editor = pickItem(editors);
    if (getRandom() < RELOAD_PROBABILITY) showRecord(editor, storedRecord);
    if (editNumber === SAVE_COUNT && adapter.deleteEndpoint) await deleteRecord(pickItem(editors));
    await editAndSave(editor, editNumber);
    if (lateExchanges.length > 0 && getRandom() < LATE_DELIVERY_PROBABILITY) await deliverLateRequest();
  }
  while (lateExchanges.length > 0) await deliverLateRequest();

  const savedCount = steps.filter(({ outcome }) => outcome === 'saved').length;
  return { violations: history.violations, savedCount, steps };
}
