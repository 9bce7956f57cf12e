import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';

interface StarIconProps {
  size: number;
  isFilled?: boolean;
}

/** Drawn as SVG because the Feather font has outlines only. */
export function StarIcon({
  size,
  isFilled = true,
}: StarIconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M12 2l3.1 6.3 6.9 1-5 4.8 1.2 6.9-6.2-3.2L5.8 21 7 14.1 2 9.3l6.9-1z"
        fill={isFilled ? colors.star : 'none'}
        stroke={isFilled ? colors.star : colors.controlBorder}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
