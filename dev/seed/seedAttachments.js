import { readFile } from 'node:fs/promises';
import { buildAttachmentPath } from '../../domain/media/mediaPaths.js';
import { storeAttachmentFile } from '../../functions/attachments/attachmentFiles.js';
import { listTileImages } from '../tiles/tileImageCache.js';
import { DEMO_PRODUCTS } from './demoProducts.js';
import { getRelativeDateTime } from './relativeDates.js';
import { writeDocuments } from './writeDocuments.js';

const FLOOR_PLAN_URL = new URL('./floorPlan.pdf', import.meta.url);
const LEAD_ID = 'banyan';
const SITE_VISIT_ID = 'banyan-activity-1';
const SITE_PHOTOS = [
  { id: 'banyan-photo-1', productId: 'concrete-ash', fileName: 'Living room screed.jpg', time: '11:40' },
  { id: 'banyan-photo-2', productId: 'crema-marfil', fileName: 'Existing hall floor.jpg', time: '11:45' },
];

async function buildSitePhoto({ productId, time, ...fields }) {
  const { imageSpecs } = DEMO_PRODUCTS.find(({ id }) => id === productId);
  const [bytes] = await listTileImages(imageSpecs);
  return {
    ...fields,
    parentType: 'activity',
    parentId: SITE_VISIT_ID,
    kind: 'image',
    uploadedAt: getRelativeDateTime(-1, time),
    file: { bytes, contentType: 'image/jpeg' },
  };
}

async function buildFloorPlan() {
  return {
    id: 'banyan-floor-plan',
    parentType: 'lead',
    parentId: LEAD_ID,
    kind: 'document',
    fileName: 'Ground floor plan.pdf',
    uploadedAt: getRelativeDateTime(-10, '10:20'),
    file: { bytes: await readFile(FLOOR_PLAN_URL), contentType: 'application/pdf' },
  };
}

export async function seedAttachments({ firestore, mediaStore }, leads) {
  const { ownerId } = leads.find(({ id }) => id === LEAD_ID);
  const uploads = await Promise.all([buildFloorPlan(), ...SITE_PHOTOS.map(buildSitePhoto)]);
  const attachments = await Promise.all(
    uploads.map(async ({ file, ...fields }) => {
      const { url } = await storeAttachmentFile(mediaStore, file, buildAttachmentPath(ownerId, fields.id));
      return { ...fields, ownerId, leadId: LEAD_ID, url, sizeBytes: file.bytes.length };
    }),
  );
  await writeDocuments(firestore, 'Attachment', attachments);
}
