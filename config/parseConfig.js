import { DEFAULT_FUNCTIONS_REGION } from '../domain/common/functionsRegion.js';

const PROJECT_ID_PATTERN = /^[a-z][a-z0-9-]{4,28}[a-z0-9]$/;
const REGION_PATTERN = /^[a-z]+-[a-z]+\d+$/;

/** Validates the build's settings. Every address derives from projectId and region, so none can be plain HTTP. */
export function parseConfig({ apiKey, projectId, region }) {
  if (!apiKey) throw new Error('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
  if (!PROJECT_ID_PATTERN.test(projectId ?? '')) {
    throw new Error(`EXPO_PUBLIC_FIREBASE_PROJECT_ID must be a Firebase project ID; received ${projectId}`);
  }
  const functionsRegion = region || DEFAULT_FUNCTIONS_REGION;
  if (!REGION_PATTERN.test(functionsRegion)) {
    throw new Error(`EXPO_PUBLIC_FUNCTIONS_REGION must be a region such as asia-south1; received ${region}`);
  }

  return {
    firebaseOptions: { apiKey, projectId },
    functionsRegion,
    functionsOrigin: `https://${functionsRegion}-${projectId}.cloudfunctions.net`,
  };
}
