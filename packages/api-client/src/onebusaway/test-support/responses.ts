type Fields = Record<string, unknown>;

const SERVER_TIME_MS = 1_800_000_000_000;
export const STOP_ID = 'metro_100';

/** Returns the server's time `minutes` from now. */
export function getServerTimeMs(minutes: number): number {
  return SERVER_TIME_MS + minutes * 60_000;
}

export function buildRoute(fields: Fields = {}) {
  return { id: 'metro_720', type: 3, shortName: '720', longName: '', description: '', ...fields };
}

export function buildEnvelope(data: Fields, references: Fields = {}) {
  return {
    code: 200,
    currentTime: SERVER_TIME_MS,
    data: { ...data, references: { routes: [buildRoute()], ...references } },
  };
}

export function buildScheduledTimes(minutes: number) {
  const timeMs = getServerTimeMs(minutes);
  return { scheduledArrivalTime: timeMs, scheduledDepartureTime: timeMs };
}

export function buildPredictedTimes(timeMs: number) {
  return { predictedArrivalTime: timeMs, predictedDepartureTime: timeMs };
}

/** A tracked bus, scheduled in 5 minutes and predicted in 6. */
export function buildArrivalRow(fields: Fields = {}) {
  return {
    routeId: 'metro_720',
    routeShortName: '720',
    tripId: 'trip_1',
    tripHeadsign: 'Harbour',
    serviceDate: 1_799_971_200_000,
    stopSequence: 4,
    totalStopsInTrip: 20,
    departureEnabled: true,
    predicted: true,
    numberOfStopsAway: 3,
    ...buildScheduledTimes(5),
    ...buildPredictedTimes(getServerTimeMs(6)),
    ...fields,
  };
}

export function buildArrivalsResponse(
  rows: unknown[],
  references: Fields = {},
  situationIds: string[] = [],
) {
  return buildEnvelope({ entry: { arrivalsAndDepartures: rows, situationIds } }, references);
}

export function buildStopRow(fields: Fields = {}) {
  return {
    id: STOP_ID,
    name: 'Elm St & 3rd Ave',
    lat: 10,
    lon: 20,
    direction: 'N',
    routeIds: ['metro_720'],
    ...fields,
  };
}

export function buildStopListResponse(rows: unknown[], flags: Fields = {}, references?: Fields) {
  return buildEnvelope({ list: rows, ...flags }, references);
}

export function buildStopResponse(routes: { id: string }[] = [buildRoute()]) {
  const entry = buildStopRow({ routeIds: routes.map((route) => route.id) });
  return buildEnvelope({ entry }, { routes });
}

export function buildDirection(fields: Fields = {}) {
  const scheduleStopTimes = [{ departureTime: getServerTimeMs(10), departureEnabled: true }];
  return { tripHeadsign: 'Harbour', scheduleStopTimes, scheduleFrequencies: [], ...fields };
}

export function buildScheduleResponse(directions: unknown[]) {
  const stopRouteSchedules = [{ routeId: 'metro_720', stopRouteDirectionSchedules: directions }];
  return buildEnvelope({ entry: { stopRouteSchedules } });
}
