import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import type { ReactElement } from 'react';
import { type ColorName, colors } from '@/theme';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
