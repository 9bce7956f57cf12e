import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import type { IconName } from '@/components/base/Icon';
import { SettingsRow } from '@/components/base/SettingsRow';
import { colors, opacities, radii, spacing } from '@/theme';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch; the track only displays `value`. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <AppPressable
      role="switch"
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <SettingsRow
        {...rowProps}
        trailing={
          <View
            style={[
              styles.track,
              value && styles.checkedTrack,
              isDisabled && styles.disabledTrack,
            ]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // Only the track is dimmed when disabled, so the title stays readable.
  row: { opacity: 1 },
  disabledTrack: { opacity: opacities.disabled },
  track: {
    width: 48,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
});
