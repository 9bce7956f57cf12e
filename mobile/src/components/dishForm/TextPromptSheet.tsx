import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/base/AppText';
import { AppButton } from '@/components/forms/AppButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { ModalSheet } from '@/components/modals/ModalSheet';

interface TextPromptSheetProps {
  title: string;
  message?: string;
  label: string;
  placeholder?: string;
  initialText?: string;
  submitLabel: string;
  findError: (text: string) => string | undefined;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function TextPromptSheet({
  title,
  message,
  initialText = '',
  submitLabel,
  findError,
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptSheetProps): ReactElement {
  const form = useForm({ defaultValues: { text: initialText } });
  const submitText = form.handleSubmit(values => {
    const text = values.text.trim();
    const errorMessage = findError(text);
    if (errorMessage) {
      form.setError('text', { message: errorMessage });
    } else {
      onSubmit(text);
      onClose();
    }
  });

  return (
    <ModalSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<AppButton label={submitLabel} onPress={submitText} />}>
      {!!message && <AppText color="textSecondary">{message}</AppText>}
      <FormTextField
        control={form.control}
        name="text"
        multiline
        {...fieldProps}
      />
    </ModalSheet>
  );
}
