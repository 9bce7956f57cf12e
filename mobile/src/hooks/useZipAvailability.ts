import type { ZipAvailability } from '@noonplate/contracts';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getZipAvailability } from '@/services/zipService';
import { parseZip } from '@/utils/zip';

/** The query is disabled until `zipText` is a complete ZIP. */
export function useZipAvailability(
  zipText: string,
): UseQueryResult<ZipAvailability> {
  const zip = parseZip(zipText);
  return useQuery({
    queryKey: ['zipAvailability', zip],
    queryFn: zip ? () => getZipAvailability(zip) : skipToken,
  });
}
