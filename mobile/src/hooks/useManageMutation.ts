import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

/** Stays pending until the mounted admin queries show the result. */
export function useManageMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const invalidateQueries = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: ['admin'] });
  return useMutation({
    mutationFn,
    onSuccess: invalidateQueries,
    onError: () => void invalidateQueries(),
  });
}
