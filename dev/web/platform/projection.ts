import type { Coordinates } from '@/platform/types';

const METERS_PER_DEGREE = 111_320;

/** Equirectangular offset of `position` from `origin`, which is accurate at city scale. */
export function computeOffsetMeters(
  origin: Coordinates,
  position: Coordinates,
): { east: number; north: number } {
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  return {
    east: (position.lng - origin.lng) * METERS_PER_DEGREE * longitudeScale,
    north: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}
