export const colors = {
  /** Logo, icons and large fills only: its contrast with white is 3.5:1. */
  brand: '#F24F48',
  brandTint: '#FDE9E8',
  primary: '#D63A33',
  brandText: '#C23B35',

  text: '#171717',
  textSecondary: '#6B6B6B',
  white: '#FFFFFF',
  black: '#000000',
  background: '#FFFFFF',
  surface: '#F5F5F5',
  surfaceInverse: '#262626',
  border: '#E5E5E5',
  controlBorder: '#949494',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  /** Darkens a pressed fill, which keeps the contrast of its white label. */
  pressedOverlay: 'rgba(0, 0, 0, 0.2)',
  /** Tints a pressed button that has no fill. */
  brandOverlay: 'rgba(194, 59, 53, 0.12)',

  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#9A3412',
  warningTint: '#FFEDD5',
  info: '#1E40AF',
  infoTint: '#DBEAFE',
  error: '#991B1B',
  errorTint: '#FEE2E2',
  neutral: '#404040',
  neutralTint: '#E5E5E5',

  calories: '#FBBF24',
  protein: '#60A5FA',
  carbs: '#34D399',
  fat: '#F472B6',
  star: '#F8B84E',
} as const;

export type ColorName = keyof typeof colors;

/** Each tone has a text color `colors[tone]` and a fill `colors[tone + 'Tint']`. */
export type Tone = 'success' | 'warning' | 'info' | 'error' | 'neutral';
