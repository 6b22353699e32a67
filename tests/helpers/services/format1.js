import { readFileSync } from 'node:fs';
import { firestore, mediaStore, seedAccount } from '../backend.js';

/** { documents, files, pdfTexts }, each keyed by path. */
export const FORMAT_1_FIXTURE = JSON.parse(
  readFileSync('tests/services/fixtures/format1.json', 'utf8'),
  (_, value) => (value?.$timestamp ? new Date(value.$timestamp) : value),
);

/** Stores documents and the fixture's files, with an account for each User. Returns the signed-in users by ID. */
export async function seedFixtureProject(documents) {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
  await batch.commit();
  for (const [path, { base64, contentType }] of Object.entries(FORMAT_1_FIXTURE.files)) {
    await mediaStore.put({ bytes: Buffer.from(base64, 'base64'), contentType }, path);
  }
  const { docs } = await firestore.collection('User').get();
  const users = await Promise.all(
    docs.map((snapshot) => seedAccount({ ...snapshot.data(), id: snapshot.id })),
  );
  return Object.fromEntries(users.map((user) => [user.id, user]));
}

function convertTimestamps(data) {
  return Object.fromEntries(Object.entries(data).map(([name, value]) => [name, value?.toDate?.() ?? value]));
}

/** Returns every stored document by path, with Dates for timestamps. */
export async function getDocumentsByPath() {
  const collections = await firestore.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  const snapshots = results.flatMap(({ docs }) => docs);
  return Object.fromEntries(
    snapshots.map((snapshot) => [snapshot.ref.path, convertTimestamps(snapshot.data())]),
  );
}

// The labels and serial numbers that only one of the two releases' layouts prints.
const LAYOUT_WORD_PATTERN = /^(No\.|Discount|Room|subtotal|payable|with|tax|Order|value|–|\d)$/;

/** Returns the distinct names, figures and other words of a document, whatever their positions. */
export function listContentWords(pdfText) {
  const words = pdfText
    .replace(/You save \S+ on list prices |Loading list .*? To load: \d+ boxes /g, '')
    .split(/,? /);
  return [...new Set(words)].filter((word) => !LAYOUT_WORD_PATTERN.test(word)).sort();
}
