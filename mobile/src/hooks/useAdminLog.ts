import type { AdminLogEntry } from '@noonplate/contracts';
import { listLogEntries } from '@/services/adminLogService';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useAdminLog(): PagedQuery<AdminLogEntry> {
  return usePagedQuery({
    queryKey: ['admin', 'log'],
    fetchPage: listLogEntries,
  });
}
