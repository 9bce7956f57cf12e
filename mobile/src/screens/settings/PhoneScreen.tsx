import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CodeField } from '@/components/auth/CodeField';
import { PHONE_FIELD_PROPS } from '@/components/auth/fieldProps';
import { ReauthenticationFields } from '@/components/auth/ReauthenticationFields';
import { AppText } from '@/components/base/AppText';
import { SettingsRow } from '@/components/base/SettingsRow';
import { TextAction } from '@/components/base/TextAction';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useChangePhone } from '@/hooks/useProfile';
import type { SettingsScreenProps } from '@/navigation/settingsRoutes';
import {
  codeSchema,
  phoneSchema,
  REAUTHENTICATION_DEFAULTS,
  reauthenticationSchema,
} from '@/utils/accountSchemas';
import { formatPhone } from '@/utils/phone';

const phoneChangeSchema = reauthenticationSchema.shape({
  phone: phoneSchema,
  phoneCode: codeSchema,
});

export function PhoneScreen({
  navigation,
}: SettingsScreenProps<'Phone'>): ReactElement {
  const { phone, hasPassword, role } = useCurrentUser().data;
  const changePhone = useChangePhone();
  const form = useForm({
    resolver: yupResolver(phoneChangeSchema),
    defaultValues: { ...REAUTHENTICATION_DEFAULTS, phone: '', phoneCode: '' },
    shouldUnregister: true,
  });
  const submitForm = useFormSubmit(form, changePhone.mutateAsync);

  return (
    <FormLayout
      form={form}
      title="Phone"
      submitLabel="Save number"
      onSubmit={submitForm}
      isSaved={changePhone.isSuccess}
      savedMessage="Number saved.">
      {phone ? (
        <SettingsRow
          icon="smartphone"
          title={formatPhone(phone)}
          subtitle={
            hasPassword
              ? 'Your current number'
              : 'To remove this number, set a password first.'
          }
          trailing={
            hasPassword && (
              <TextAction
                label="Remove"
                onPress={() => navigation.replace('RemovePhone')}
              />
            )
          }
        />
      ) : (
        <AppText color="textSecondary">
          {role === 'courier'
            ? 'Add your number so dispatch can call you, and to sign in with a text code.'
            : 'Add your number to sign in with a text code.'}
        </AppText>
      )}
      <FormTextField
        {...PHONE_FIELD_PROPS}
        {...(phone && { label: 'New mobile number' })}
        control={form.control}
        name="phone"
      />
      <CodeField name="phoneCode" recipientField="phone" />
      <ReauthenticationFields onSubmitEditing={submitForm} />
    </FormLayout>
  );
}
