export const DEFAULT_RUNTIME = { memory: '256MiB', timeoutSeconds: 60 };
export const TRIGGER_RUNTIME = { ...DEFAULT_RUNTIME, retry: true };
// Each request holds whole files in memory, so an instance takes fewer than the default 80 at once.
// sharp decodes four images at once, and a progressive JPEG of 50 megapixels takes 300 MB.
export const MEDIA_RUNTIME = { memory: '2GiB', timeoutSeconds: 120, concurrency: 20 };
// A deck export holds several copies of up to 100 images in memory.
export const DECK_RUNTIME = { ...MEDIA_RUNTIME, concurrency: 4 };
// A search is CPU-bound, so concurrent requests on one instance delay each other.
export const SEARCH_RUNTIME = { memory: '2GiB', timeoutSeconds: 60, concurrency: 4 };
export const REFIT_RUNTIME = { memory: '4GiB', timeoutSeconds: 540, concurrency: 1, retry: true };
