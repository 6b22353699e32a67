/** Where the functions are deployed, and so where the app calls them, unless a project configures another. */
export const DEFAULT_FUNCTIONS_REGION = 'us-central1';
