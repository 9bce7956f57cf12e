import { type ReactElement, type ReactNode, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { TextField } from '@/components/forms/TextField';
import { TitledSection } from '@/components/layout/TitledSection';
import { useAllergenChecks } from '@/hooks/useAllergenChecks';
import { colors, radii, spacing } from '@/theme';
import type { DishValues } from '@/utils/dishForm';
import {
  collectIngredients,
  commitSeparatedIngredients,
  findIngredientError,
  findIngredientLimitError,
} from '@/utils/ingredients';
import { toggleItem } from '@/utils/toggleItem';
import { FindingRow } from './FindingRow';
import { TextPromptSheet } from './TextPromptSheet';

export function IngredientsField({
  form,
}: {
  form: UseFormReturn<DishValues>;
}): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'ingredients' });
  const checksQuery = useAllergenChecks(value);
  const [editedIngredient, setEditedIngredient] = useState<string>();
  const limitError = findIngredientLimitError(value);
  const draftIngredient = limitError
    ? undefined
    : collectIngredients(value).find(text => !value.items.includes(text));

  function updateDraft(draft: string): void {
    const input = commitSeparatedIngredients({ ...value, draft });
    // A pasted list is complete: its last entry must not be joined with the next text.
    const isPastedList =
      draft.length > value.draft.length + 1 && input.draft !== draft;
    onChange(
      isPastedList && !findIngredientError(input)
        ? { items: collectIngredients(input), draft: '' }
        : input,
    );
  }

  function replaceIngredient(text: string): void {
    const items = value.items.flatMap(item =>
      item === editedIngredient
        ? collectIngredients({ items: [], draft: text })
        : item,
    );
    onChange({ ...value, items: collectIngredients({ items, draft: '' }) });
  }

  function renderFindings(ingredient: string, isInList: boolean): ReactNode {
    const allergens =
      checksQuery.data?.find(check => check.ingredient === ingredient)
        ?.allergens ?? [];
    return (
      allergens.length > 0 && (
        <View style={[styles.findings, isInList && styles.listFindings]}>
          {allergens.map(allergen => (
            <FindingRow
              key={allergen}
              form={form}
              finding={{ ingredient, allergen }}
            />
          ))}
        </View>
      )
    );
  }

  return (
    <TitledSection title="Ingredients" gap={spacing.sm}>
      {value.items.length > 0 && (
        <View role="list" aria-label="Ingredients" style={styles.list}>
          {value.items.map((ingredient, index) => (
            <View
              key={ingredient}
              role="listitem"
              style={index > 0 && styles.divider}>
              <View style={styles.row}>
                <AppPressable
                  aria-label={`Edit ${ingredient}`}
                  onPress={() => setEditedIngredient(ingredient)}
                  style={styles.name}>
                  <AppText>{ingredient}</AppText>
                </AppPressable>
                <IconButton
                  icon="x"
                  label={`Remove ${ingredient}`}
                  size={18}
                  color="textSecondary"
                  onPress={() =>
                    onChange({
                      ...value,
                      items: toggleItem(value.items, ingredient),
                    })
                  }
                />
              </View>
              {renderFindings(ingredient, true)}
            </View>
          ))}
        </View>
      )}
      <TextField
        ref={ref}
        label="Add ingredients"
        placeholder="Type them, or paste a label or recipe"
        multiline
        autoCapitalize="none"
        value={value.draft}
        errorMessage={limitError ?? fieldState.error?.message}
        onChangeText={updateDraft}
        onBlur={onBlur}
      />
      {!!draftIngredient && renderFindings(draftIngredient, false)}
      <AppText variant="caption" color="textSecondary">
        The check can miss allergens, so an ingredient without a flag may still
        contain one. Read each supplier's label.
      </AppText>
      {(checksQuery.isError || checksQuery.isPaused) && (
        <Notice
          tone="warning"
          message="We couldn't check these for allergens yet."
          action={{ label: 'Retry', onPress: () => void checksQuery.refetch() }}
        />
      )}
      {editedIngredient !== undefined && (
        <TextPromptSheet
          title="Edit ingredient"
          label="Ingredient"
          initialText={editedIngredient}
          submitLabel="Done"
          findError={draft =>
            findIngredientError({
              items: toggleItem(value.items, editedIngredient),
              draft,
            })
          }
          onSubmit={replaceIngredient}
          onClose={() => setEditedIngredient(undefined)}
        />
      )}
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  list: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  findings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  listFindings: { padding: spacing.gutter, paddingTop: 0 },
});
