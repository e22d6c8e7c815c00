import { parseArgs } from 'node:util';

import { baseUrlSchema } from '@buscue/api-client';
import type { Coordinates } from '@buscue/types';

export const USAGE = `Usage: npm run -s check:feed -- --url URL --key KEY QUERY [--json]

QUERY is one of:
  --stop ID                        arrivals and alerts at a stop
  --routes ID                      routes and destinations at a stop
  --lat N --lon N                  the 10 nearest bus stops within 500 m
  --search TEXT [--lat N --lon N]  stops by name or code
`;

export class UsageError extends Error {}

export type FeedQuery =
  | { kind: 'arrivals' | 'routes'; stopId: string }
  | { kind: 'nearby'; origin: Coordinates }
  | { kind: 'search'; text: string; origin: Coordinates | undefined };

export interface FeedCheckArguments {
  baseUrl: string;
  apiKey: string;
  query: FeedQuery;
  isJson: boolean;
}

const OPTIONS = {
  url: { type: 'string' },
  key: { type: 'string' },
  stop: { type: 'string' },
  routes: { type: 'string' },
  search: { type: 'string' },
  lat: { type: 'string' },
  lon: { type: 'string' },
  json: { type: 'boolean' },
} as const;

/** Rewrites `--lon -122.3` as `--lon=-122.3`, because parseArgs reads a leading dash as an option. */
function joinNegativeValues(args: readonly string[]): string[] {
  const joinedArgs: string[] = [];
  for (const argument of args) {
    const isNegativeValue = /^-[\d.]/.test(argument) && /^--\w+$/.test(joinedArgs.at(-1) ?? '');
    joinedArgs.push(isNegativeValue ? `${joinedArgs.pop()}=${argument}` : argument);
  }
  return joinedArgs;
}

function readOptions(args: readonly string[]) {
  try {
    return parseArgs({ args: joinNegativeValues(args), options: OPTIONS }).values;
  } catch (error) {
    throw new UsageError(error instanceof Error ? error.message : String(error));
  }
}

function parseDegrees(option: string, text: string | undefined, maxDegrees: number): number {
  const degrees = text?.trim() ? Number(text) : NaN;
  if (Math.abs(degrees) <= maxDegrees) return degrees;
  throw new UsageError(`${option} must be a number from -${maxDegrees} to ${maxDegrees}.`);
}

function parseQuery({ stop, routes, search, lat, lon }: ReturnType<typeof readOptions>): FeedQuery {
  const origin =
    lat === undefined && lon === undefined
      ? undefined
      : { lat: parseDegrees('--lat', lat, 90), lon: parseDegrees('--lon', lon, 180) };

  const queries: FeedQuery[] = [];
  if (stop) queries.push({ kind: 'arrivals', stopId: stop });
  if (routes) queries.push({ kind: 'routes', stopId: routes });
  if (search) queries.push({ kind: 'search', text: search, origin });
  else if (origin) queries.push({ kind: 'nearby', origin });

  const [query] = queries;
  if (query && queries.length === 1) return query;
  throw new UsageError('Give exactly one of --stop, --routes, --search, or --lat with --lon.');
}

/** Throws a `UsageError`. The URL must meet the same rules as the app's configuration. */
export function parseArguments(args: readonly string[]): FeedCheckArguments {
  const options = readOptions(args);
  const url = baseUrlSchema.safeParse(options.url);
  if (!url.success) throw new UsageError(`--url ${url.error.issues[0]?.message}.`);
  const apiKey = options.key?.trim();
  if (!apiKey) throw new UsageError('--key is required.');

  return { baseUrl: url.data, apiKey, query: parseQuery(options), isJson: options.json === true };
}
