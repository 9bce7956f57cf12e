import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  type FieldValues,
  FormProvider,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { DiscardSheet } from '@/components/modals/DiscardSheet';
import { showToast } from '@/store/toasts';
import { StackScreenLayout } from './StackScreenLayout';

interface FormLayoutProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  submitLabel?: string;
  onSubmit: () => void;
  /** True closes the screen and shows `savedMessage`. */
  isSaved: boolean;
  savedMessage?: string;
  discardTitle?: string;
  /** Pinned above the submit button. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A screen with one form. Leaving with unsaved input requires a confirmation. */
export function FormLayout<Values extends FieldValues, Output>({
  form,
  title,
  submitLabel = 'Save changes',
  onSubmit,
  isSaved,
  savedMessage,
  discardTitle = 'Discard your changes?',
  notice,
  children,
}: FormLayoutProps<Values, Output>): ReactElement {
  const navigation = useNavigation();
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  // `isDirty` also counts unmounted fields, and `dirtyFields` can hold an object for an unchanged array.
  const hasChanges = isDirty && Object.values(dirtyFields).some(Boolean);

  useEffect(() => {
    if (isSaved) {
      if (savedMessage) {
        showToast({ tone: 'success', message: savedMessage });
      }
      navigation.goBack();
    }
  }, [isSaved, savedMessage, navigation]);

  return (
    <StackScreenLayout
      title={title}
      footer={
        <>
          {notice}
          <FormSubmit
            control={form.control}
            label={submitLabel}
            onPress={onSubmit}
          />
        </>
      }>
      <FormProvider {...form}>{children}</FormProvider>
      <DiscardSheet
        hasUnsavedInput={!isSaved && hasChanges}
        title={discardTitle}
        message="What you entered hasn't been saved."
      />
    </StackScreenLayout>
  );
}
