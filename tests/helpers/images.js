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

export async function readImageProperties({ bytes }) {
  const { format, width, height } = await sharp(bytes).metadata();
  return { format, width, height };
}
