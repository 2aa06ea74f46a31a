import type { ApiSchemas } from './schemas';

/**
 * The server's error codes, and two that the client reports. `offline`: no reply arrived in time.
 * `invalid_reply`: the reply is not the API's JSON, as from a captive portal or a failing proxy.
 */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'offline' | 'invalid_reply';

export type ApiErrorDetails = Omit<ApiSchemas['ApiError'], 'code'> & { code: ApiErrorCode };

/** Every failed API call rejects with this error. */
export class ApiError extends Error {
  readonly details: ApiErrorDetails;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.details = details;
  }
}
