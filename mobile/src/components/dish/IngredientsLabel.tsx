import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { colors, radii, spacing } from '@/theme';

/** Drawn over a dish's photo, inside the control that reveals the ingredients. */
export function IngredientsLabel({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.label}>
      <Icon name={icon} size={14} />
      <AppText variant="captionStrong">Ingredients</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
