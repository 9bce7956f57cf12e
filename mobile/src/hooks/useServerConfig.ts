import type { ServerConfig } from '@noonplate/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getServerConfig } from '@/services/systemService';

const SERVER_CONFIG_QUERY_KEY = ['serverConfig'] as const;

export function useServerConfig(): UseQueryResult<ServerConfig> {
  return useQuery({
    queryKey: SERVER_CONFIG_QUERY_KEY,
    queryFn: getServerConfig,
    meta: { isPersisted: true },
  });
}

/** The operator's terms and privacy policy, where configured. */
export function useLegalLinks(): { title: string; url: string }[] {
  const { termsUrl, privacyUrl } = useServerConfig().data ?? {};
  return [
    ...(termsUrl ? [{ title: 'Terms of service', url: termsUrl }] : []),
    ...(privacyUrl ? [{ title: 'Privacy policy', url: privacyUrl }] : []),
  ];
}

/** False until the configuration has loaded. */
export function useIsSmsAvailable(): boolean {
  return useServerConfig().data?.isSmsAvailable ?? false;
}
