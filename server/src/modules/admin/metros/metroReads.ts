import {
  LIMITS,
  type MetroDetail,
  type Page,
  type PageQuery,
  type PreviewedZip,
  type ServiceArea,
  type ServiceAreaPreview,
  type WaitlistDemand,
  type ZipListPreview,
  type ZipListRequest,
} from '@noonplate/contracts';
import { minBy } from 'es-toolkit';
import type { Database } from '../../../database/connection';
import { mapPage } from '../../../database/pagination';
import {
  computeDistanceMeters,
  type Coordinates,
  METERS_PER_MILE,
} from '../../../utils/geo';
import { resolveServiceArea } from '../../metros/createMetro';
import {
  getMetro,
  getMetrosByZip,
  listMetroRecords,
  listServiceZips,
  type MetroRecord,
} from '../../metros/metroRepository';
import { findZipLocation, toNamedZip } from '../../metros/zipTable';
import {
  countWaitingPeople,
  listWaitlistDemand,
} from '../../waitlist/waitlistRepository';
import { type AddressTotals, getAddressTotals } from './metroReadRepository';
import { parseZipList } from './parseZipList';

export async function getMetroSettings(
  database: Database,
  metroId: string,
): Promise<Omit<MetroDetail, keyof AddressTotals>> {
  const metro = await getMetro(database, metroId);
  const zips = await listServiceZips(database, metroId);
  return {
    ...metro,
    zips: zips.map(toNamedZip),
    zipCount: zips.length,
    waitingCount: await countWaitingPeople(database, zips),
  };
}

export async function getMetroAddressTotals(
  database: Database,
  metroId: string,
): Promise<AddressTotals> {
  const zips = await listServiceZips(database, metroId);
  return getAddressTotals(database, metroId, zips);
}

export async function getMetroDetail(
  database: Database,
  metroId: string,
): Promise<MetroDetail> {
  return {
    ...(await getMetroSettings(database, metroId)),
    ...(await getMetroAddressTotals(database, metroId)),
  };
}

export async function previewServiceArea(
  database: Database,
  area: ServiceArea,
): Promise<ServiceAreaPreview> {
  const { kitchen, zips } = resolveServiceArea(area);
  const metrosByZip = await getMetrosByZip(database, zips);
  const availableZips = zips.filter(zip => !metrosByZip.has(zip));
  return {
    locationName: toNamedZip(kitchen.zip).locationName,
    zipCount: availableZips.length,
    takenZipCount: metrosByZip.size,
    waitingCount: await countWaitingPeople(database, availableZips),
  };
}

function computeKitchenMiles(
  { kitchenLat: lat, kitchenLng: lng }: MetroRecord,
  location: Coordinates,
): number {
  return computeDistanceMeters(location, { lat, lng }) / METERS_PER_MILE;
}

function findNearestMetro(
  metros: MetroRecord[],
  zip: string,
): WaitlistDemand['nearestMetro'] {
  const location = findZipLocation(zip);
  const metro =
    location &&
    minBy(metros, candidate => computeKitchenMiles(candidate, location));
  if (!metro) return null;
  const distanceMiles = Math.ceil(computeKitchenMiles(metro, location));
  return distanceMiles > LIMITS.radiusMiles.max
    ? null
    : { id: metro.id, name: metro.name, distanceMiles };
}

export async function listWaitlistedZips(
  database: Database,
  query: PageQuery,
): Promise<Page<WaitlistDemand>> {
  const metros = (await listMetroRecords(database)).filter(
    metro => metro.isActive,
  );
  return mapPage(await listWaitlistDemand(database, query), demand => ({
    ...demand,
    nearestMetro: findNearestMetro(metros, demand.zip),
  }));
}

function getZipStatus(
  metro: MetroRecord,
  zip: string,
  ownerId: string | undefined,
): PreviewedZip['status'] {
  if (ownerId) return ownerId === metro.id ? 'served' : 'other_metro';
  const location = findZipLocation(zip);
  if (!location) return 'unknown';
  return computeKitchenMiles(metro, location) > LIMITS.radiusMiles.max
    ? 'too_far'
    : 'available';
}

export async function classifyZips(
  database: Database,
  metro: MetroRecord,
  zips: string[],
): Promise<PreviewedZip[]> {
  const metrosByZip = await getMetrosByZip(database, zips);
  return zips.map(zip => {
    const owner = metrosByZip.get(zip);
    return {
      ...toNamedZip(zip),
      status: getZipStatus(metro, zip, owner?.id),
      metroName: owner?.name ?? null,
    };
  });
}

export function filterZips(
  items: PreviewedZip[],
  status: PreviewedZip['status'],
): string[] {
  return items.filter(item => item.status === status).map(item => item.zip);
}

export async function previewZipList(
  database: Database,
  metroId: string,
  request: ZipListRequest,
): Promise<ZipListPreview> {
  const metro = await getMetro(database, metroId);
  const { zips, ...list } = parseZipList(request);
  const items = await classifyZips(database, metro, zips);
  const { customerCount } = await getAddressTotals(
    database,
    metroId,
    filterZips(items, 'served'),
  );
  return {
    ...list,
    items,
    customerCount,
    waitingCount: await countWaitingPeople(
      database,
      filterZips(items, 'available'),
    ),
  };
}
