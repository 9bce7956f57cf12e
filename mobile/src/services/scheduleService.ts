import type {
  PauseRequest,
  SavedSchedule,
  Schedule,
  ScheduleDay,
  ScheduleRequest,
  ScheduleTerms,
} from '@noonplate/contracts';
import { hasErrorCode } from '@/utils/errors';
import { apiClient } from './apiClient';

export async function getSchedule(): Promise<Schedule> {
  return (await apiClient.get<Schedule>('/schedule')).data;
}

export async function getScheduleTerms(): Promise<ScheduleTerms> {
  return (await apiClient.get<ScheduleTerms>('/schedule/terms')).data;
}

/** Resolves to the stored schedule when an earlier request has already started it. */
export async function startSchedule(
  request: ScheduleRequest,
): Promise<Schedule> {
  try {
    return (await apiClient.post<Schedule>('/schedule', request)).data;
  } catch (error) {
    if (hasErrorCode(error, 'invalid_state')) {
      return getSchedule();
    }
    throw error;
  }
}

export async function saveScheduleDays(
  days: ScheduleDay[],
): Promise<SavedSchedule> {
  return (await apiClient.put<SavedSchedule>('/schedule', { days })).data;
}

export async function pauseSchedule(
  request: PauseRequest,
): Promise<SavedSchedule> {
  return (await apiClient.post<SavedSchedule>('/schedule/pause', request)).data;
}

export async function resumeSchedule(): Promise<SavedSchedule> {
  return (await apiClient.post<SavedSchedule>('/schedule/resume', {})).data;
}
