import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { DiscardSheet } from '@/components/modals/DiscardSheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { PlanLayout } from './PlanLayout';

interface PlanFormLayoutProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  onSave: (values: Values) => Promise<unknown>;
  submitLabel?: string;
  discardTitle?: string;
  /** Pinned above the submit button. */
  notice?: ReactNode;
  children: ReactNode;
}

/** Closes the screen once `onSave` resolves. Leaving with unsaved input requires a confirmation. */
export function PlanFormLayout<Values extends FieldValues>({
  title,
  form,
  onSave,
  submitLabel = 'Save changes',
  discardTitle = 'Discard your changes?',
  notice,
  children,
}: PlanFormLayoutProps<Values>): ReactElement {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const submitForm = useFormSubmit(form, async values => {
    await onSave(values);
    setIsSaved(true);
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <PlanLayout
      title={title}
      footer={
        <>
          {notice}
          <FormSubmit
            control={form.control}
            label={submitLabel}
            onPress={submitForm}
          />
        </>
      }>
      {children}
      <DiscardSheet
        hasUnsavedInput={isDirty && !isSaved}
        title={discardTitle}
        message="What you entered hasn't been saved."
      />
    </PlanLayout>
  );
}
