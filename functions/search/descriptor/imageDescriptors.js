import { renderAugmentedView } from './augmentation.js';
import { decodeImage } from './decodeImage.js';
import { calculateViewDescriptor } from './viewDescriptor.js';
import { renderView, VIEW_SIZE_PX } from './renderView.js';
import { createStratifiedSamplers } from './stratifiedSampling.js';

const VIEW_COUNT = 30;
const MAX_PRODUCT_ASPECT_RATIO = 8;
// A zoom is the image's short edge divided by the view's edge.
const PRODUCT_ZOOMS = [1.05, 1.55, 2.3];
const MAX_IMAGE_COUNT = VIEW_COUNT / PRODUCT_ZOOMS.length;
const QUERY_CORNER_ZOOM = 1.4;

function decodeAtZoom(imageBuffer, zoom, maxAspectRatio) {
  return decodeImage(imageBuffer, { shortEdgePx: Math.round(zoom * VIEW_SIZE_PX), maxAspectRatio });
}

/** Returns VIEW_COUNT descriptors of augmented views, spread over the first MAX_IMAGE_COUNT images. */
export async function calculateViewDescriptors(imageBuffers) {
  if (imageBuffers.length === 0) throw new RangeError('imageBuffers must contain at least one image');
  const images = await Promise.all(
    imageBuffers
      .slice(0, MAX_IMAGE_COUNT)
      .flatMap((imageBuffer) =>
        PRODUCT_ZOOMS.map((zoom) => decodeAtZoom(imageBuffer, zoom, MAX_PRODUCT_ASPECT_RATIO)),
      ),
  );
  // A seed that differs between products shows the projection more conditions than one product's views hold.
  return createStratifiedSamplers(VIEW_COUNT, imageBuffers[0].length).map((sampleUniform, viewIndex) =>
    calculateViewDescriptor(renderAugmentedView(images[viewIndex % images.length], sampleUniform)),
  );
}

/** Returns the views of the photo's central square and of that square's four overlapping corners. */
export async function renderQueryViews(imageBuffer) {
  const [whole, zoomed] = await Promise.all(
    [1, QUERY_CORNER_ZOOM].map((zoom) => decodeAtZoom(imageBuffer, zoom, 1)),
  );
  const centers = [VIEW_SIZE_PX / 2, zoomed.width - VIEW_SIZE_PX / 2];
  const corners = centers.flatMap((centerY) =>
    centers.map((centerX) => renderView(zoomed, { centerX, centerY, stepX: 1, stepY: 1, angle: 0 })),
  );
  return [{ size: VIEW_SIZE_PX, pixels: new Uint8ClampedArray(whole.pixels) }, ...corners];
}
