export { createAbortError, runWithDeadline } from './deadline';
export { validateResponse } from './json-body';
export { MAX_RESPONSE_BYTES, requestJson, type JsonRequest } from './request-json';
export { createStatusError } from './status-error';
