// sharp is a native addon, so these functions load in plain Node through backend.js.
import sharp from 'sharp';

async function renderBitmap(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channels: info.channels };
}

/** Applies the EXIF orientation, as both platforms' decoders do. */
export function decodeBitmap(filePath) {
  return renderBitmap(sharp(filePath).autoOrient());
}

export function resizeBitmap({ pixels, ...raw }, size) {
  return renderBitmap(sharp(pixels, { raw }).resize(size));
}

export function cropBitmap({ pixels, ...raw }, { originX, originY, width, height }) {
  return renderBitmap(sharp(pixels, { raw }).extract({ left: originX, top: originY, width, height }));
}

export function encodeBitmap({ pixels, ...raw }, format) {
  return sharp(pixels, { raw }).toFormat(format).toBuffer();
}
