import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme';
import type { LabeledAction } from '@/types/actions';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface TextActionProps extends LabeledAction {
  color?: ColorName;
}

/** A text button without horizontal padding, for use beside other text. */
export function TextAction({
  label,
  onPress,
  isDisabled,
  color = 'brandText',
}: TextActionProps): ReactElement {
  return (
    <AppPressable
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={styles.action}>
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center' },
});
