export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between the parts of a row, and between stacked cards. */
  gutter: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;
