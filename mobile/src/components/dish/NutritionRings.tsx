import type { Dish } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/base/AppText';
import { useFontScale } from '@/hooks/useFontScale';
import { colors, spacing } from '@/theme';

const RING_SIZE = 30;
const RING = { cx: 15, cy: 15, r: 13, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
/** Below this window width, at font scale 1, each label moves under its ring. */
const MIN_INLINE_WIDTH = 380;

/** A full ring is half of the FDA Daily Value, or all of it for protein. */
const NUTRIENTS = [
  { field: 'calories', name: 'calories', unit: '', fullAmount: 1000 },
  { field: 'proteinGrams', name: 'protein', unit: ' g', fullAmount: 50 },
  { field: 'carbGrams', name: 'carbs', unit: ' g', fullAmount: 138 },
  { field: 'fatGrams', name: 'fat', unit: ' g', fullAmount: 39 },
] as const;

interface NutritionRingsProps {
  dish: Pick<Dish, (typeof NUTRIENTS)[number]['field']>;
}

export function NutritionRings({ dish }: NutritionRingsProps): ReactElement {
  const { width } = useWindowDimensions();
  const isInline = width / useFontScale() >= MIN_INLINE_WIDTH;
  const align = isInline ? 'left' : 'center';
  const valueCount = NUTRIENTS.filter(
    ({ field }) => dish[field] !== null,
  ).length;

  return (
    <View style={[styles.rings, valueCount <= 2 && styles.leftAligned]}>
      {NUTRIENTS.map(({ field, name, unit, fullAmount }) => {
        const amount = dish[field];
        return (
          amount !== null && (
            <View
              key={field}
              accessible
              style={[styles.nutrient, isInline && styles.inline]}>
              <Svg aria-hidden width={RING_SIZE} height={RING_SIZE}>
                <Circle {...RING} stroke={colors.border} />
                <Circle
                  {...RING}
                  stroke={colors[name]}
                  strokeLinecap="round"
                  strokeDasharray={[
                    (amount / fullAmount) * CIRCUMFERENCE,
                    CIRCUMFERENCE,
                  ]}
                  transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
                />
              </Svg>
              <View>
                <AppText
                  variant="captionStrong"
                  align={align}>{`${amount}${unit}`}</AppText>
                <AppText variant="caption" color="textSecondary" align={align}>
                  {name}
                </AppText>
              </View>
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  leftAligned: { justifyContent: 'flex-start', columnGap: spacing.lg },
  nutrient: { alignItems: 'center', gap: spacing.xs },
  inline: { flexDirection: 'row' },
});
