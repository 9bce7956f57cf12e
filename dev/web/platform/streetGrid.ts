import type { Coordinates } from '@/platform/types';

/** A position in blocks. A street runs along every integer `x` and every integer `y`. */
export interface GridPoint {
  x: number;
  y: number;
}

export const BLOCK_METERS = { x: 168, y: 124 };
export const GRID_ANGLE_DEGREES = 20;

const ORIGIN: Coordinates = { lat: 40.75, lng: -73.99 };
const METERS_PER_DEGREE = 111_320;
const LONGITUDE_SCALE = Math.cos((ORIGIN.lat * Math.PI) / 180);

// An equirectangular projection around ORIGIN, with y pointing south as on a screen.
const GRID_TO_DEGREES = new DOMMatrix()
  .translate(ORIGIN.lng, ORIGIN.lat)
  .scale(1 / (METERS_PER_DEGREE * LONGITUDE_SCALE), -1 / METERS_PER_DEGREE)
  .rotate(GRID_ANGLE_DEGREES)
  .scale(BLOCK_METERS.x, BLOCK_METERS.y);

export function toGridPoint({ lat, lng }: Coordinates): GridPoint {
  return GRID_TO_DEGREES.inverse().transformPoint({ x: lng, y: lat });
}

export function toCoordinates(point: GridPoint): Coordinates {
  const { x, y } = GRID_TO_DEGREES.transformPoint(point);
  return { lat: y, lng: x };
}
