import type { Day, Today, Week } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function getToday(signal: AbortSignal): Promise<Today> {
  return (await apiClient.get<Today>('/today', { signal })).data;
}

export async function getWeek(signal: AbortSignal): Promise<Week> {
  return (await apiClient.get<Week>('/week', { signal })).data;
}

export async function skipDate(date: string): Promise<Day> {
  return (await apiClient.post<Day>(`/days/${date}/skip`)).data;
}

export async function unskipDate(date: string): Promise<Day> {
  return (await apiClient.delete<Day>(`/days/${date}/skip`)).data;
}
