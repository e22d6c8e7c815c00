import type { Arrival, Route, ServiceAlert, Stop, StopArrivals } from '@buscue/types';

export type FeedReport = StopArrivals | { routes: Route[] } | { stops: Stop[] };

function joinFields(...fields: (string | null)[]): string {
  return fields.filter(Boolean).join(' | ');
}

function formatArrival(arrival: Arrival): string {
  const { routeCode, destination, minutes, headwayMin, stopsAway, freshness } = arrival;
  const time = headwayMin === null ? `${minutes} min` : `about every ${headwayMin} min`;
  const position = stopsAway === null ? null : `stops away: ${stopsAway}`;
  return joinFields(routeCode, destination, time, freshness, position);
}

function formatAlert({ summary, routeIds }: ServiceAlert): string {
  return joinFields(summary, routeIds.join(', ') || 'whole stop');
}

function formatRoute({ id, code, destination }: Route): string {
  return joinFields(id, code, destination);
}

function formatStop({ id, name, direction, distanceM }: Stop): string {
  return joinFields(id, name, direction, distanceM === null ? null : `${distanceM} m`);
}

/** Control characters are replaced, because a terminal would execute them. */
function formatSection(title: string, lines: string[]): string {
  const printableLines = lines.map((line) => `  ${line.replace(/\p{Cc}/gu, ' ')}\n`);
  return `${title}: ${lines.length}\n${printableLines.join('')}`;
}

export function formatReport(report: FeedReport): string {
  if ('stops' in report) return formatSection('Bus stops', report.stops.map(formatStop));
  if ('routes' in report) return formatSection('Bus routes', report.routes.map(formatRoute));
  return (
    formatSection('Arrivals', report.arrivals.map(formatArrival)) +
    formatSection('Active alerts', report.alerts.map(formatAlert))
  );
}
