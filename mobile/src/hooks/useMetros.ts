import type { Metro } from '@noonplate/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listMetros } from '@/services/metroService';

export function useMetros(): UseQueryResult<Metro[]> {
  return useQuery({ queryKey: ['admin', 'metros'], queryFn: listMetros });
}
