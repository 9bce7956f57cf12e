import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { spacing } from '@/theme';
import {
  commitDraft,
  commitSeparatedTerms,
  findTermError,
  includesTerm,
} from '@/utils/foodTerms';
import type { PreferenceValues } from '@/utils/preferenceForm';
import { toggleItem } from '@/utils/toggleItem';
import { TermChip } from './TermChip';

interface FoodTermsFieldProps {
  control: Control<PreferenceValues>;
  name: 'otherAllergies' | 'dislikes';
  label: string;
  suggestions: string[];
  /** Calls `removeTerm` to allow the removal. */
  onRemoveRequest?: (term: string, removeTerm: () => void) => void;
}

export function FoodTermsField({
  control,
  name,
  label,
  suggestions,
  onRemoveRequest = (_term, removeTerm): void => removeTerm(),
}: FoodTermsFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function toggleTerm(term: string): void {
    onChange({ ...value, terms: toggleItem(value.terms, term) });
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={label}
        icon="edit-3"
        placeholder="Separate with commas"
        value={value.draft}
        errorMessage={findTermError(value) ?? fieldState.error?.message}
        enterKeyHint="done"
        submitBehavior={value.draft ? 'submit' : 'blurAndSubmit'}
        onChangeText={draft =>
          onChange(commitSeparatedTerms({ ...value, draft }))
        }
        onSubmitEditing={() => onChange(commitDraft(value))}
        onBlur={onBlur}
      />
      <View style={styles.chips}>
        {value.terms.map(term => (
          <TermChip
            key={term}
            term={term}
            isAdded
            onPress={() => onRemoveRequest(term, () => toggleTerm(term))}
          />
        ))}
        {suggestions
          .filter(term => !includesTerm(value.terms, term))
          .map(term => (
            <TermChip
              key={term}
              term={term}
              isAdded={false}
              onPress={() => toggleTerm(term)}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
