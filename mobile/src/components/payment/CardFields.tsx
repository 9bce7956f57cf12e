import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FormTextField } from '@/components/forms/FormTextField';
import { spacing } from '@/theme';
import {
  type CardValues,
  formatCardNumber,
  formatExpiry,
} from '@/utils/cardForm';

interface CardFieldsProps {
  form: UseFormReturn<CardValues>;
  onSubmit: () => void;
}

export function CardFields({ form, onSubmit }: CardFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="number"
        label="Card number"
        icon="credit-card"
        formatText={formatCardNumber}
        inputMode="numeric"
        autoComplete="cc-number"
        onNext={() => form.setFocus('expiry')}
      />
      <FieldGrid>
        <FormTextField
          control={form.control}
          name="expiry"
          label="Expiry date"
          icon="calendar"
          placeholder="MM/YY"
          formatText={formatExpiry}
          inputMode="numeric"
          autoComplete="cc-exp"
          onNext={() => form.setFocus('cvc')}
        />
        <FormTextField
          control={form.control}
          name="cvc"
          label="Security code"
          icon="lock"
          placeholder="CVC"
          inputMode="numeric"
          autoComplete="cc-csc"
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
        />
      </FieldGrid>
      <Card variant="filled" padding="compact" style={styles.note}>
        <Icon name="shield" color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.fill}>
          Your card goes straight to our payment processor. Noonplate never
          stores the full number.
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    marginTop: spacing.xs,
  },
});
