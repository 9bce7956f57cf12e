import type { ZipAvailability } from '@noonplate/contracts';
import { ZIP_PATTERN } from '@noonplate/contracts/constants';

/** The five digits of a ZIP or ZIP+4, or undefined when `text` is neither. */
export function parseZip(text: string): string | undefined {
  return ZIP_PATTERN.exec(text)?.[1];
}

/** "New York, NY", or the digits of a ZIP that has no known city. */
export function formatZipLocation({
  zip,
  city,
  state,
}: ZipAvailability): string {
  return city && state ? `${city}, ${state}` : zip;
}
