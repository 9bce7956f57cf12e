import type {
  Metro,
  MetroDetail,
  MetroRequest,
  NewMetroRequest,
  ServiceAreaPreview,
  WaitlistDemand,
  ZipListPreview,
  ZipListRequest,
} from '@noonplate/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  changeZips,
  createMetro,
  getMetro,
  listMetros,
  listWaitlistDemand,
  previewServiceArea,
  previewZipList,
  setMetroActive,
  updateMetro,
  type ZipChange,
} from '@/services/metroService';
import { type AdminMutation, useAdminMutation } from './useAdminMutation';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useMetros(): UseQueryResult<Metro[]> {
  return useQuery({ queryKey: ['admin', 'metros'], queryFn: listMetros });
}

export function useMetro(metroId: string): UseQueryResult<MetroDetail> {
  return useQuery({
    queryKey: ['admin', 'metros', metroId],
    queryFn: () => getMetro(metroId),
  });
}

export function usePreviewServiceArea(): UseMutationResult<
  ServiceAreaPreview,
  Error,
  NewMetroRequest
> {
  return useMutation({
    mutationFn: ({ kitchenZip, radiusMiles }) =>
      previewServiceArea({ kitchenZip, radiusMiles }),
  });
}

export function useCreateMetro(): AdminMutation<NewMetroRequest, MetroDetail> {
  return useAdminMutation(createMetro);
}

export function useUpdateMetro(
  metroId: string,
): AdminMutation<MetroRequest, MetroDetail> {
  return useAdminMutation(request => updateMetro(metroId, request));
}

export function useSetMetroActive(
  metroId: string,
): AdminMutation<boolean, MetroDetail> {
  return useAdminMutation(isActive => setMetroActive(metroId, isActive));
}

export function usePreviewZipList(
  metroId: string,
): UseMutationResult<ZipListPreview, Error, ZipListRequest> {
  return useMutation({
    mutationFn: request => previewZipList(metroId, request),
  });
}

export function useChangeZips(
  metroId: string,
  change: ZipChange,
): AdminMutation<string[], MetroDetail> {
  return useAdminMutation(zips => changeZips(metroId, change, zips));
}

export function useWaitlistDemand(): PagedQuery<WaitlistDemand> {
  return usePagedQuery({
    queryKey: ['admin', 'waitlist'],
    fetchPage: listWaitlistDemand,
  });
}
