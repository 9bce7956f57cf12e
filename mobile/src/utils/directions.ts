import { Platform } from 'react-native';
import type { Stop } from './stops';

/** Uses the street text, because an address's coordinates are only its ZIP's center. */
export function getDirectionsUrl({
  street,
  city,
  state,
  zip,
}: Stop['address']): string {
  const destination = encodeURIComponent(`${street}, ${city}, ${state} ${zip}`);
  return Platform.OS === 'ios'
    ? `maps://?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
}
