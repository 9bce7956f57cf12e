import { yupResolver } from '@hookform/resolvers/yup';
import type { NewMetroRequest, ServiceAreaPreview } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/base/AppText';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateMetro, usePreviewServiceArea } from '@/hooks/useMetros';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import { applyApiError } from '@/utils/applyApiError';
import { METRO_NAME_MESSAGES, newMetroSchema } from '@/utils/manageForms';
import { describeOpening } from '@/utils/serviceEffects';
import { formatCount } from '@/utils/text';

const FIELD_MESSAGES = {
  name: METRO_NAME_MESSAGES,
  kitchenZip: {
    taken: 'Another metro has this ZIP code. Remove it there first.',
  },
};

function describeArea(area: ServiceAreaPreview): string {
  const takenText =
    area.takenZipCount > 0
      ? ` Other metros keep ${formatCount(area.takenZipCount, 'ZIP code')} in that radius.`
      : '';
  return `Sign-up opens right away in ${formatCount(area.zipCount, 'ZIP code')} around ${area.locationName ?? 'the kitchen'}. ${describeOpening(area.waitingCount)}${takenText}`;
}

export function NewMetroScreen({
  route,
}: ManageScreenProps<'NewMetro'>): ReactElement {
  const preview = usePreviewServiceArea();
  const createMetro = useCreateMetro();
  const form = useForm({
    resolver: yupResolver(newMetroSchema),
    defaultValues: {
      name: '',
      kitchenZip: route.params?.kitchenZip ?? '',
      radiusMiles: '5',
    },
  });
  const submitForm = useFormSubmit(
    form,
    values =>
      preview.mutateAsync({
        ...values,
        radiusMiles: Number(values.radiusMiles),
      }),
    FIELD_MESSAGES,
  );

  function confirmMetro(request: NewMetroRequest): void {
    createMetro.mutate(request, {
      onError: error => applyApiError(form, error, FIELD_MESSAGES),
      onSettled: preview.reset,
    });
  }

  return (
    <FormLayout
      form={form}
      title="New metro"
      submitLabel="Check the area"
      onSubmit={submitForm}
      isSaved={createMetro.isSuccess}
      savedMessage="Metro opened. Invite its team under Staff.">
      <AppText color="textSecondary">
        A metro is one kitchen and the ZIP codes around it. You can add or
        remove single ZIP codes afterward.
      </AppText>
      <FormTextField
        control={form.control}
        name="name"
        label="Metro name"
        icon="map"
        autoCapitalize="words"
        onNext={() => form.setFocus('kitchenZip')}
      />
      <FormTextField
        control={form.control}
        name="kitchenZip"
        label="Kitchen's ZIP code"
        icon="map-pin"
        inputMode="numeric"
        onNext={() => form.setFocus('radiusMiles')}
      />
      <FormTextField
        control={form.control}
        name="radiusMiles"
        label="Delivery radius in miles"
        icon="target"
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {preview.isSuccess && (
        <ConfirmSheet
          requiresConnection
          isVisible
          title={`Open ${preview.variables.name}?`}
          message={describeArea(preview.data)}
          confirmLabel="Open metro"
          cancelLabel="Keep editing"
          isLoading={createMetro.isPending}
          onConfirm={() => confirmMetro(preview.variables)}
          onClose={preview.reset}
        />
      )}
    </FormLayout>
  );
}
