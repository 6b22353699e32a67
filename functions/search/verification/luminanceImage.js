import sharp from 'sharp';

const KERNEL_RADIUS_SIGMAS = 2.5;
const BLOCK_LENGTH = 4;

/** Returns { data, width, height } of about pixelCount pixels, so that a narrow plank keeps its detail. */
export async function decodeLuminance(imageBuffer, pixelCount) {
  const source = sharp(imageBuffer).autoOrient();
  const { width, height } = (await source.metadata()).autoOrient;
  const scale = Math.sqrt(pixelCount / (width * height));
  const { data, info } = await source
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Float32Array(data), width: info.width, height: info.height };
}

function createGaussianKernel(sigma) {
  const radius = Math.ceil(KERNEL_RADIUS_SIGMAS * sigma);
  const weights = Float64Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-0.5 * ((index - radius) / sigma) ** 2),
  );
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / weightSum);
}

/** Filters BLOCK_LENGTH pixels at once, which halves the time that most of keypoint detection takes. */
function convolveRow(paddedRow, kernel, output, outputStride) {
  for (let x = 0; x + kernel.length + BLOCK_LENGTH <= paddedRow.length; x += BLOCK_LENGTH) {
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    for (let offset = 0; offset < kernel.length; offset += 1) {
      const weight = kernel[offset];
      sum0 += weight * paddedRow[x + offset];
      sum1 += weight * paddedRow[x + offset + 1];
      sum2 += weight * paddedRow[x + offset + 2];
      sum3 += weight * paddedRow[x + offset + 3];
    }
    output[x * outputStride] = sum0;
    output[(x + 1) * outputStride] = sum1;
    output[(x + 2) * outputStride] = sum2;
    output[(x + 3) * outputStride] = sum3;
  }
}

/** The result is transposed, so a second call filters the columns. */
function convolveRowsAndTranspose({ data, width, height }, kernel) {
  const radius = Math.floor(kernel.length / 2);
  // A row's last block may extend past width.
  const output = new Float32Array((width + BLOCK_LENGTH) * height);
  const paddedRow = new Float64Array(width + BLOCK_LENGTH + 2 * radius);
  for (let y = 0; y < height; y += 1) {
    const row = data.subarray(y * width, (y + 1) * width);
    paddedRow
      .fill(row[0], 0, radius)
      .fill(row[width - 1], radius + width)
      .set(row, radius);
    convolveRow(paddedRow, kernel, output.subarray(y), height);
  }
  return { data: output.subarray(0, data.length), width: height, height: width };
}

export function blurImage(image, sigma) {
  const kernel = createGaussianKernel(sigma);
  return convolveRowsAndTranspose(convolveRowsAndTranspose(image, kernel), kernel);
}

/** Keeps every second row and column. image must already be blurred, or the result aliases. */
export function downsampleImage(image) {
  const width = Math.floor(image.width / 2);
  const height = Math.floor(image.height / 2);
  const data = new Float32Array(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) data[y * width + x] = image.data[2 * y * image.width + 2 * x];
  }
  return { data, width, height };
}

export function subtractImages(minuend, subtrahend) {
  const data = new Float32Array(minuend.data.length);
  for (let index = 0; index < data.length; index += 1) {
    data[index] = minuend.data[index] - subtrahend.data[index];
  }
  return { data, width: minuend.width, height: minuend.height };
}

/** Interpolates bilinearly. A position outside the image takes the nearest edge value. */
export function sampleImage({ data, width, height }, x, y) {
  const clampedX = Math.min(Math.max(x, 0), width - 1);
  const clampedY = Math.min(Math.max(y, 0), height - 1);
  const column = Math.min(Math.floor(clampedX), width - 2);
  const row = Math.min(Math.floor(clampedY), height - 2);
  const index = row * width + column;
  const top = data[index] + (data[index + 1] - data[index]) * (clampedX - column);
  const bottom = data[index + width] + (data[index + width + 1] - data[index + width]) * (clampedX - column);
  return top + (bottom - top) * (clampedY - row);
}
