import { buildLogoPath } from '../../domain/media/mediaPaths.js';
import { calculateContentHash, convertImage, limitLongEdge } from '../media/images.js';
import { parsePhoto } from '../media/parsePhoto.js';

const LONG_EDGE_PX = 480;

/** Stores the logo as a PNG, which keeps transparency and which pdfkit can embed. Returns its URL. */
export async function saveCompanyLogo({ mediaStore }, imageBytes) {
  const bytes = await convertImage(imageBytes, (image) => limitLongEdge(image, LONG_EDGE_PX).png());
  const logoPath = buildLogoPath(calculateContentHash(bytes));
  const { url } = await mediaStore.put({ bytes, contentType: 'image/png' }, logoPath);
  return url;
}

/** Returns { logoUrl } for saveCompanySettings. The same image always gets the same logoUrl. */
export async function uploadCompanyLogo(context, { imageBase64 }) {
  return { logoUrl: await saveCompanyLogo(context, await parsePhoto(imageBase64)) };
}
