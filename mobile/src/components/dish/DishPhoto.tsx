import type { ReactElement, ReactNode } from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconName } from '@/components/base/Icon';
import { colors } from '@/theme';

interface DishPhotoProps {
  url: string | null;
  /** Visible while the photo is missing, loading or unavailable. */
  placeholderIcon?: IconName;
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>;
  /** Absolutely positioned overlays. */
  children?: ReactNode;
}

export function DishPhoto({
  url,
  placeholderIcon = 'image',
  style,
  children,
}: DishPhotoProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <Icon name={placeholderIcon} size={22} color="textSecondary" />
      {!!url && (
        <Image
          aria-hidden
          source={{ uri: url }}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
