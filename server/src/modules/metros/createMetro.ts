import type { NewMetroRequest, ServiceArea } from '@noonplate/contracts';
import type { Transaction } from '../../database/transaction';
import { createFieldError } from '../../errors';
import { METERS_PER_MILE } from '../../utils/geo';
import {
  getMetro,
  insertMetro,
  insertServiceZips,
  type MetroRecord,
} from './metroRepository';
import {
  findZipLocation,
  listZipsWithin,
  normalizeZip,
  type ZipLocation,
} from './zipTable';

export function resolveServiceArea({ kitchenZip, radiusMiles }: ServiceArea): {
  kitchen: ZipLocation;
  zips: string[];
} {
  const kitchen = findZipLocation(normalizeZip(kitchenZip));
  if (!kitchen)
    throw createFieldError(
      'kitchenZip',
      'unknown',
      `must be a US ZIP code, received ${kitchenZip}`,
    );
  const locations = listZipsWithin(kitchen, radiusMiles * METERS_PER_MILE);
  return { kitchen, zips: locations.map(location => location.zip) };
}

export async function createMetro(
  transaction: Transaction,
  { name, ...area }: NewMetroRequest,
): Promise<MetroRecord> {
  const { kitchen, zips } = resolveServiceArea(area);
  const metroId = await insertMetro(transaction, {
    name,
    kitchenZip: kitchen.zip,
    timezone: kitchen.timezone,
    kitchenLat: kitchen.lat,
    kitchenLng: kitchen.lng,
  });
  await insertServiceZips(transaction, metroId, zips);
  return getMetro(transaction, metroId);
}
