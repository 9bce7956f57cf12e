import type { SignatureQuery } from '@noonplate/contracts';
import type { AppContext, Settings } from '../../context';
import { ApiError } from '../../errors';
import { createSignedUrl, isSignatureValid } from '../../utils/signedUrls';
import { getPhotoName, type PhotoSize } from './photoFiles';

export function getDishPhotoUrl(
  settings: Settings,
  key: string,
  size: PhotoSize,
): string {
  return `${settings.publicUrl}/photos/${getPhotoName('dishes', key, size)}`;
}

/** The caller has checked that its user may see the photo. */
export function getProofPhotoUrl(
  context: AppContext,
  key: string,
  size: PhotoSize,
): string {
  return createSignedUrl(
    context,
    `/photos/${getPhotoName('proofs', key, size)}`,
  );
}

export function verifyPhotoSignature(
  context: AppContext,
  name: string,
  query: SignatureQuery,
): void {
  if (!isSignatureValid(context, `/photos/${name}`, query))
    throw new ApiError(
      'photo_url_invalid',
      'signature is invalid or expires is in the past',
    );
}
