import type { ZipAvailability } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { ApiError } from '../../errors';
import { findServingMetro, type MetroRecord } from './metroRepository';
import { findZipLocation, normalizeZip, type ZipLocation } from './zipTable';

export async function getZipAvailability(
  database: Database,
  zipInput: string,
): Promise<ZipAvailability> {
  const zip = normalizeZip(zipInput);
  const location = findZipLocation(zip);
  const metro = await findServingMetro(database, zip);
  return {
    zip,
    isServed: metro !== undefined,
    city: location?.city ?? null,
    state: location?.state ?? null,
    timezone: location?.timezone ?? null,
    deliveryHours: metro
      ? { start: metro.deliveryStart, end: metro.deliveryEnd }
      : null,
  };
}

export async function requireServedZip(
  database: Database,
  zipInput: string,
): Promise<{ location: ZipLocation; metro: MetroRecord }> {
  const zip = normalizeZip(zipInput);
  const location = findZipLocation(zip);
  const metro = await findServingMetro(database, zip);
  if (!location || !metro)
    throw new ApiError(
      'zip_not_served',
      `zip ${zip} is outside the service area`,
      { zip: 'not_served' },
    );
  return { location, metro };
}
