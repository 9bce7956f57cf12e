import { createHmac, timingSafeEqual } from 'node:crypto';
import type { SignatureQuery } from '@noonplate/contracts';
import { getUnixTime } from 'date-fns';
import type { AppContext, Settings } from '../context';

// The expiry is rounded to this period, so a URL stays the same between polls and its content stays cached.
const SIGNATURE_PERIOD_SECONDS = 15 * 60;

function signPath(settings: Settings, path: string, expires: string): string {
  return createHmac('sha256', settings.urlSigningSecret)
    .update(`${path}\n${expires}`)
    .digest('hex');
}

/** The URL is valid for 15 to 30 minutes. The caller has checked that its user may read `path`. */
export function createSignedUrl(
  { settings, clock }: AppContext,
  path: string,
): string {
  const expires = String(
    (Math.floor(getUnixTime(clock.now()) / SIGNATURE_PERIOD_SECONDS) + 2) *
      SIGNATURE_PERIOD_SECONDS,
  );
  return `${settings.publicUrl}${path}?expires=${expires}&signature=${signPath(settings, path, expires)}`;
}

export function isSignatureValid(
  { settings, clock }: AppContext,
  path: string,
  { expires = '', signature = '' }: SignatureQuery,
): boolean {
  const expected = Buffer.from(signPath(settings, path, expires));
  const actual = Buffer.from(signature);
  return (
    actual.length === expected.length &&
    timingSafeEqual(actual, expected) &&
    Number(expires) > getUnixTime(clock.now())
  );
}
