import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/base/IconButton';
import { sizes, spacing } from '@/theme';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  return (
    <View>
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        icon="search"
        value={value}
        onChangeText={onChangeText}
        maxLength={LIMITS.searchLength}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        contentStyle={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          size={20}
          color="textSecondary"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { marginHorizontal: spacing.xl },
  clearButton: {
    position: 'absolute',
    right: 0,
    width: sizes.control,
    height: sizes.control,
  },
});
