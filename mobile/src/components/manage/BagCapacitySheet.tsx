import { yupResolver } from '@hookform/resolvers/yup';
import type { StaffMember } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSetBagCapacity } from '@/hooks/useStaff';
import { bagCapacitySchema } from '@/utils/manageForms';

export function BagCapacitySheet({
  courier,
  onClose,
}: {
  courier: StaffMember;
  onClose: () => void;
}): ReactElement {
  const setBagCapacity = useSetBagCapacity(courier.id);
  const form = useForm({
    resolver: yupResolver(bagCapacitySchema),
    defaultValues: { bagCapacity: String(courier.bagCapacity) },
  });
  const submitForm = useFormSubmit(form, async ({ bagCapacity }) => {
    await setBagCapacity.mutateAsync(Number(bagCapacity));
    onClose();
  });
  return (
    <ModalSheet
      isVisible
      title="Bag capacity"
      subtitle="A run returns to the kitchen when the bag is empty."
      onClose={onClose}
      footer={
        <FormSubmit control={form.control} label="Save" onPress={submitForm} />
      }>
      <FormTextField
        control={form.control}
        name="bagCapacity"
        label="Meals per trip"
        icon="shopping-bag"
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </ModalSheet>
  );
}
