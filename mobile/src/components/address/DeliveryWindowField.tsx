import type { ZipAvailability } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { FieldError } from '@/components/forms/FieldError';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { TimeField } from '@/components/forms/TimeField';
import { spacing } from '@/theme';
import type { AddressValues } from '@/utils/addressForm';
import {
  computeEarliestWindowEnd,
  findWindowError,
} from '@/utils/deliveryWindow';
import { formatTimeWindow } from '@/utils/localTime';

interface DeliveryWindowFieldProps {
  control: Control<AddressValues>;
  deliveryHours: ZipAvailability['deliveryHours'];
}

export function DeliveryWindowField({
  control,
  deliveryHours,
}: DeliveryWindowFieldProps): ReactElement {
  const start = useController({
    control,
    name: 'windowStart',
    rules: { deps: 'windowEnd' },
  });
  const end = useController({ control, name: 'windowEnd' });
  const errorMessage =
    findWindowError(start.field.value, end.field.value, deliveryHours) ??
    (start.fieldState.error ?? end.fieldState.error)?.message;

  function changeStart(time: string): void {
    const earliestEnd = computeEarliestWindowEnd(time);
    start.field.onChange(time);
    if (end.field.value < earliestEnd) {
      end.field.onChange(earliestEnd);
    }
  }

  return (
    <View role="group" aria-label="Delivery window" style={styles.field}>
      <FieldGrid>
        <TimeField
          label="Deliver from"
          value={start.field.value}
          isInvalid={!!errorMessage}
          onChange={changeStart}
        />
        <TimeField
          label="Until"
          value={end.field.value}
          isInvalid={!!errorMessage}
          onChange={end.field.onChange}
        />
      </FieldGrid>
      <FieldError message={errorMessage} />
      {!errorMessage && deliveryHours && (
        <AppText variant="caption" color="textSecondary">
          {`We deliver ${formatTimeWindow(deliveryHours.start, deliveryHours.end)}. Allow at least ${LIMITS.windowMinutes.min} minutes.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
