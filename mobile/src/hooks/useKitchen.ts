import type { KitchenDay, ShortagePreview } from '@noonplate/contracts';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import {
  createLabelUrl,
  getKitchenDay,
  previewShortage,
  reportShortage,
  startDish,
} from '@/services/kitchenService';
import { showErrorToast } from '@/store/toasts';
import { openExternalUrl } from '@/utils/externalUrls';
import { createIdempotencyKey } from '@/utils/idempotencyKey';

const KITCHEN_QUERY_KEY = ['kitchen'];
const KITCHEN_POLL_INTERVAL_MS = 15_000;

/** `date` defaults to the metro's current date. Polls while the screen is focused. */
export function useKitchenDay(date?: string): UseQueryResult<KitchenDay> {
  return useQuery({
    queryKey: [...KITCHEN_QUERY_KEY, { date }],
    queryFn: ({ signal }) => getKitchenDay(date, signal),
    subscribed: useIsFocused(),
    refetchInterval: KITCHEN_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

export function useStartDish(
  date: string,
  dishId: string,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => startDish(date, dishId),
    onError: error => showErrorToast(error),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: KITCHEN_QUERY_KEY }),
  });
}

export function usePreviewShortage(
  date: string,
  dishId: string,
): UseMutationResult<ShortagePreview, Error, number> {
  return useMutation({
    mutationFn: missingPortionCount =>
      previewShortage(date, dishId, missingPortionCount),
  });
}

/** All attempts of one mounted component share an idempotency key, so at most one takes effect. */
export function useReportShortage(
  date: string,
  dishId: string,
): UseMutationResult<void, Error, ShortagePreview> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createIdempotencyKey);
  return useMutation({
    mutationFn: preview =>
      reportShortage(date, dishId, preview, idempotencyKey),
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: KITCHEN_QUERY_KEY }),
  });
}

/** Opens the PDF in the system's viewer, which prints it. */
export function useOpenLabels(
  date: string,
  dishId: string | undefined,
): UseMutationResult<string, Error, void> {
  return useMutation({
    mutationFn: () => createLabelUrl(date, dishId),
    onSuccess: url => openExternalUrl(url, "We couldn't open the labels."),
    onError: error => showErrorToast(error),
  });
}
