import { FUNCTIONS_REGION } from '../domain/common/functionsRegion.js';

const PROJECT_ID_PATTERN = /^[a-z][a-z0-9-]{4,28}[a-z0-9]$/;

/** Validates the build's settings. Every address derives from projectId, so none can be plain HTTP. */
export function parseConfig({ apiKey, projectId }) {
  if (!apiKey) throw new Error('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
  if (!PROJECT_ID_PATTERN.test(projectId ?? '')) {
    throw new Error(`EXPO_PUBLIC_FIREBASE_PROJECT_ID must be a Firebase project ID; received ${projectId}`);
  }

  return {
    firebaseOptions: { apiKey, projectId },
    functionsOrigin: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  };
}
