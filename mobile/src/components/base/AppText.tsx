import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  type ColorName,
  colors,
  MAX_FONT_SIZE,
  maxFontScales,
  type TextVariant,
  typography,
} from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        maxFontScales.text,
        MAX_FONT_SIZE / typography[variant].fontSize,
      )}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
