import { ApiError, getFailureStatus, toApiError } from '../../api/errors';

const API_ERROR_BODY = { code: 'duplicate_report', message: 'Duplicate.' };

test.each([
  ['ERR_NETWORK', 'network'],
  ['ECONNABORTED', 'busy'],
  ['ETIMEDOUT', 'busy'],
])('no response with the axios code %s is %s', (code, kind) => {
  expect(toApiError({ code })).toMatchObject({ kind, code: null });
});

test.each([
  [429, API_ERROR_BODY, 'busy'],
  [500, 'Internal Server Error', 'busy'],
  [502, '<html>Bad Gateway</html>', 'busy'],
  [503, API_ERROR_BODY, 'busy'],
  [511, '<html>Sign in</html>', 'intercepted'],
  [403, '<html>Sign in</html>', 'intercepted'],
  [404, null, 'intercepted'],
])('status %d with the body %j is %s', (status, data, kind) => {
  expect(toApiError({ response: { status, data } })).toMatchObject({ kind, code: null });
});

test('a 4xx in the API’s error format is a refusal with its code', () => {
  const error = toApiError({ response: { status: 409, data: API_ERROR_BODY } });

  expect(error).toMatchObject({ kind: 'refused', code: 'duplicate_report' });
});

test.each([
  ['network', null, 'offline'],
  ['intercepted', null, 'offline'],
  ['busy', null, 'busy'],
  ['refused', 'outside_coverage', 'outside_coverage'],
  ['refused', 'invalid_request', 'busy'],
])('kind %s with code %s gives the status %s', (kind, code, status) => {
  expect(getFailureStatus(new ApiError(kind, code))).toBe(status);
});

test('a programming error is not reported as a failed request', () => {
  expect(() => getFailureStatus(new TypeError('x is undefined'))).toThrow('x is undefined');
});
