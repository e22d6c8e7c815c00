import type { Route } from '@buscue/types';
import { distance as getEditDistance } from 'fastest-levenshtein';

import {
  getRouteCodeError,
  getSearchKey,
  MAX_INPUT_LENGTH,
  TOO_LONG_MESSAGE,
} from './route-code-input';
import { groupBy } from '../collections';
import { sortRoutes } from './route-order';

const MAX_EDIT_DISTANCE = 2;
const MAX_ALTERNATIVE_CODE_COUNT = 3;

export type RouteSearchResult<Item extends Route = Route> =
  | { kind: 'all'; routes: Item[] }
  | { kind: 'matches'; routes: Item[] }
  | { kind: 'invalid'; message: string }
  /** `alternatives` holds up to three codes, each with all of its destinations. */
  | { kind: 'no-match'; code: string; alternatives: Item[] };

type RoutesByKey<Item> = ReadonlyMap<string, Item[]>;

function findMatches<Item extends Route>(inputKey: string, routesByKey: RoutesByKey<Item>): Item[] {
  const prefixMatches = Array.from(routesByKey)
    .filter(([key]) => key !== inputKey && key.startsWith(inputKey))
    .flatMap(([, routes]) => routes);
  return [...(routesByKey.get(inputKey) ?? []), ...prefixMatches];
}

function replaceConfusableLetters(key: string): string {
  return key.replace(/O/gu, '0').replace(/I/gu, '1');
}

function rankRouteAlternatives<Item extends Route>(
  inputKey: string,
  routesByKey: RoutesByKey<Item>,
): Item[] {
  const confusableInput = replaceConfusableLetters(inputKey);
  return Array.from(routesByKey)
    .map(([key, routes]) => ({ key, routes, distance: getEditDistance(inputKey, key) }))
    .filter(({ distance }) => distance <= MAX_EDIT_DISTANCE)
    .map((candidate, index) => ({
      ...candidate,
      index,
      confusableDistance: getEditDistance(confusableInput, replaceConfusableLetters(candidate.key)),
    }))
    .sort(
      (first, second) =>
        first.confusableDistance - second.confusableDistance ||
        first.distance - second.distance ||
        first.index - second.index,
    )
    .slice(0, MAX_ALTERNATIVE_CODE_COUNT)
    .flatMap(({ routes }) => routes);
}

/** Matching precedes validation, because feeds have codes that break the rule for input. */
export function searchRoutes<Item extends Route>(
  text: string,
  routes: readonly Item[],
): RouteSearchResult<Item> {
  if (text.length > MAX_INPUT_LENGTH) return { kind: 'invalid', message: TOO_LONG_MESSAGE };
  const inputKey = getSearchKey(text);
  const sortedRoutes = sortRoutes(routes);
  if (inputKey === '') return { kind: 'all', routes: sortedRoutes };

  const routesByKey = groupBy(sortedRoutes, (route) => getSearchKey(route.code));
  const matches = findMatches(inputKey, routesByKey);
  if (matches.length > 0) return { kind: 'matches', routes: matches };

  const message = getRouteCodeError(inputKey);
  if (message !== null) return { kind: 'invalid', message };
  const alternatives = rankRouteAlternatives(inputKey, routesByKey);
  return { kind: 'no-match', code: inputKey, alternatives };
}
