import sharp from 'sharp';

/** Returns the bytes of a one-colour image. orientation is the EXIF tag. */
export function createImage({
  width = 600,
  height = 600,
  color = '#c8b8a0',
  format = 'jpeg',
  orientation = 1,
} = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return image.withMetadata({ orientation }).toFormat(format).toBuffer();
}

export async function getImageProperties({ bytes }) {
  const { format, width, height } = await sharp(bytes).metadata();
  return { format, width, height };
}

/** Returns a 2000 px JPEG whose grain is coarse enough to survive downscaling, so it compresses badly. */
export async function createNoisyPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const grain = await sharp({ create: { width: 1000, height: 1000, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  return sharp(grain).resize(2000).jpeg({ quality: 85 }).toBuffer();
}
