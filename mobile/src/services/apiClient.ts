import type { ErrorResponse } from '@noonplate/contracts';
import { ERROR_STATUS_BY_CODE } from '@noonplate/contracts/constants';
import axios, { AxiosError, type AxiosResponse, isAxiosError } from 'axios';
import type { AppPlatform, Unsubscribe } from '@/platform/types';
import { appStore } from '@/store/appStore';
import { serverStatusAtom } from '@/store/connectivity';
import { recordServerTime } from '@/store/serverClock';
import { endSession, sessionAtom } from '@/store/session';
import { ApiError } from '@/types/ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 120_000;
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

/** Every failed request rejects with an `ApiError`, unless it was canceled. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

type ErrorBody = Partial<ErrorResponse> | null;

function getAuthorizationHeader(): string | undefined {
  const session = appStore.get(sessionAtom);
  return session ? `Bearer ${session.token}` : undefined;
}

function createApiError({
  code,
  message,
  response,
}: AxiosError<ErrorBody>): ApiError {
  const body = response?.data;
  if (body?.code && body.code in ERROR_STATUS_BY_CODE) {
    return new ApiError(body.code, body.message ?? message, body.fields);
  }
  if (response && !GATEWAY_ERROR_STATUSES.includes(response.status)) {
    return new ApiError('internal_error', message);
  }
  return new ApiError(
    code === AxiosError.ETIMEDOUT ? 'timeout' : 'network',
    message,
  );
}

export function configureApiClient(
  platform: Pick<AppPlatform, 'apiUrl' | 'tokenStorage' | 'cacheStorage'>,
): Unsubscribe {
  apiClient.defaults.baseURL = platform.apiUrl;

  apiClient.interceptors.request.use(config => {
    config.headers.Authorization ??= getAuthorizationHeader();
    // Without a body, axios declares a form content type in React Native, which the API rejects.
    if (config.method === 'post' || config.method === 'put') {
      config.data ??= {};
    }
    return config;
  });

  apiClient.interceptors.response.use(
    (response: AxiosResponse<{ serverTime?: string } | null>) => {
      appStore.set(serverStatusAtom, 'reachable');
      if (response.data?.serverTime) {
        recordServerTime(response.data.serverTime);
      }
      return response;
    },
    async (error: unknown) => {
      if (
        !isAxiosError<ErrorBody>(error) ||
        error.code === AxiosError.ERR_CANCELED
      ) {
        throw error;
      }
      const apiError = createApiError(error);
      if (apiError.code === 'timeout') {
        appStore.set(serverStatusAtom, status =>
          status === 'reachable' ? 'unknown' : status,
        );
      } else {
        appStore.set(
          serverStatusAtom,
          apiError.code === 'network' ? 'unreachable' : 'reachable',
        );
      }
      // A late 401 for an earlier token must not end the current session.
      if (
        apiError.code === 'unauthenticated' &&
        error.config?.headers.Authorization === getAuthorizationHeader()
      ) {
        await endSession(platform, 'expired');
      }
      throw apiError;
    },
  );

  return () => {
    apiClient.interceptors.request.clear();
    apiClient.interceptors.response.clear();
  };
}
