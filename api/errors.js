/**
 * A failed request. `kind` is one of:
 * - `network`: no response arrived; the server may or may not have received the request
 * - `intercepted`: something other than the API responded, such as a Wi-Fi login page
 * - `busy`: a timeout, a 429 or a 5xx
 * - `refused`: the API rejected the request, and `code` says why
 */
export class ApiError extends Error {
  constructor(kind, code = null) {
    super(`API request failed: kind=${kind} code=${code}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.code = code;
  }
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const TOO_MANY_REQUESTS = 429;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

/** Converts an axios error, whose config holds ids and positions, to an ApiError with neither. */
export function toApiError({ response, code }) {
  if (!response) {
    return new ApiError(TIMEOUT_CODES.includes(code) ? 'busy' : 'network');
  }
  const { status, data } = response;
  if (status === NETWORK_AUTHENTICATION_REQUIRED) return new ApiError('intercepted');
  if (status === TOO_MANY_REQUESTS || status >= 500) return new ApiError('busy');
  if (typeof data?.code === 'string') return new ApiError('refused', data.code);
  return new ApiError('intercepted');
}

/** Returns the search status for a failed read, and rethrows anything but an ApiError. */
export function getFailureStatus(error) {
  if (!(error instanceof ApiError)) throw error;
  if (error.code === 'outside_coverage') return 'outside_coverage';
  return error.kind === 'network' || error.kind === 'intercepted' ? 'offline' : 'busy';
}
