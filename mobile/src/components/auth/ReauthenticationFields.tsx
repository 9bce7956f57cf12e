import type { Reauthentication } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { TextAction } from '@/components/base/TextAction';
import { FormTextField } from '@/components/forms/FormTextField';
import { TitledSection } from '@/components/layout/TitledSection';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsSmsAvailable } from '@/hooks/useServerConfig';
import type { SettingsScreenProps } from '@/navigation/settingsRoutes';
import { spacing } from '@/theme';
import { formatPhone } from '@/utils/phone';
import { CodeField } from './CodeField';
import { PASSWORD_FIELD_PROPS } from './fieldProps';

/**
 * Asks for the password or a phone code. Needs a `FormProvider` whose schema includes
 * `reauthenticationSchema` and whose form sets `shouldUnregister`.
 */
export function ReauthenticationFields({
  onSubmitEditing,
}: {
  onSubmitEditing: () => void;
}): ReactElement {
  const navigation =
    useNavigation<SettingsScreenProps<'Password'>['navigation']>();
  const { control } = useFormContext<Reauthentication>();
  const { phone, hasPassword } = useCurrentUser().data;
  const isSmsAvailable = useIsSmsAvailable();
  const [isCodeSelected, setIsCodeSelected] = useState(!hasPassword);

  return (
    <TitledSection title="Confirm it's you" gap={spacing.gutter}>
      {isCodeSelected && phone ? (
        <CodeField
          label="Code from your current number"
          sendLabel={`Text ${formatPhone(phone)}`}
          onSubmitEditing={onSubmitEditing}
        />
      ) : (
        <FormTextField
          {...PASSWORD_FIELD_PROPS}
          control={control}
          name="password"
          label="Current password"
          enterKeyHint="done"
          onSubmitEditing={onSubmitEditing}
        />
      )}
      <View>
        {hasPassword && !!phone && isSmsAvailable && (
          <TextAction
            label={
              isCodeSelected
                ? 'Use my password instead'
                : 'Use a text code instead'
            }
            onPress={() => setIsCodeSelected(!isCodeSelected)}
          />
        )}
        {!(hasPassword && isCodeSelected) && (
          <TextAction
            label={
              hasPassword ? 'Forgot your password?' : 'Set a password by email'
            }
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        )}
      </View>
    </TitledSection>
  );
}
