import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { formatCount } from '@/utils/text';

const shortageSchema = object({
  missingPortionCount: string()
    .defined()
    .trim()
    .matches(/^0*[1-9]\d*$/, 'Enter a whole number, 1 or more.'),
});

interface ShortageFormProps {
  unsentPortionCount: number;
  onSubmit: (missingPortionCount: number) => Promise<unknown>;
}

export function ShortageForm({
  unsentPortionCount,
  onSubmit,
}: ShortageFormProps): ReactElement {
  const form = useForm({
    resolver: yupResolver(shortageSchema),
    defaultValues: { missingPortionCount: '' },
  });
  const submitForm = useFormSubmit(
    form,
    values => onSubmit(Number(values.missingPortionCount)),
    {
      missingPortionCount: {
        out_of_range: `That's more than the ${formatCount(unsentPortionCount, 'portion')} still to go out.`,
      },
    },
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="missingPortionCount"
        label="How many portions are missing?"
        inputMode="numeric"
        enterKeyHint="next"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <FormSubmit
        control={form.control}
        label="Review refunds"
        onPress={submitForm}
      />
    </>
  );
}
