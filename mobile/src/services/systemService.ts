import type { ServerConfig } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function getServerConfig(): Promise<ServerConfig> {
  return (await apiClient.get<ServerConfig>('/config')).data;
}

export async function checkHealth(): Promise<void> {
  await apiClient.get('/health');
}
