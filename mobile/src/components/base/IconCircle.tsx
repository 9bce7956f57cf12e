import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconCircle({
  icon,
  size = 40,
  color = 'brand',
  backgroundColor = 'brandTint',
}: IconCircleProps): ReactElement {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
