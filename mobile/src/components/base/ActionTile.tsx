import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';
import type { LabeledAction } from '@/types/actions';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface ActionTileProps extends LabeledAction {
  icon: IconName;
}

/** Tiles in one row share its width equally. */
export function ActionTile({
  icon,
  label,
  onPress,
  isDisabled,
}: ActionTileProps): ReactElement {
  return (
    <AppPressable
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={styles.tile}>
      <IconCircle
        icon={icon}
        size={36}
        color={isDisabled ? 'neutral' : 'brand'}
        backgroundColor={isDisabled ? 'neutralTint' : 'brandTint'}
      />
      <AppText
        variant="captionStrong"
        align="center"
        maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
});
