export const DEFAULT_RUNTIME = { memory: '256MiB', timeoutSeconds: 60 };
// A failed event is delivered again, so every trigger's handler is idempotent.
export const TRIGGER_RUNTIME = { ...DEFAULT_RUNTIME, retry: true };
// Each request holds whole files in memory, so an instance takes fewer than the default 80 at once.
// sharp decodes four images at once, and a progressive JPEG of 50 megapixels takes 300 MB.
export const MEDIA_RUNTIME = { memory: '2GiB', timeoutSeconds: 120, concurrency: 20 };
// A request holds the whole catalogue, a whole price list or a decoded image in memory.
export const ADMIN_RUNTIME = { ...MEDIA_RUNTIME, concurrency: 4 };
