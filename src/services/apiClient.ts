import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError } from 'axios';
import { useSessionStore } from '../stores/sessionStore';
import type { Problem } from '../types/api';
import { ApiError } from '../utils/apiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Networks drop silent connections, so this request's failure does not mark the app offline. */
    isLongPoll?: boolean;
  }
}

export const REQUEST_TIMEOUT_MS = 15_000;

const GATEWAY_ERROR_STATUSES = [502, 503, 504];

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function getAuthorizationHeaders(): Record<string, string> {
  const { accessToken } = useSessionStore.getState();
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

function toApiError({ response, code, message }: AxiosError<Problem | undefined>): ApiError {
  if (response?.data?.code) {
    return new ApiError(response.data);
  }
  if (response && !GATEWAY_ERROR_STATUSES.includes(response.status)) {
    return new ApiError({ code: 'unexpected', status: response.status, detail: message });
  }
  return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', detail: message });
}

export function configureApiClient(baseUrl: string, onUnauthorized: () => void): void {
  apiClient.defaults.baseURL = baseUrl;

  apiClient.interceptors.request.clear();
  apiClient.interceptors.request.use(request => {
    request.headers.set(getAuthorizationHeaders());
    return request;
  });

  apiClient.interceptors.response.clear();
  apiClient.interceptors.response.use(
    response => {
      onlineManager.setOnline(true);
      return response;
    },
    (error: AxiosError<Problem | undefined>) => {
      if (error.code === 'ERR_CANCELED') {
        throw error;
      }
      const apiError = toApiError(error);
      if (!error.config?.isLongPoll) {
        onlineManager.setOnline(apiError.isServerReachable);
      }

      // A late 401 for an earlier user's token must not sign the current user out.
      const sentAuthorization = error.config?.headers.Authorization;
      if (
        apiError.status === 401 &&
        sentAuthorization &&
        sentAuthorization === getAuthorizationHeaders().Authorization
      ) {
        onUnauthorized();
      }
      throw apiError;
    },
  );
}
