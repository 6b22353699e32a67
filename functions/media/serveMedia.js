import { HttpsError } from 'firebase-functions/https';
import { parseMediaPath } from '../../domain/mediaPaths.js';
import { isSuperAdmin } from '../../domain/roles.js';
import { authenticateCaller } from '../requests/authenticateCaller.js';
import { convertToHttpsError } from '../requests/convertToHttpsError.js';

async function verifyBearerToken(auth, request) {
  const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    throw new HttpsError('unauthenticated', `The bearer token was refused: ${error.code}`);
  }
}

async function getReadableFile({ mediaStore, caller }, mediaPath) {
  const media = parseMediaPath(mediaPath);
  if (!media) throw new HttpsError('not-found', 'The request path is not a media path');
  if (media.ownerId !== null && media.ownerId !== caller.id && !isSuperAdmin(caller)) {
    throw new HttpsError('permission-denied', `User ${caller.id} does not own ${mediaPath}`);
  }
  const file = await mediaStore.get(mediaPath);
  if (!file) throw new HttpsError('not-found', `No file exists at ${mediaPath}`);
  return { ...media, bytes: file.bytes };
}

/** Handles GET /<media path> with a Firebase ID token as the bearer token. */
export async function serveMedia(services, request, response) {
  response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
  if (request.method !== 'GET') {
    response.set('Allow', 'GET').sendStatus(405);
    return;
  }
  try {
    const caller = await authenticateCaller(services, await verifyBearerToken(services.auth, request));
    const file = await getReadableFile({ ...services, caller }, request.path.slice(1));
    if (file.isImmutable) response.set('Cache-Control', 'private, max-age=31536000, immutable');
    // Cloud Functions limit a streamed response to 10 MB, and a buffered one to 32 MB.
    response.type(file.contentType).send(file.bytes);
  } catch (error) {
    const httpsError = convertToHttpsError(error);
    response.status(httpsError.httpErrorCode.status).json({ error: httpsError });
  }
}
