import { onRequest } from 'firebase-functions/https';
import { MEDIA_RUNTIME } from '../requests/runtimeOptions.js';
import { serveMedia } from './serveMedia.js';

export function createMediaFunctions(services) {
  return {
    serveMedia: onRequest({ ...MEDIA_RUNTIME, cors: true }, (request, response) =>
      serveMedia(services, request, response),
    ),
  };
}
