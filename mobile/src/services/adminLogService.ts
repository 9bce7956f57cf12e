import type { AdminLogEntry, Page } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function listLogEntries(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<AdminLogEntry>> {
  return (
    await apiClient.get<Page<AdminLogEntry>>('/admin/log', {
      params: { cursor },
      signal,
    })
  ).data;
}
