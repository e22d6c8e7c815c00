/** Returns the key by which route codes are compared: NFKC, upper case, without whitespace. */
export function getRouteCodeKey(code: string): string {
  return code.normalize('NFKC').toUpperCase().replace(/\s/gu, '');
}

export function isSameRouteCode(first: string, second: string): boolean {
  return getRouteCodeKey(first) === getRouteCodeKey(second);
}
