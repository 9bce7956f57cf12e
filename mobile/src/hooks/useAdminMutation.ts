import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

export type AdminMutation<Variables, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

/** Stays pending until the mounted admin queries show the result. */
export function useAdminMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
): AdminMutation<Variables, Result> {
  const queryClient = useQueryClient();
  const invalidateQueries = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: ['admin'] });
  return useMutation({
    mutationFn,
    onSuccess: invalidateQueries,
    onError: () => void invalidateQueries(),
  });
}
