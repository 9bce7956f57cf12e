export const radii = {
  badge: 4,
  control: 8,
  tile: 12,
  card: 16,
  full: 999,
} as const;
