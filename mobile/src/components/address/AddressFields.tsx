import { ADDRESS_LABELS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import {
  Controller,
  type UseFormReturn,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { FieldError } from '@/components/forms/FieldError';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FormTextField } from '@/components/forms/FormTextField';
import { FIELD_ERROR_MESSAGES } from '@/constants/errorMessages';
import { ADDRESS_LABEL_NAMES } from '@/constants/labels';
import { useZipAvailability } from '@/hooks/useZipAvailability';
import { spacing } from '@/theme';
import type { AddressValues } from '@/utils/addressForm';
import { formatZipLocation } from '@/utils/zip';
import { DeliveryWindowField } from './DeliveryWindowField';

export function AddressFields({
  form,
}: {
  form: UseFormReturn<AddressValues>;
}): ReactElement {
  const { control } = form;
  const { errors } = useFormState({ control, name: 'zip' });
  const { data: availability } = useZipAvailability(
    useWatch({ control, name: 'zip' }),
  );

  return (
    <>
      <Controller
        control={control}
        name="label"
        render={({ field }) => (
          <View
            role="radiogroup"
            aria-label="Address label"
            style={styles.labels}>
            {ADDRESS_LABELS.map(label => (
              <ChoiceChip
                key={label}
                role="radio"
                label={ADDRESS_LABEL_NAMES[label]}
                isSelected={field.value === label}
                onPress={() => field.onChange(label)}
              />
            ))}
          </View>
        )}
      />
      <FormTextField
        control={control}
        name="street"
        label="Street address"
        icon="map-pin"
        autoComplete="address-line1"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => form.setFocus('unit')}
      />
      <FieldGrid>
        <FormTextField
          control={control}
          name="unit"
          label="Unit (optional)"
          placeholder="Apt or floor"
          autoComplete="address-line2"
          autoCapitalize="words"
          onNext={() => form.setFocus('zip')}
        />
        <View style={styles.zip}>
          <FormTextField
            control={control}
            name="zip"
            label="ZIP code"
            inputMode="numeric"
            autoComplete="postal-code"
            enterKeyHint="done"
          />
          {availability &&
            !errors.zip &&
            (availability.isServed ? (
              <AppText variant="caption" color="success">
                {formatZipLocation(availability)}
              </AppText>
            ) : (
              <FieldError message={FIELD_ERROR_MESSAGES.not_served} />
            ))}
        </View>
      </FieldGrid>
      <DeliveryWindowField
        control={control}
        deliveryHours={availability?.deliveryHours ?? null}
      />
      <FormTextField
        control={control}
        name="instructions"
        label="Delivery instructions (optional)"
        placeholder="Door code, front desk, where to leave it"
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  zip: { gap: spacing.xs },
});
