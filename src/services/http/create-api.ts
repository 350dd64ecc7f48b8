import { SECOND, type ApiErrorBody } from '@daykeel/domain';
import axios, { isAxiosError, type AxiosError, type AxiosInstance } from 'axios';
import { ApiError } from './api-error';

const TIMEOUT = 15 * SECOND;

export interface Credentials {
  token(): string | undefined;
  /** The server no longer accepts the current token. */
  onRefused(code: string): void;
}

const isErrorBody = (body: unknown): body is ApiErrorBody =>
  typeof body === 'object' && body !== null && 'code' in body && 'message' in body;

function toApiError({ response, code, message }: AxiosError): ApiError {
  if (!response) {
    const timedOut = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError(0, { code: timedOut ? 'timeout' : 'unreachable', message });
  }
  return new ApiError(
    response.status,
    isErrorBody(response.data) ? response.data : { code: 'unexpected_answer', message },
  );
}

export function createApi(serverUrl: string, credentials: Credentials): AxiosInstance {
  const api = axios.create({ baseURL: serverUrl, timeout: TIMEOUT, allowAbsoluteUrls: false });
  const bearer = () => `Bearer ${credentials.token()}`;

  api.interceptors.request.use(request => {
    if (credentials.token()) request.headers.Authorization ??= bearer();
    return request;
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError<unknown>(error)) throw error;
    const { response, config } = error;
    // A proxy's 401, or a late one for an earlier session, says nothing about this session.
    const aboutThisSession = config?.headers.Authorization === bearer();
    if (response?.status === 401 && isErrorBody(response.data) && aboutThisSession) {
      credentials.onRefused(response.data.code);
    }
    throw toApiError(error);
  });
  return api;
}
