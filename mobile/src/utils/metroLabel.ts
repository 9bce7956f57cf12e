import type { Metro } from '@noonplate/contracts';

// Fits one line of a chip at 320 points.
const MAX_NAME_LENGTH = 24;

export function formatMetroLabel({ name, isActive }: Metro): string {
  const characters = [...name];
  const label =
    characters.length > MAX_NAME_LENGTH
      ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
      : name;
  return isActive ? label : `${label} (inactive)`;
}
