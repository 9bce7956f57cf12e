import { useWindowDimensions } from 'react-native';
import { maxFontScales } from '@/theme';

/** The scale at which body text is rendered, for widths that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScales.text);
}
