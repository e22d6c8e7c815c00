import { createOneBusAwaySource } from '@buscue/api-client';
import { ServiceError, type ArrivalSource } from '@buscue/types';

import { parseArguments, USAGE, UsageError, type FeedQuery } from './arguments';
import { formatReport, type FeedReport } from './report';

export interface CommandResult {
  stdout: string;
  stderr: string;
  exitCode: 0 | 1;
}

async function fetchReport(source: ArrivalSource, query: FeedQuery): Promise<FeedReport> {
  switch (query.kind) {
    case 'arrivals':
      return source.getArrivals(query.stopId);
    case 'routes':
      return { routes: await source.getRoutesAtStop(query.stopId) };
    case 'nearby':
      return { stops: await source.getNearbyStops(query.origin.lat, query.origin.lon) };
    case 'search':
      return { stops: await source.searchStops(query.text, { origin: query.origin }) };
  }
}

function describeFailure(error: unknown): string {
  if (error instanceof UsageError) return `${error.message}\n\n${USAGE}`;
  if (error instanceof ServiceError) return `Feed check failed (${error.kind}): ${error.message}\n`;
  throw error;
}

export async function runFeedCheck(args: readonly string[]): Promise<CommandResult> {
  if (args.includes('--help')) return { stdout: USAGE, stderr: '', exitCode: 0 };
  try {
    const { baseUrl, apiKey, query, isJson } = parseArguments(args);
    const report = await fetchReport(createOneBusAwaySource({ baseUrl, apiKey }), query);
    const stdout = isJson ? `${JSON.stringify(report, null, 2)}\n` : formatReport(report);
    return { stdout, stderr: '', exitCode: 0 };
  } catch (error) {
    return { stdout: '', stderr: describeFailure(error), exitCode: 1 };
  }
}
