import { yupResolver } from '@hookform/resolvers/yup';
import type { ZipListPreview } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/base/AppText';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { ZipPreviewSheet } from '@/components/manage/ZipPreviewSheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMetros, usePreviewZipList } from '@/hooks/useMetros';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import { zipListSchema } from '@/utils/manageForms';

const FIELD_MESSAGES = {
  text: {
    invalid: 'A quotation mark is never closed. Remove it and check again.',
    too_many: 'That is too many ZIP codes at once. Paste them in parts.',
  },
};

export function ZipListScreen({
  route,
}: ManageScreenProps<'ZipList'>): ReactElement {
  const { metroId, change, initialText = '' } = route.params;
  const metro = useMetros().data?.find(({ id }) => id === metroId);
  const previewList = usePreviewZipList(metroId);
  const [preview, setPreview] = useState<ZipListPreview | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: yupResolver(zipListSchema),
    defaultValues: { text: initialText },
  });
  const submitForm = useFormSubmit(
    form,
    async values => setPreview(await previewList.mutateAsync(values)),
    FIELD_MESSAGES,
  );

  return (
    <FormLayout
      form={form}
      title={change === 'add' ? 'Add ZIP codes' : 'Remove ZIP codes'}
      submitLabel="Check the list"
      onSubmit={submitForm}
      isSaved={isSaved}
      savedMessage="ZIP codes updated.">
      <AppText color="textSecondary">
        Type ZIP codes, or paste cells straight from a spreadsheet. You'll see
        what we understood before anything changes.
      </AppText>
      <FormTextField
        control={form.control}
        name="text"
        label={metro ? `ZIP codes for ${metro.name}` : 'ZIP codes'}
        multiline
        numberOfLines={10}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {preview && !isSaved && (
        <ZipPreviewSheet
          metroId={metroId}
          change={change}
          text={form.getValues('text')}
          initialPreview={preview}
          onSaved={() => setIsSaved(true)}
          onClose={() => setPreview(null)}
        />
      )}
    </FormLayout>
  );
}
