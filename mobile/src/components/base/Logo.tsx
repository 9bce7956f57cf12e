import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, colors, spacing } from '@/theme';
import { AppText } from './AppText';

const LOGO_SIZES = {
  medium: { markSize: 30, variant: 'title' },
  large: { markSize: 44, variant: 'display' },
} as const;

interface LogoProps {
  size?: keyof typeof LOGO_SIZES;
  color?: ColorName;
}

export function Logo({
  size = 'medium',
  color = 'brand',
}: LogoProps): ReactElement {
  const { markSize, variant } = LOGO_SIZES[size];
  return (
    <View accessible role="img" aria-label="Noonplate" style={styles.logo}>
      <Svg width={markSize} height={markSize} viewBox="0 0 48 48">
        <Path d="M9 35a15 15 0 0 1 30 0z" fill={colors[color]} />
        <Path
          d="M4 41h40M24 6v6M8 13l4 4M40 13l-4 4"
          stroke={colors[color]}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <AppText
        variant={variant}
        color={color}
        allowFontScaling={false}
        style={styles.wordmark}>
        noonplate
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wordmark: { letterSpacing: -0.5 },
});
