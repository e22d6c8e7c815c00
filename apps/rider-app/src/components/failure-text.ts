import type { ServiceErrorKind } from '@buscue/types';

const SERVER_FAULT_TEXT = 'The bus service is not answering properly.';

/** The cause of a failed feed request, in the rider's words. */
export const FEED_FAILURE_TEXT: Record<ServiceErrorKind, string> = {
  unreachable: 'Check your internet connection.',
  timeout: 'The bus service is taking too long to answer.',
  aborted: 'The request was interrupted.',
  'rate-limited': 'The bus service is busy.',
  server: SERVER_FAULT_TEXT,
  'bad-request': SERVER_FAULT_TEXT,
  malformed: 'The reply could not be read. If you are on Wi-Fi, it may need you to sign in.',
  oversized: 'The bus service sent a reply that is too large.',
  unauthorized: 'The bus service refused this app’s key. Tell whoever gave you the app.',
  'not-found': 'The bus service no longer lists this stop. Choose another stop.',
  'out-of-area': 'This place is outside the bus service’s area.',
};
