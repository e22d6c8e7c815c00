import type { Route } from '@buscue/types';

import { getSearchKey } from './route-code-input';

/** Returns a string whose code unit order is the natural order of `code`, numbers first. */
function getSortKey(code: string): string {
  return getSearchKey(code).replace(/\d+/gu, (digits) => {
    const significantDigits = digits.replace(/^0+/u, '');
    return `${String(significantDigits.length).padStart(3, '0')}${significantDigits}`;
  });
}

// Hermes implements `localeCompare` with a call into the platform, which is slow inside a sort.
function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Natural order: 2, 10, 10A, 720, A1, N9, N29. */
export function compareRouteCodes(first: string, second: string): number {
  return compareStrings(getSortKey(first), getSortKey(second)) || compareStrings(first, second);
}

/** Returns a copy of `routes` in the natural order of their codes, then by destination. */
export function sortRoutes<Item extends Route>(routes: readonly Item[]): Item[] {
  return routes
    .map((route) => ({ route, sortKey: getSortKey(route.code) }))
    .sort(
      (first, second) =>
        compareStrings(first.sortKey, second.sortKey) ||
        compareStrings(first.route.code, second.route.code) ||
        compareStrings(first.route.destination, second.route.destination),
    )
    .map(({ route }) => route);
}
