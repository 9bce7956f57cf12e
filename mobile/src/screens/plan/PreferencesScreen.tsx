import { yupResolver } from '@hookform/resolvers/yup';
import type { Preferences } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { FormLayout } from '@/components/layout/FormLayout';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { TitledSection } from '@/components/layout/TitledSection';
import { AllergyFields } from '@/components/preferences/AllergyFields';
import { DietField } from '@/components/preferences/DietField';
import { MealFields } from '@/components/preferences/MealFields';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { usePreferences, useSavePreferences } from '@/hooks/usePreferences';
import { useShowPlanChanges } from '@/hooks/useShowPlanChanges';
import { useSyncPristineForm } from '@/hooks/useSyncPristineForm';
import { spacing } from '@/theme';
import { hasErrorCode } from '@/utils/errors';
import {
  buildPreferencesRequest,
  createPreferenceValues,
  mergePreferenceValues,
  preferenceSchema,
  type PreferenceValues,
} from '@/utils/preferenceForm';

const TITLE = 'Diet and allergies';

interface PreferencesFormProps {
  preferences: Preferences | null;
  refetchPreferences: ReturnType<typeof usePreferences>['refetch'];
}

function PreferencesForm({
  preferences,
  refetchPreferences,
}: PreferencesFormProps): ReactElement {
  const savePreferences = useSavePreferences();
  const showPlanChanges = useShowPlanChanges();
  const form = useForm({
    resolver: yupResolver(preferenceSchema),
    defaultValues: createPreferenceValues(preferences),
  });
  useSyncPristineForm(form, preferences, createPreferenceValues);
  const submitForm = useFormSubmit(form, saveValues);
  const allergenMessage = form.formState.errors.allergens?.message;

  async function saveValues(values: PreferenceValues): Promise<void> {
    try {
      showPlanChanges(
        'Preferences saved',
        await savePreferences.mutateAsync(buildPreferencesRequest(values)),
      );
    } catch (error) {
      if (hasErrorCode(error, 'stale_version')) {
        const { data = null } = await refetchPreferences({
          throwOnError: true,
        });
        const latestValues = createPreferenceValues(data);
        const mergedValues = mergePreferenceValues(
          latestValues,
          form.getValues(),
          name => form.getFieldState(name).isDirty,
        );
        form.reset(latestValues);
        form.reset(mergedValues, { keepDefaultValues: true });
      }
      throw error;
    }
  }

  return (
    <FormLayout
      title={TITLE}
      form={form}
      notice={
        !!allergenMessage && <Notice tone="error" message={allergenMessage} />
      }
      onSubmit={submitForm}
      isSaved={savePreferences.isSuccess}>
      <TitledSection title="Allergies" gap={spacing.gutter}>
        <AllergyFields control={form.control} savedPreferences={preferences} />
      </TitledSection>
      <TitledSection title="Diet">
        <DietField control={form.control} />
      </TitledSection>
      <TitledSection title="Meals" gap={spacing.gutter}>
        <MealFields control={form.control} />
      </TitledSection>
    </FormLayout>
  );
}

export function PreferencesScreen(): ReactElement {
  const preferencesQuery = usePreferences();
  return preferencesQuery.data === undefined ? (
    <StackScreenLayout title={TITLE}>
      <QueryView query={preferencesQuery}>{() => null}</QueryView>
    </StackScreenLayout>
  ) : (
    <PreferencesForm
      preferences={preferencesQuery.data}
      refetchPreferences={preferencesQuery.refetch}
    />
  );
}
