const DEFAULT_APPLICATION_ID = 'com.tilecase.app';
// Valid on both platforms: iOS forbids underscores, and Android hyphens.
const APPLICATION_ID_PATTERN = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i;

export function parseApplicationId(value) {
  const applicationId = value || DEFAULT_APPLICATION_ID;
  if (!APPLICATION_ID_PATTERN.test(applicationId)) {
    throw new Error(
      `APPLICATION_ID must be dot-separated alphanumeric names, such as com.example.sales; received ${value}`,
    );
  }
  return applicationId;
}
