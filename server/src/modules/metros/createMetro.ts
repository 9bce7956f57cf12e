import type { Transaction } from '../../database/transaction';
import { createFieldError } from '../../errors';
import { METERS_PER_MILE } from '../../utils/geo';
import {
  getMetro,
  insertMetro,
  insertServiceZips,
  type MetroRecord,
} from './metroRepository';
import { findZipLocation, listZipsWithin } from './zipTable';

interface NewMetro {
  name: string;
  kitchenZip: string;
  radiusMiles: number;
}

export async function createMetro(
  transaction: Transaction,
  { name, kitchenZip, radiusMiles }: NewMetro,
): Promise<MetroRecord> {
  const kitchen = findZipLocation(kitchenZip);
  if (!kitchen)
    throw createFieldError(
      'kitchenZip',
      'unknown',
      `must be a US ZIP code, received ${kitchenZip}`,
    );
  const metroId = await insertMetro(transaction, {
    name,
    kitchenZip,
    timezone: kitchen.timezone,
    kitchenLat: kitchen.lat,
    kitchenLng: kitchen.lng,
  });
  const locations = listZipsWithin(kitchen, radiusMiles * METERS_PER_MILE);
  await insertServiceZips(
    transaction,
    metroId,
    locations.map(location => location.zip),
  );
  return getMetro(transaction, metroId);
}
