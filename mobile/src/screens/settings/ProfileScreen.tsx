import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  EMAIL_FIELD_PROPS,
  NAME_FIELD_PROPS,
} from '@/components/auth/fieldProps';
import { ReauthenticationFields } from '@/components/auth/ReauthenticationFields';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateProfile } from '@/hooks/useProfile';
import {
  nameSchema,
  REAUTHENTICATION_DEFAULTS,
  reauthenticationSchema,
} from '@/utils/accountSchemas';
import { emailSchema } from '@/utils/fieldSchemas';

const profileSchema = reauthenticationSchema.shape({
  name: nameSchema,
  email: emailSchema,
});

export function ProfileScreen(): ReactElement {
  const { name, email } = useCurrentUser().data;
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: { ...REAUTHENTICATION_DEFAULTS, name, email },
    shouldUnregister: true,
  });
  const submitForm = useFormSubmit(form, updateProfile.mutateAsync);
  const emailInput = useWatch({
    control: form.control,
    name: 'email',
    defaultValue: email,
  });

  return (
    <FormLayout
      form={form}
      title="Profile"
      submitLabel="Save profile"
      onSubmit={submitForm}
      isSaved={updateProfile.isSuccess}
      savedMessage="Profile saved.">
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={form.control}
        name="name"
        onNext={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {emailInput.trim().toLowerCase() !== email && (
        <ReauthenticationFields onSubmitEditing={submitForm} />
      )}
    </FormLayout>
  );
}
