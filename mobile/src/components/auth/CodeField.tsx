import { VERIFICATION_CODE_MINUTES } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { type CodeRecipientField, useSendCode } from '@/hooks/useAuth';
import { useIsOnline } from '@/hooks/useIsOnline';
import { applyApiError } from '@/utils/applyApiError';

interface CodeFieldProps {
  name?: 'code' | 'phoneCode';
  label?: string;
  /** The form field that holds the recipient. Omit it to text the signed-in user. */
  recipientField?: CodeRecipientField;
  sendLabel?: string;
  onSubmitEditing?: () => void;
}

/** The button that sends a code, and the field for it. Needs a `FormProvider`. */
export function CodeField({
  name = 'code',
  label = '6-digit code',
  recipientField,
  sendLabel = 'Text me a code',
  onSubmitEditing,
}: CodeFieldProps): ReactElement {
  const form = useFormContext<Record<string, string>>();
  const values = useWatch({ control: form.control });
  const recipient = (recipientField && values[recipientField]) ?? '';
  const [lastRecipient, setLastRecipient] = useState<string>();
  const sendCode = useSendCode(recipientField);
  const isOnline = useIsOnline();

  async function requestCode(): Promise<void> {
    form.clearErrors(['root', name]);
    if (
      recipientField &&
      !(await form.trigger(recipientField, { shouldFocus: true }))
    ) {
      return;
    }
    setLastRecipient(undefined);
    try {
      await sendCode.mutateAsync(recipient);
      setLastRecipient(recipient);
      form.setValue(name, '');
      form.setFocus(name);
    } catch (error) {
      applyApiError(form, error);
    }
  }

  return (
    <>
      {lastRecipient === recipient ? (
        <Notice
          tone="success"
          title={recipientField === 'email' ? 'Check your email' : 'Code sent'}
          message={`Valid for ${VERIFICATION_CODE_MINUTES} min`}
          action={{
            label: 'Resend',
            isDisabled: !isOnline,
            onPress: () => void requestCode(),
          }}
        />
      ) : (
        <AppButton
          variant="outline"
          label={sendLabel}
          isLoading={sendCode.isPending}
          isDisabled={!isOnline}
          onPress={requestCode}
        />
      )}
      <FormTextField
        control={form.control}
        name={name}
        label={label}
        icon="hash"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
