import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { TextRow } from '@/components/base/TextRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { Stepper } from '@/components/forms/Stepper';
import { spacing } from '@/theme';
import type { PreferenceValues } from '@/utils/preferenceForm';
import { FoodTermsField } from './FoodTermsField';

const SUGGESTED_DISLIKES = ['Cilantro', 'Mushrooms', 'Olives', 'Onions'];

export function MealFields({
  control,
}: {
  control: Control<PreferenceValues>;
}): ReactElement {
  return (
    <>
      <Card padding="compact" style={styles.household}>
        <TextRow
          trailing={
            <Controller
              control={control}
              name="mealsPerDay"
              render={({ field }) => (
                <Stepper
                  label="meals per day"
                  value={field.value}
                  onChange={field.onChange}
                  {...LIMITS.quantity}
                />
              )}
            />
          }>
          <AppText variant="rowTitle">Meals per day</AppText>
          <AppText variant="caption" color="textSecondary">
            One for each person
          </AppText>
        </TextRow>
      </Card>
      <FormTextField
        control={control}
        name="calorieTarget"
        label="Calories per meal (optional)"
        icon="target"
        placeholder={`${LIMITS.calorieTarget.min} to ${LIMITS.calorieTarget.max}`}
        inputMode="numeric"
        enterKeyHint="done"
      />
      <FoodTermsField
        control={control}
        name="dislikes"
        label="Ingredients you dislike"
        suggestions={SUGGESTED_DISLIKES}
      />
    </>
  );
}

const styles = StyleSheet.create({
  household: { flexDirection: 'row', marginVertical: spacing.xs },
});
