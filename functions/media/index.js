import { onRequest } from 'firebase-functions/https';
import { MEDIA_RUNTIME } from '../requests/runtimeOptions.js';
import { serveMedia } from './serveMedia.js';

// The timeout includes the transfer, and 20 MB takes 28 minutes at 100 kbit/s.
const TRANSFER_TIMEOUT_SECONDS = 1800;

export function createMediaFunctions(services) {
  return {
    serveMedia: onRequest(
      { ...MEDIA_RUNTIME, timeoutSeconds: TRANSFER_TIMEOUT_SECONDS, cors: true },
      (request, response) => serveMedia(services, request, response),
    ),
  };
}
