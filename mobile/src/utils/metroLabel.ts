import type { Metro } from '@noonplate/contracts';

/** Truncates the name to 24 code points, which fit one line of a chip at 320 points. */
export function formatMetroLabel({ name, isActive }: Metro): string {
  const label = name.replace(/^(.{23}).{2,}$/u, '$1…');
  return isActive ? label : `${label} (inactive)`;
}
