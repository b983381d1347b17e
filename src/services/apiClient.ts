import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { useSessionStore } from '../stores/sessionStore';
import type { Creation, Problem } from '../types/api';
import { ApiError } from '../utils/apiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Networks drop silent connections, so this request's failure does not mark the app offline. */
    isLongPoll?: boolean;
    /** Marks a POST that stores nothing the user will see, such as a check or an upload. */
    isRepeatable?: boolean;
    /** Set by the response interceptor. */
    busyRetryCount?: number;
    /** Set by the request interceptor. */
    sendState?: { sentAtMs: number; wasOnline: boolean };
  }
}

export const REQUEST_TIMEOUT_MS = 15_000;

const GATEWAY_ERROR_STATUSES = [502, 503, 504];
const BUSY_RETRY_MAX_COUNT = 2;
const READ_METHODS = ['get', 'head'];

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function getAuthorizationHeaders(): Record<string, string> {
  const { accessToken } = useSessionStore.getState();
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

/** Android reports a timeout as a network error, so the elapsed time decides too. */
function hasTimedOut({ code, config }: AxiosError): boolean {
  const elapsedMs = Date.now() - (config?.sendState?.sentAtMs ?? Date.now());
  return code === 'ETIMEDOUT' || elapsedMs >= (config?.timeout ?? REQUEST_TIMEOUT_MS);
}

/** A write that started offline is reported as unreachable, because it most likely never left. */
function mayHaveBeenSaved({ config }: AxiosError): boolean {
  const isWrite = !READ_METHODS.includes(config?.method ?? 'get') && !config?.isRepeatable;
  return isWrite && config?.sendState?.wasOnline === true;
}

function toApiError(error: AxiosError<Problem | undefined>): ApiError {
  const { response, message } = error;
  if (response?.data?.code) {
    return new ApiError(response.data);
  }
  if (response && !GATEWAY_ERROR_STATUSES.includes(response.status)) {
    return new ApiError({ code: 'unexpected', status: response.status, detail: message });
  }
  return new ApiError({
    code: hasTimedOut(error) ? 'timeout' : 'unreachable',
    detail: message,
    isOutcomeUnknown: mayHaveBeenSaved(error),
  });
}

/** A busy server has done nothing, so any request can be repeated. Jitter spreads the repeats. */
async function repeatAfterBusy(
  config: AxiosRequestConfig,
  { problem }: ApiError,
): Promise<AxiosResponse> {
  const delayMs = (problem.retryAfterSeconds ?? 1) * 1000 * (1 + Math.random() / 2);
  await new Promise<void>(resolve => setTimeout(resolve, delayMs));
  if (config.headers?.Authorization !== getAuthorizationHeaders().Authorization) {
    // The request must not be sent in the name of a user who has signed in since.
    throw new ApiError(problem);
  }
  return apiClient.request({ ...config, busyRetryCount: (config.busyRetryCount ?? 0) + 1 });
}

/** Sends a create whose `body` has a client id. */
export async function postCreation<Item>(
  path: string,
  body: { clientId?: string },
): Promise<Creation<Item>> {
  const { data, headers } = await apiClient.post<Item>(path, body);
  return { record: data, isReplay: headers['idempotent-replayed'] === 'true' };
}

export function configureApiClient(baseUrl: string, onUnauthorized: () => void): void {
  apiClient.defaults.baseURL = baseUrl;

  apiClient.interceptors.request.clear();
  apiClient.interceptors.request.use(request => {
    if (!request.headers.hasAuthorization()) {
      request.headers.set(getAuthorizationHeaders());
    }
    request.sendState = { sentAtMs: Date.now(), wasOnline: onlineManager.isOnline() };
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
      const { config } = error;
      if (
        config &&
        apiError.code === 'server_busy' &&
        (config.busyRetryCount ?? 0) < BUSY_RETRY_MAX_COUNT
      ) {
        return repeatAfterBusy(config, apiError);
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
