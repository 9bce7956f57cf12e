import { randomBytes } from 'node:crypto';
import { LIMITS } from '@noonplate/contracts';
import sharp from 'sharp';
import { ApiError, requireFound } from '../../errors';
import type { PhotoStore } from '../../providers/types';

type PhotoCollection = 'dishes' | 'proofs';
export type PhotoSize = keyof typeof MAX_EDGE_PIXELS;

const MAX_EDGE_PIXELS = { full: 1400, thumbnail: 480 };
const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// Each image is decoded once, and each libvips thread holds its own allocator arena.
sharp.cache(false);
sharp.concurrency(1);

export function getPhotoName(
  collection: PhotoCollection,
  key: string,
  size: PhotoSize,
): string {
  return `${collection}/${key}-${size}.jpg`;
}

/** Applies the EXIF orientation. sharp writes no metadata unless asked to. */
async function encodePhoto(content: Buffer, size: PhotoSize): Promise<Buffer> {
  try {
    const image = sharp(content, {
      limitInputPixels: LIMITS.photoPixels,
      autoOrient: true,
    });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format))
      throw new Error(`format ${format} is not accepted`);
    const edge = MAX_EDGE_PIXELS[size];
    return await image
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch {
    throw new ApiError(
      'invalid_image',
      `photo must be a JPEG, PNG or WebP image of at most ${String(LIMITS.photoPixels)} pixels`,
      { photo: 'invalid' },
    );
  }
}

/** Stores every size of a photo and returns its key. */
export async function storePhoto(
  photoStore: PhotoStore,
  collection: PhotoCollection,
  content: Buffer,
): Promise<string> {
  const key = randomBytes(16).toString('hex');
  const fullImage = await encodePhoto(content, 'full');
  await photoStore.write(getPhotoName(collection, key, 'full'), fullImage);
  await photoStore.write(
    getPhotoName(collection, key, 'thumbnail'),
    await encodePhoto(fullImage, 'thumbnail'),
  );
  return key;
}

export async function readPhoto(
  photoStore: PhotoStore,
  name: string,
): Promise<Buffer> {
  return requireFound(await photoStore.read(name), `photo ${name}`);
}

export async function removePhoto(
  photoStore: PhotoStore,
  collection: PhotoCollection,
  key: string,
): Promise<void> {
  await Promise.all(
    PHOTO_SIZES.map(size =>
      photoStore.remove(getPhotoName(collection, key, size)),
    ),
  );
}
