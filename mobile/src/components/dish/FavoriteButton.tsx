import type { Dish } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppPressable } from '@/components/base/AppPressable';
import { useFavoriteToggle } from '@/hooks/useFavorites';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, radii } from '@/theme';

export function FavoriteButton({
  dish,
  onRemoved,
}: {
  dish: Pick<Dish, 'id' | 'name'>;
  /** Runs even when the removal unmounts the button. */
  onRemoved?: () => void;
}): ReactElement {
  const isOnline = useIsOnline();
  const { isFavorite, toggleFavorite } = useFavoriteToggle(dish.id, onRemoved);

  return (
    <AppPressable
      role="checkbox"
      aria-checked={isFavorite}
      aria-label={`Favorite ${dish.name}`}
      isDisabled={!isOnline}
      onPress={toggleFavorite}
      style={styles.target}>
      <View style={[styles.target, styles.circle]}>
        {/* The Feather font has outlines only. */}
        <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24">
          <Path
            d="M12 21l-8.2-8.3a5.2 5.2 0 0 1 7.4-7.4l.8.9.8-.9a5.2 5.2 0 0 1 7.4 7.4z"
            fill={isFavorite ? colors.brand : 'none'}
            stroke={colors.brand}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 34,
    height: 34,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
