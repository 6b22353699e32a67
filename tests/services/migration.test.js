import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorAddresses.js';
import { FORMAT_2_STEPS } from '../../migrations/format2.js';
import { migrateProject } from '../../migrations/migrateProject.js';
import { extractPdfText } from '../helpers/pdfText.js';
import { downloadExport } from '../helpers/quoteExport.js';
import {
  FORMAT_1_FIXTURE,
  getDocumentsByPath,
  listContentWords,
  seedFixtureProject,
} from '../helpers/services/format1.js';
import {
  auth,
  findDocument,
  firestore,
  listDocuments,
  openPhone,
  seedDocuments,
} from '../helpers/services/index.js';
import { ADMIN_SDK_VARIABLES } from '../helpers/testEnvironment.js';

const { documents, pdfTexts } = FORMAT_1_FIXTURE;
const context = { auth, firestore };
let usersById;

beforeEach(async () => {
  usersById = await seedFixtureProject(documents);
});

function migrateUntil(description) {
  return migrateProject(context, (message) => {
    if (message === description) throw new Error(`Interrupted before "${description}"`);
  });
}

test('npm run migrate records format 2', async () => {
  const scriptArguments = ['scripts/migrate.js', '--project', EMULATOR_PROJECT_ID];

  await promisify(execFile)(process.execPath, scriptArguments, { env: ADMIN_SDK_VARIABLES });

  expect(await findDocument('Metadata/format')).toEqual({ version: 2 });
});

test('the app reads format 1 from a project that is not migrated', async () => {
  const { services } = await openPhone(usersById['user-1']);

  expect(await services.account.getSession()).toMatchObject({ formatVersion: 1 });
});

test('refuses a newer format', async () => {
  await firestore.doc('Metadata/format').set({ version: 3 });

  await expect(migrateProject(context)).rejects.toThrow('Stored format 3 is newer than FORMAT_VERSION 2');
});

test('an interrupted migration records no format', async () => {
  await expect(migrateUntil(FORMAT_2_STEPS.at(-1).description)).rejects.toThrow('Interrupted');

  expect(await findDocument('Metadata/format')).toBeUndefined();
});

test('a rerun completes an interrupted migration', async () => {
  await expect(migrateUntil('Freezing sent quotes')).rejects.toThrow('Interrupted');

  await migrateProject(context);

  const pdfBytes = await downloadExport('exportQuotePdf', { quoteId: 'revision' }, usersById['user-1']);
  expect(listContentWords(extractPdfText(pdfBytes))).toEqual(listContentWords(pdfTexts['Quote/revision']));
});

test('a second run changes nothing, not even an edited record', async () => {
  await migrateProject(context);
  await firestore.doc('Lead/lead-1').update({ company: 'Banyan LLP', version: 2 });
  const documentsByPath = await getDocumentsByPath();

  await migrateProject(context);

  expect(await getDocumentsByPath()).toEqual(documentsByPath);
});

test('upgrades a collection of several pages', async () => {
  const tasks = Array.from({ length: 450 }, (_, index) => ({
    ...documents['Task/task-1'],
    id: `task-${index}`,
  }));
  await seedDocuments('Task', tasks);

  await migrateProject(context);

  expect((await listDocuments('Task')).filter(({ version }) => version === 1)).toHaveLength(450);
});

test('a quote gains the company of its lead, with search tokens', async () => {
  const { leadId } = documents['Quote/ordered'];
  await seedDocuments('Lead', [{ ...documents[`Lead/${leadId}`], id: leadId, company: 'Northgate' }]);

  await migrateProject(context);

  expect((await getDocumentsByPath())['Quote/ordered']).toMatchObject({
    clientCompany: 'Northgate',
    searchTokens: expect.arrayContaining(['northgate']),
  });
});
