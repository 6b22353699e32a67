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

/** Like Android's Bitmap.createScaledBitmap: bilinear interpolation, with no low-pass filter. */
export function resampleBitmap({ pixels, ...source }, { width, height }) {
  const { channels } = source;
  const columns = listSamplePositions(source.width, width);
  const output = Buffer.alloc(width * height * channels);
  const getSample = (x, y, channel) => pixels[(y * source.width + x) * channels + channel];
  const sampleRow = (y, { lowerIndex, upperIndex, weight }, channel) =>
    interpolateSamples(getSample(lowerIndex, y, channel), getSample(upperIndex, y, channel), weight);
  let outputIndex = 0;
  for (const row of listSamplePositions(source.height, height)) {
    for (const column of columns) {
      for (let channel = 0; channel < channels; channel += 1) {
        const lowerSample = sampleRow(row.lowerIndex, column, channel);
        const upperSample = sampleRow(row.upperIndex, column, channel);
        output[outputIndex] = Math.round(interpolateSamples(lowerSample, upperSample, row.weight));
        outputIndex += 1;
      }
    }
  }
  return { pixels: output, width, height, channels };
}

function listSamplePositions(sourceLength, length) {
  return Array.from({ length }, (_, index) => {
    const position = ((index + 0.5) * sourceLength) / length - 0.5;
    return { lowerIndex: Math.floor(position), upperIndex: Math.ceil(position), weight: position % 1 };
  });
}

function interpolateSamples(lowerSample, upperSample, weight) {
  return lowerSample * (1 - weight) + upperSample * weight;
}

export function cropBitmap({ pixels, ...raw }, { originX, originY, width, height }) {
  return renderBitmap(sharp(pixels, { raw }).extract({ left: originX, top: originY, width, height }));
}

export function encodeBitmap({ pixels, ...raw }, format) {
  return sharp(pixels, { raw }).toFormat(format).toBuffer();
}
