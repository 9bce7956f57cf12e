import { createHmac } from 'node:crypto';
import type { AppContext } from '../../context';

/** Codes, phone numbers and IP addresses have so few values that an unkeyed hash could be reversed by enumeration. */
export function computeKeyedHash(
  { settings }: AppContext,
  ...parts: string[]
): Buffer {
  return createHmac('sha256', settings.urlSigningSecret)
    .update(JSON.stringify(parts))
    .digest();
}
