export interface Coordinates {
  lat: number;
  lng: number;
}

export const METERS_PER_MILE = 1609.344;
const METERS_PER_DEGREE = 111_195;

function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Equirectangular approximation; its error is below 0.1% within a metro. */
export function computeDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  const longitudeDegrees =
    (to.lng - from.lng) * getLongitudeScale((from.lat + to.lat) / 2);
  return Math.hypot(to.lat - from.lat, longitudeDegrees) * METERS_PER_DEGREE;
}

/** Snaps to a fixed grid, so that repeated readings cannot be averaged into the exact position. */
export function roundCoordinates(
  { lat, lng }: Coordinates,
  gridMeters: number,
): Coordinates {
  const latitudeStep = gridMeters / METERS_PER_DEGREE;
  const roundedLat = Math.round(lat / latitudeStep) * latitudeStep;
  const longitudeStep =
    latitudeStep / getLongitudeScale(Math.trunc(roundedLat));
  return {
    lat: roundedLat,
    lng: Math.round(lng / longitudeStep) * longitudeStep,
  };
}
