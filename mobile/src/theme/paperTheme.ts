import {
  configureFonts,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { colors } from './colors';
import { radii } from './radii';
import { fontFamilies } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radii.control,
  fonts: configureFonts({
    config: {
      fontFamily: fontFamilies.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.white,
    primaryContainer: colors.brandTint,
    onPrimaryContainer: colors.brandText,
    background: colors.background,
    surface: colors.background,
    surfaceVariant: colors.surface,
    surfaceDisabled: colors.border,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    onSurfaceDisabled: colors.textSecondary,
    outline: colors.controlBorder,
    error: colors.error,
  },
};
