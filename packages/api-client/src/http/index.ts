export { runWithDeadline } from './deadline';
export { MAX_RESPONSE_BYTES, requestJson, type JsonRequest } from './request-json';
export { createStatusError } from './status-error';
