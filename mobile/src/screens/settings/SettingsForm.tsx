import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  type FieldValues,
  FormProvider,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { DiscardSheet } from '@/components/modals/DiscardSheet';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { showToast } from '@/store/toasts';

interface SettingsFormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  /** True closes the screen and shows `savedMessage`. */
  isSaved: boolean;
  savedMessage: string;
  children: ReactNode;
}

export function SettingsForm<Values extends FieldValues, Output>({
  form,
  title,
  submitLabel,
  onSubmit,
  isSaved,
  savedMessage,
  children,
}: SettingsFormProps<Values, Output>): ReactElement {
  const navigation = useNavigation();
  // `isDirty` would also count the fields that are not on screen.
  const { dirtyFields } = useFormState({ control: form.control });

  useEffect(() => {
    if (isSaved) {
      showToast({ tone: 'success', message: savedMessage });
      navigation.goBack();
    }
  }, [isSaved, savedMessage, navigation]);

  return (
    <ScreenLayout
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      footer={
        <FormSubmit
          control={form.control}
          label={submitLabel}
          onPress={onSubmit}
        />
      }>
      <FormProvider {...form}>{children}</FormProvider>
      <DiscardSheet
        hasUnsavedInput={!isSaved && Object.values(dirtyFields).some(Boolean)}
        title="Discard your changes?"
        message="What you entered hasn't been saved."
      />
    </ScreenLayout>
  );
}
