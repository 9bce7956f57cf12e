import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { devApi } from './queries';
import { RequestError } from './RequestError';

export function ResetButton({
  onReset,
}: {
  onReset: () => void;
}): ReactElement {
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: devApi.resetDatabase,
    onSuccess: () => {
      onReset();
      return queryClient.invalidateQueries();
    },
  });

  function confirmReset(): void {
    if (window.confirm('Delete all dev data and seed it again?')) {
      mutate();
    }
  }

  return (
    <>
      {error && <RequestError error={error} />}
      <button type="button" disabled={isPending} onClick={confirmReset}>
        {isPending ? 'Resetting…' : 'Reset data'}
      </button>
    </>
  );
}
