/**
 * `code` is the server's error code, `offline` (no connection, or no answer in time) or `cancelled`.
 * The AI client adds `consent_required` and `premium_required`.
 */
export class ApiError extends Error {
  constructor(code, { status = null, retryAfterSeconds = null } = {}) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
