// An element is a box { x, y, width, height } with a type: 'rectangle', 'image' or 'text'.
import { COLORS } from '../../documents/styles.js';

const HAIRLINE_WIDTH = 0.75;

export function getBottom({ y, height }) {
  return y + height;
}

export function insetBox({ x, y, width, height }, inset) {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

/** Returns the largest box with the aspect ratio of image that is centred in bounds. */
export function fitImageBox(image, bounds) {
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}

export function buildRectangle(color, box) {
  return { type: 'rectangle', color, ...box };
}

export function buildRule({ x, width }, y) {
  return buildRectangle(COLORS.border, { x, y, width, height: HAIRLINE_WIDTH });
}

/** The image covers box. It is cropped around its centre, and never stretched. */
export function buildImage(image, altText, box) {
  return { type: 'image', image, altText, ...box };
}

/** The outline keeps a near-white tile visible. */
export function buildOutline(box) {
  return buildRectangle(COLORS.border, insetBox(box, -HAIRLINE_WIDTH));
}

export function buildOutlinedImage(image, altText, box) {
  return [buildOutline(box), buildImage(image, altText, box)];
}
