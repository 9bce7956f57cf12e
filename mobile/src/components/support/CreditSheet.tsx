import { yupResolver } from '@hookform/resolvers/yup';
import type { Order } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { TextAction } from '@/components/base/TextAction';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreditOrder } from '@/hooks/useSupport';
import { getCreditableCents } from '@/utils/credits';
import { formatCents, parsePriceCents } from '@/utils/money';

interface CreditSheetProps {
  /** The thread that announces the credit. Defaults to a new one. */
  threadId?: string;
  order: Order;
  isVisible: boolean;
  onClose: () => void;
}

export function CreditSheet({
  threadId,
  order,
  isVisible,
  onClose,
}: CreditSheetProps): ReactElement {
  const credit = useCreditOrder(threadId);
  const remainingCents = getCreditableCents(order);
  const form = useForm({
    defaultValues: { amount: '' },
    resolver: yupResolver(
      object({
        amount: string()
          .defined()
          .test(
            'range',
            `Enter an amount from $0.01 to ${formatCents(remainingCents)}.`,
            text => {
              const amountCents = parsePriceCents(text);
              return amountCents > 0 && amountCents <= remainingCents;
            },
          ),
      }),
    ),
  });
  const submitForm = useFormSubmit(form, async ({ amount }) => {
    await credit.mutateAsync({
      orderId: order.id,
      amountCents: parsePriceCents(amount),
    });
    form.reset();
    onClose();
  });

  return (
    <ModalSheet
      isVisible={isVisible}
      title={`Credit order ${order.code}`}
      subtitle={`Up to ${formatCents(remainingCents)} as wallet cash. A credit can't be taken back.`}
      isDismissible={!credit.isPending}
      onClose={onClose}
      footer={
        <FormSubmit
          control={form.control}
          label="Add to wallet"
          onPress={submitForm}
        />
      }>
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount"
        icon="dollar-sign"
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <TextAction
        label={`Use the full ${formatCents(remainingCents)}`}
        onPress={() =>
          form.setValue('amount', (remainingCents / 100).toFixed(2), {
            shouldValidate: true,
          })
        }
      />
    </ModalSheet>
  );
}
