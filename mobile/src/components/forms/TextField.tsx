import {
  type ReactElement,
  type Ref,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type TextInput as NativeTextInput,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { AppText } from '@/components/base/AppText';
import { Icon, type IconName } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { colors, sizes, spacing } from '@/theme';
import { FieldError } from './FieldError';
import { FormScrollContext } from './FormScrollContext';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'label' | 'error' | 'style' | 'ref'
> {
  label: string;
  /** Uses `label` as the accessible name only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  errorMessage?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** Makes the return key Next, which calls this and keeps the keyboard open. */
  onNext?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  errorMessage,
  isPassword = false,
  onNext,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const scrollFieldIntoView = useContext(FormScrollContext);

  useEffect(
    () =>
      isFocused && errorMessage && fieldRef.current
        ? scrollFieldIntoView?.(fieldRef.current)
        : undefined,
    [isFocused, errorMessage, scrollFieldIntoView],
  );

  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View>
        <TextInput
          mode="outlined"
          activeOutlineColor={colors.text}
          aria-label={label}
          aria-invalid={!!errorMessage}
          error={!!errorMessage}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          style={!inputProps.multiline && styles.singleLine}
          contentStyle={[
            icon && styles.leadingInset,
            isPassword && styles.trailingInset,
            inputProps.multiline && styles.multiline,
          ]}
          {...(onNext && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: onNext,
          })}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {icon && (
          <View style={styles.leading}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            size={20}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailing}
          />
        )}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  singleLine: { height: sizes.control },
  multiline: {
    minHeight: sizes.control * 2,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  leadingInset: { marginLeft: spacing.xl },
  trailingInset: { marginRight: spacing.xl },
  leading: {
    position: 'absolute',
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  trailing: {
    position: 'absolute',
    right: 0,
    width: sizes.control,
    height: sizes.control,
  },
});
