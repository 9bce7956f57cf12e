import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { NamedZip } from '@noonplate/contracts';
import { once } from 'es-toolkit';
import { computeDistanceMeters, type Coordinates } from '../../utils/geo';

export interface ZipLocation extends Coordinates {
  zip: string;
  city: string;
  state: string;
  timezone: string;
}

type ZipRow = [
  zip: string,
  city: string,
  state: string,
  lat: number,
  lng: number,
  timezone: string,
];

const loadZipTable = once((): Map<string, ZipLocation> => {
  const path = createRequire(import.meta.url).resolve('#data/zips.json');
  const rows = JSON.parse(readFileSync(path, 'utf8')) as ZipRow[];
  return new Map(
    rows.map(([zip, city, state, lat, lng, timezone]) => [
      zip,
      { zip, city, state, lat, lng, timezone },
    ]),
  );
});

/** `zipInput` must match ZIP_PATTERN. */
export function normalizeZip(zipInput: string): string {
  return zipInput.trim().slice(0, 5);
}

export function findZipLocation(zip: string): ZipLocation | undefined {
  return loadZipTable().get(zip);
}

export function listZipsWithin(
  center: Coordinates,
  radiusMeters: number,
): ZipLocation[] {
  return [...loadZipTable().values()].filter(
    location => computeDistanceMeters(center, location) <= radiusMeters,
  );
}

export function toNamedZip(zip: string): NamedZip {
  const location = findZipLocation(zip);
  return {
    zip,
    locationName: location ? `${location.city}, ${location.state}` : null,
  };
}

export function formatZipArea(zip: string): string {
  return `${toNamedZip(zip).locationName ?? 'ZIP code'} ${zip}`;
}
