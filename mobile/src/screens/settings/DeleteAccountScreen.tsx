import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ReauthenticationFields } from '@/components/auth/ReauthenticationFields';
import { QueryView } from '@/components/feedback/QueryView';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useDeleteAccount } from '@/hooks/useProfile';
import { useWallet } from '@/hooks/useWallet';
import {
  REAUTHENTICATION_DEFAULTS,
  reauthenticationSchema,
} from '@/utils/accountSchemas';
import { DeletionEffects } from './DeletionEffects';

export function DeleteAccountScreen(): ReactElement {
  const walletQuery = useWallet();
  const deleteAccount = useDeleteAccount();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);
  const form = useForm({
    resolver: yupResolver(reauthenticationSchema),
    defaultValues: REAUTHENTICATION_DEFAULTS,
    shouldUnregister: true,
  });
  const openConfirmation = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsConfirmVisible(true);
  });
  const submitForm = useFormSubmit(form, request =>
    deleteAccount.mutateAsync(request, {
      onError: () => setIsConfirmVisible(false),
    }),
  );

  return (
    <StackScreenLayout
      title="Delete account"
      footer={
        walletQuery.data && (
          <FormSubmit
            control={form.control}
            label="Delete my account"
            onPress={() => void openConfirmation()}
          />
        )
      }>
      <QueryView query={walletQuery}>
        {wallet => (
          <FormProvider {...form}>
            <DeletionEffects wallet={wallet} />
            <ReauthenticationFields
              onSubmitEditing={() => void openConfirmation()}
            />
          </FormProvider>
        )}
      </QueryView>
      <ConfirmSheet
        isVisible={isConfirmVisible}
        title="Delete your account?"
        message="You'll be signed out everywhere, and your history and favorites will be gone. This can't be undone."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        requiresConnection
        isLoading={deleteAccount.isPending}
        onConfirm={submitForm}
        onClose={() => setIsConfirmVisible(false)}
      />
    </StackScreenLayout>
  );
}
