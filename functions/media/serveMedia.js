import { HttpsError } from 'firebase-functions/https';
import { METADATA_HEADER } from '../../domain/media/attachments.js';
import { parseMediaPath } from '../../domain/media/mediaPaths.js';
import { isSuperAdmin } from '../../domain/company/roles.js';
import { createAttachment, parseAttachmentMetadata } from '../attachments/createAttachment.js';
import { detectAttachmentType, parseAttachmentFile } from '../attachments/parseAttachmentFile.js';
import { authenticateCaller } from '../requests/authenticateCaller.js';
import { convertToHttpsError } from '../requests/convertToHttpsError.js';

async function verifyBearerToken(auth, request) {
  const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    throw new HttpsError('unauthenticated', `verifyIdToken failed with code ${error.code}`);
  }
}

function canAccessMedia(caller, { ownerId }, method) {
  return ownerId === caller.id || (method === 'GET' && (ownerId === null || isSuperAdmin(caller)));
}

async function sendFile({ mediaStore, media, response }) {
  const file = await mediaStore.get(media.path);
  if (!file) throw new HttpsError('not-found', `No file exists at ${media.path}`);
  // A store need not keep content types, so its own is never sent.
  const contentType = media.contentType ?? (await detectAttachmentType(file.bytes));
  if (media.isImmutable) response.set('Cache-Control', 'private, max-age=31536000, immutable');
  // Cloud Functions limit a streamed response to 10 MB, and a buffered one to 32 MB.
  response.type(contentType ?? 'application/octet-stream').send(file.bytes);
}

async function putAttachment({ media, request, response, ...context }) {
  const id = media.path.split('/').at(-1);
  const metadata = parseAttachmentMetadata(request.get(METADATA_HEADER));
  const file = await parseAttachmentFile(request.rawBody);
  response.json(await createAttachment(context, { id, metadata, file }));
}

const HANDLERS_BY_METHOD = { GET: sendFile, PUT: putAttachment };

async function routeRequest(services, request, response) {
  const caller = await authenticateCaller(services, await verifyBearerToken(services.auth, request));
  const { method } = request;
  const path = request.path.slice(1);
  const media = parseMediaPath(path);
  if (!media) throw new HttpsError('not-found', `path ${JSON.stringify(path)} is not a media path`);
  const allowedMethods = media.isWritable ? Object.keys(HANDLERS_BY_METHOD) : ['GET'];
  if (!allowedMethods.includes(method)) {
    response.set('Allow', allowedMethods.join(', ')).sendStatus(405);
    return;
  }
  if (!canAccessMedia(caller, media, method)) {
    throw new HttpsError('permission-denied', `User ${caller.id} does not own ${path}`, {
      userMessage: 'This file belongs to someone else.',
    });
  }
  await HANDLERS_BY_METHOD[method]({ ...services, caller, media: { ...media, path }, request, response });
}

/** Handles GET /<media path>, and PUT of an attachment. The bearer token is a Firebase ID token. */
export async function serveMedia(services, request, response) {
  response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
  try {
    await routeRequest(services, request, response);
  } catch (error) {
    const httpsError = convertToHttpsError(error);
    response.status(httpsError.httpErrorCode.status).json({ error: httpsError });
  }
}
