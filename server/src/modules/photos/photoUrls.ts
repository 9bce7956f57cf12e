import { createHmac, timingSafeEqual } from 'node:crypto';
import { getUnixTime } from 'date-fns';
import type { AppContext, Settings } from '../../context';
import { ApiError } from '../../errors';
import { getPhotoName, type PhotoSize } from './photoFiles';

// The expiry is rounded to this period, so a URL stays the same between polls and the image stays cached.
const SIGNATURE_PERIOD_SECONDS = 15 * 60;

function signPhotoName(
  settings: Settings,
  name: string,
  expires: string,
): string {
  return createHmac('sha256', settings.urlSigningSecret)
    .update(`${name}\n${expires}`)
    .digest('hex');
}

export function getDishPhotoUrl(
  settings: Settings,
  key: string,
  size: PhotoSize,
): string {
  return `${settings.publicUrl}/photos/${getPhotoName('dishes', key, size)}`;
}

/** The URL is valid for 15 to 30 minutes. The caller has checked that its user may see the photo. */
export function getProofPhotoUrl(
  { settings, clock }: AppContext,
  key: string,
  size: PhotoSize,
): string {
  const name = getPhotoName('proofs', key, size);
  const expires = String(
    (Math.floor(getUnixTime(clock.now()) / SIGNATURE_PERIOD_SECONDS) + 2) *
      SIGNATURE_PERIOD_SECONDS,
  );
  return `${settings.publicUrl}/photos/${name}?expires=${expires}&signature=${signPhotoName(settings, name, expires)}`;
}

export function verifyPhotoSignature(
  { settings, clock }: AppContext,
  name: string,
  { expires = '', signature = '' }: { expires?: string; signature?: string },
): void {
  const expected = Buffer.from(signPhotoName(settings, name, expires));
  const actual = Buffer.from(signature);
  if (
    actual.length !== expected.length ||
    !timingSafeEqual(actual, expected) ||
    Number(expires) <= getUnixTime(clock.now())
  ) {
    throw new ApiError(
      'photo_url_invalid',
      'signature is invalid or expires is in the past',
    );
  }
}
