import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError } from './apiError';
import { errorCodeValues } from './generated/schema';
import type { ApiSchemas } from './schemas';

export const REQUEST_TIMEOUT_MS = 10_000;

export type SendRequest = <Reply>(config: AxiosRequestConfig) => Promise<Reply>;

function isJsonObject(body: unknown): body is Record<string, unknown> {
  return typeof body === 'object' && body !== null;
}

function isErrorReply(body: unknown): body is ApiSchemas['ApiError'] {
  return isJsonObject(body) && errorCodeValues.some((code) => code === body.code);
}

function createInvalidReplyError({ status }: AxiosResponse): ApiError {
  return new ApiError({ code: 'invalid_reply', message: `The reply with status ${status} is not API JSON.` });
}

function toApiError({ response, message }: AxiosError): ApiError {
  // Android reports a timeout as a network error, so the two are not distinguished.
  if (!response) return new ApiError({ code: 'offline', message });
  return isErrorReply(response.data) ? new ApiError(response.data) : createInvalidReplyError(response);
}

/** Returns a function that resolves with a reply's JSON body, or with null for status 204. */
export function createHttpClient(apiUrl: string): SendRequest {
  const client = axios.create({ baseURL: apiUrl });

  return async <Reply>(config: AxiosRequestConfig) => {
    // On iOS, axios's own timeout limits only idle time, not the whole call.
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await client.request<unknown>({ ...config, signal: controller.signal });
      if (response.status === 204) return null as Reply;
      if (!isJsonObject(response.data)) throw createInvalidReplyError(response);
      return response.data as Reply;
    } catch (error) {
      throw axios.isAxiosError(error) ? toApiError(error) : error;
    } finally {
      clearTimeout(timeout);
    }
  };
}
