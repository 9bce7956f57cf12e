import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Resets `form` whenever `source` changes, unless the form has unsaved input. */
export function useSyncPristineForm<Source, Values extends FieldValues>(
  form: UseFormReturn<Values>,
  source: Source,
  createValues: (source: Source) => Values,
): void {
  const { isDirty } = form.formState;
  const syncForm = useEffectEvent((currentSource: Source) => {
    if (!isDirty) {
      form.reset(createValues(currentSource), { keepErrors: true });
    }
  });
  useEffect(() => syncForm(source), [source]);
}
