import { yupResolver } from '@hookform/resolvers/yup';
import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Notice } from '@/components/feedback/Notice';
import { FieldError } from '@/components/forms/FieldError';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FormTextField } from '@/components/forms/FormTextField';
import { TimeField } from '@/components/forms/TimeField';
import { FormLayout } from '@/components/layout/FormLayout';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateMetro } from '@/hooks/useMetros';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import { formatLocalTime, formatTimeWindow } from '@/utils/localTime';
import { METRO_NAME_MESSAGES, metroSchema } from '@/utils/manageForms';

const FIELD_MESSAGES = {
  name: METRO_NAME_MESSAGES,
  deliveryStart: {
    out_of_range: `Start after the ${formatLocalTime(CUTOFF_LOCAL_TIME)} cutoff.`,
    taken: "A customer's delivery window starts before this.",
  },
  deliveryEnd: { taken: "A customer's delivery window ends after this." },
};

export function EditMetroScreen({
  route,
}: ManageScreenProps<'EditMetro'>): ReactElement {
  const {
    id,
    name,
    deliveryStart,
    deliveryEnd,
    earliestWindowStart,
    latestWindowEnd,
  } = route.params.metro;
  const updateMetro = useUpdateMetro(id);
  const form = useForm({
    resolver: yupResolver(metroSchema),
    defaultValues: { name, deliveryStart, deliveryEnd },
  });
  const submitForm = useFormSubmit(
    form,
    updateMetro.mutateAsync,
    FIELD_MESSAGES,
  );
  const start = useController({ control: form.control, name: 'deliveryStart' });
  const end = useController({ control: form.control, name: 'deliveryEnd' });

  return (
    <FormLayout
      form={form}
      title="Name and hours"
      onSubmit={submitForm}
      isSaved={updateMetro.isSuccess}
      savedMessage="Metro saved.">
      <FormTextField
        control={form.control}
        name="name"
        label="Metro name"
        icon="map"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FieldGrid>
        <TimeField
          label="Deliver from"
          value={start.field.value}
          isInvalid={start.fieldState.invalid}
          onChange={start.field.onChange}
        />
        <TimeField
          label="Until"
          value={end.field.value}
          isInvalid={end.fieldState.invalid}
          onChange={end.field.onChange}
        />
      </FieldGrid>
      <FieldError
        message={(start.fieldState.error ?? end.fieldState.error)?.message}
      />
      <Notice
        message={
          earliestWindowStart && latestWindowEnd
            ? `Customers' delivery windows span ${formatTimeWindow(earliestWindowStart, latestWindowEnd)}, so the hours must cover that. Times are the kitchen's.`
            : "Customers choose a delivery window inside these hours. Times are the kitchen's."
        }
      />
    </FormLayout>
  );
}
