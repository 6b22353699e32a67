// The app's writes without its validation. With no overrides, each is valid for the records of seedDraft.
import { doc, serverTimestamp, setDoc, updateDoc, writeBatch } from 'firebase/firestore/lite';
import { buildActivity, buildDeck, buildLead, buildQuote, buildQuoteLine, buildTask } from './builders.js';

const CREATION_TIMESTAMPS = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
const TIMESTAMP_FIELD_BY_STATUS = { sent: 'sentAt', approved: 'approvedAt', rejected: 'rejectedAt' };

/** Drops id, and each field whose override is undefined. */
function getStoredFields(record) {
  return Object.fromEntries(
    Object.entries(record).filter(([key, value]) => key !== 'id' && value !== undefined),
  );
}

function setRecord(firestore, collectionName, record) {
  return setDoc(doc(firestore, collectionName, record.id), getStoredFields(record));
}

function setLines(batch, firestore, lines) {
  lines.forEach((line) => batch.set(doc(firestore, 'QuoteLine', line.id), getStoredFields(line)));
}

function deleteLines(batch, firestore, lineIds) {
  lineIds.forEach((lineId) => batch.delete(doc(firestore, 'QuoteLine', lineId)));
}

/** Returns a batch that writes only the Deletion of documentPath. */
export function createDeletionBatch({ firestore, uid }, documentPath, overrides) {
  const deletion = getStoredFields({ ownerId: uid, version: 1, deletedAt: serverTimestamp(), ...overrides });
  return writeBatch(firestore).set(doc(firestore, 'Deletion', documentPath.replace('/', '_')), deletion);
}

export function deleteDocument(caller, documentPath, deletionOverrides) {
  return createDeletionBatch(caller, documentPath, deletionOverrides)
    .delete(doc(caller.firestore, documentPath))
    .commit();
}

export function createLead({ firestore }, overrides = {}) {
  const lead = { ...buildLead({ id: 'new-lead' }), ...CREATION_TIMESTAMPS, ...overrides };
  return setRecord(firestore, 'Lead', lead);
}

export function updateLead({ firestore }, changes = {}) {
  return updateDoc(doc(firestore, 'Lead/lead-1'), { version: 2, updatedAt: serverTimestamp(), ...changes });
}

export function saveActivity({ firestore }, overrides) {
  return setRecord(firestore, 'Activity', buildActivity(overrides));
}

export function saveTask({ firestore }, overrides) {
  return setRecord(firestore, 'Task', buildTask(overrides));
}

export function updateTask({ firestore }, changes) {
  return updateDoc(doc(firestore, 'Task/task-1'), { version: 2, ...changes });
}

export function saveDeck({ firestore }, overrides) {
  return setRecord(firestore, 'Deck', buildDeck({ updatedAt: serverTimestamp(), ...overrides }));
}

export function createDraft({ firestore }, { lines = [], ...overrides } = {}) {
  const quote = { ...buildQuote({ id: 'new-quote', lines }), ...CREATION_TIMESTAMPS, ...overrides };
  const batch = writeBatch(firestore).set(doc(firestore, 'Quote', quote.id), getStoredFields(quote));
  setLines(batch, firestore, lines);
  return batch.commit();
}

export function updateDraft(
  { firestore },
  { id = 'quote-1', lines = [], deletedLineIds = [], ...changes } = {},
) {
  const fields = { version: 2, saveId: 'save-2', updatedAt: serverTimestamp(), ...changes };
  const batch = writeBatch(firestore).update(doc(firestore, 'Quote', id), fields);
  setLines(batch, firestore, lines);
  deleteLines(batch, firestore, deletedLineIds);
  return batch.commit();
}

export function changeQuoteStatus({ firestore }, status, overrides = {}) {
  const timestampField = TIMESTAMP_FIELD_BY_STATUS[status];
  const fields = {
    status,
    version: 2,
    updatedAt: serverTimestamp(),
    ...(timestampField && { [timestampField]: serverTimestamp() }),
    ...overrides,
  };
  return updateDoc(doc(firestore, 'Quote/quote-1'), getStoredFields(fields));
}

export function deleteQuote(caller, { lineIds = ['line-1'] } = {}) {
  const { firestore } = caller;
  const batch = createDeletionBatch(caller, 'Quote/quote-1').delete(doc(firestore, 'Quote/quote-1'));
  deleteLines(batch, firestore, lineIds);
  return batch.commit();
}

export function createLine(caller, overrides = {}) {
  const line = { ...buildQuoteLine({ id: 'new-line' }), ...overrides };
  return updateDraft(caller, { lineIds: ['line-1', line.id], lines: [line] });
}

export function updateLine(caller, changes = {}) {
  return updateDraft(caller, { lines: [{ ...buildQuoteLine(), ...changes }] });
}

export function deleteLine(caller) {
  return updateDraft(caller, { lineIds: [], deletedLineIds: ['line-1'] });
}

export function buildIds(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index + 1}`);
}
