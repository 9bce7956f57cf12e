import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { usePlatform } from '@/platform/PlatformContext';
import {
  colors,
  fontFamilies,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '@/theme';
import { formatLocalTime } from '@/utils/localTime';

interface TimeFieldProps {
  label: string;
  /** HH:mm. */
  value: string;
  isInvalid: boolean;
  onChange: (value: string) => void;
}

export function TimeField({
  label,
  value,
  isInvalid,
  onChange,
}: TimeFieldProps): ReactElement {
  const { TimePicker } = usePlatform();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <AppPressable
        aria-label={`${label} ${formatLocalTime(value)}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
        style={[styles.control, isInvalid && styles.invalid]}>
        <Icon name="clock" color="textSecondary" />
        <AppText
          variant="rowTitle"
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.value}>
          {formatLocalTime(value)}
        </AppText>
      </AppPressable>
      <TimePicker
        isVisible={isPickerVisible}
        title={label}
        value={value}
        onConfirm={time => {
          setIsPickerVisible(false);
          onChange(time);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  invalid: { borderColor: colors.error },
  value: { flexShrink: 1, fontFamily: fontFamilies.regular },
});
