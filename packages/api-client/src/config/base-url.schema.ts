import * as z from 'zod/mini';

/** `hostname` is in the URL parser's canonical form: dotted decimal, or IPv6 in brackets. */
function isLoopbackOrPrivateHost(hostname: string): boolean {
  if (hostname === 'localhost' || hostname === '[::1]') return true;
  if (/^\[f[cd][0-9a-f]{2}:/.test(hostname)) return true;
  if (!/^\d+\.\d+\.\d+\.\d+$/.test(hostname)) return false;
  return /^(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))\./.test(hostname);
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** No message repeats the value, which could hold a key or a password. */
function findUrlProblem(text: string): string | null {
  const url = parseUrl(text);
  if (!url || !['https:', 'http:'].includes(url.protocol)) {
    return 'must be an absolute https or http URL';
  }
  if (url.username || url.password || url.search || url.hash) {
    return 'must not contain credentials, a query or a fragment';
  }
  if (url.protocol === 'http:' && !isLoopbackOrPrivateHost(url.hostname)) {
    return 'must use https:// unless the host is loopback or in a private address range';
  }
  return null;
}

/** Outputs the URL without trailing slashes. An issue's message continues the setting's name. */
export const baseUrlSchema = z.pipe(
  z.string('is required').check(
    z.trim(),
    z.superRefine((text, context) => {
      const message = findUrlProblem(text);
      if (message) context.addIssue(message);
    }),
  ),
  z.transform((text) => {
    const { protocol, host, pathname } = new URL(text);
    return `${protocol}//${host}${pathname.replace(/\/+$/, '')}`;
  }),
);
