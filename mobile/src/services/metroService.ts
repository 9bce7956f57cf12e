import type {
  Metro,
  MetroDetail,
  MetroRequest,
  NewMetroRequest,
  Page,
  ServiceArea,
  ServiceAreaPreview,
  WaitlistDemand,
  ZipListPreview,
  ZipListRequest,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export type ZipChange = 'add' | 'remove';

export async function listMetros(): Promise<Metro[]> {
  return (await apiClient.get<Page<Metro>>('/admin/metros')).data.items;
}

export async function getMetro(metroId: string): Promise<MetroDetail> {
  return (await apiClient.get<MetroDetail>(`/admin/metros/${metroId}`)).data;
}

export async function previewServiceArea(
  area: ServiceArea,
): Promise<ServiceAreaPreview> {
  return (
    await apiClient.post<ServiceAreaPreview>('/admin/metros/preview', area)
  ).data;
}

export async function createMetro(
  request: NewMetroRequest,
): Promise<MetroDetail> {
  return (await apiClient.post<MetroDetail>('/admin/metros', request)).data;
}

export async function updateMetro(
  metroId: string,
  request: MetroRequest,
): Promise<MetroDetail> {
  return (await apiClient.put<MetroDetail>(`/admin/metros/${metroId}`, request))
    .data;
}

export async function setMetroActive(
  metroId: string,
  isActive: boolean,
): Promise<MetroDetail> {
  const path = `/admin/metros/${metroId}/${isActive ? 'reactivate' : 'deactivate'}`;
  return (await apiClient.post<MetroDetail>(path, {})).data;
}

export async function previewZipList(
  metroId: string,
  request: ZipListRequest,
): Promise<ZipListPreview> {
  const path = `/admin/metros/${metroId}/zips/preview`;
  return (await apiClient.post<ZipListPreview>(path, request)).data;
}

export async function changeZips(
  metroId: string,
  change: ZipChange,
  zips: string[],
): Promise<MetroDetail> {
  const path = `/admin/metros/${metroId}/zips/${change}`;
  return (await apiClient.post<MetroDetail>(path, { zips })).data;
}

export async function listWaitlistDemand(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<WaitlistDemand>> {
  return (
    await apiClient.get<Page<WaitlistDemand>>('/admin/waitlist', {
      params: { cursor },
      signal,
    })
  ).data;
}
