// The emulators run dev/functions, so only these tests load the production entry.
import { readFileSync } from 'node:fs';
import { createFunctions } from '../../functions/createFunctions.js';
import * as productionEntry from '../../functions/index.js';
import { mediaStore } from '../helpers/backend.js';

// The Firebase CLI deploys what each function's __endpoint describes.
const endpointsByName = Object.fromEntries(
  Object.entries(productionEntry).map(([name, cloudFunction]) => [name, cloudFunction.__endpoint]),
);

const TRIGGER_ROWS = [
  ['recordSentQuote', 'Quote/{quoteId}', 'updated'],
  ['refitSearchIndex', 'SearchRefitRequest/{refitId}', 'created'],
  ['removeAttachmentFiles', 'Deletion/{deletionId}', 'created'],
  ['removeDeckExports', 'Deck/{deckId}', 'deleted'],
  ['removeQuotePdf', 'Quote/{quoteId}', 'deleted'],
];

describe('the production entry', () => {
  test('exports every registered function', () => {
    const registeredNames = Object.keys(createFunctions({ mediaStore }));

    expect(Object.keys(productionEntry).sort()).toEqual(registeredNames.sort());
  });

  test('has no trigger other than those in TRIGGER_ROWS', () => {
    const triggerNames = Object.keys(endpointsByName).filter((name) => endpointsByName[name].eventTrigger);

    expect(triggerNames.sort()).toEqual(TRIGGER_ROWS.map(([name]) => name));
  });

  test.each(TRIGGER_ROWS)('runs %s, with retries, when %s is %s', (name, document, eventName) => {
    expect(endpointsByName[name].eventTrigger).toMatchObject({
      eventType: `google.cloud.firestore.document.v1.${eventName}`,
      eventFilters: { database: '(default)' },
      eventFilterPathPatterns: { document },
      retry: true,
    });
  });

  test.each(Object.keys(endpointsByName))('deploys %s with the project parameters and the secret', (name) => {
    expect(endpointsByName[name]).toMatchObject({
      platform: 'gcfv2',
      region: { name: 'FUNCTIONS_REGION', options: { default: 'us-central1' } },
      maxInstances: { name: 'MAX_INSTANCES', options: { default: 5 } },
      secretEnvironmentVariables: [{ key: 'MEDIA_STORE_AUTHORIZATION' }],
    });
  });
});

// domain/ resolves the root's packages in tests, and the workspace's once deployed.
test('the root and the functions workspace pin the same version of each shared package', () => {
  const rootManifest = JSON.parse(readFileSync('package.json', 'utf8'));
  const { dependencies } = JSON.parse(readFileSync('functions/package.json', 'utf8'));
  const rootEntries = Object.entries({ ...rootManifest.dependencies, ...rootManifest.devDependencies });

  const sharedEntries = rootEntries.filter(([packageName]) => packageName in dependencies);

  expect(dependencies).toMatchObject(Object.fromEntries(sharedEntries));
});
