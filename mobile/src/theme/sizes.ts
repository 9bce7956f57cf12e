export const sizes = {
  touchTarget: 44,
  control: 48,
  header: 56,
  tabBar: 52,
} as const;
