import sharp from 'sharp';
import { InvalidFieldsException } from '../common/exceptions';

const THUMBNAIL_SIZE_PX = 320;

export const THUMBNAIL_MIME_TYPE = 'image/jpeg';

// Each file is read once, so the cache would only hold memory and file descriptors.
sharp.cache(false);

/** Re-encodes the image upright. sharp writes no metadata by default, which drops GPS data. */
export async function processImage(
  filePath: string,
): Promise<{ original: Buffer; thumbnail: Buffer }> {
  const image = sharp(filePath, { autoOrient: true, failOn: 'error' });
  try {
    return {
      original: await image.clone().toBuffer(),
      thumbnail: await image
        .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX)
        .flatten({ background: 'white' })
        .jpeg()
        .toBuffer(),
    };
  } catch {
    throw new InvalidFieldsException({ file: 'This image is damaged and cannot be read' });
  }
}
