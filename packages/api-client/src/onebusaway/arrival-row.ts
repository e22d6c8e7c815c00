import { MINUTE_MS } from '@buscue/core';
import type { Freshness } from '@buscue/types';

import { MAX_TIMESTAMP_MS, MIN_TIMESTAMP_MS, type ArrivalRow } from './onebusaway.schema';

export const DEPARTURE_GRACE_MS = MINUTE_MS;

/** A prediction further than this from the timetable is left over from another trip or day. */
const MAX_PREDICTION_DEVIATION_MS = 3 * 60 * MINUTE_MS;

/** The server also sends 0 stops away for an unknown position, so 0 is trusted only this close. */
const MAX_NEXT_STOP_MINUTES = 2;

/** Times are on the server's clock. */
export interface RowTiming {
  expectedAtMs: number;
  departureAtMs: number;
  freshness: Freshness;
}

type FeedTime = number | null | undefined;

function readTimestamp(time: FeedTime): number | null {
  return time && time >= MIN_TIMESTAMP_MS && time < MAX_TIMESTAMP_MS ? time : null;
}

function readPrediction(row: ArrivalRow, time: FeedTime, scheduledMs: number | null) {
  const predictedMs = row.predicted ? readTimestamp(time) : null;
  if (predictedMs === null || scheduledMs === null) return predictedMs;
  return Math.abs(predictedMs - scheduledMs) > MAX_PREDICTION_DEVIATION_MS ? null : predictedMs;
}

/** At its first stop a bus can arrive a whole layover before it departs. */
function isFirstStop(row: ArrivalRow): boolean {
  return row.stopSequence === 0;
}

function getRawPrediction(row: ArrivalRow): number {
  const { predictedArrivalTime: arrival, predictedDepartureTime: departure } = row;
  return (isFirstStop(row) ? departure || arrival : arrival || departure) ?? 0;
}

/** Returns null when the row has no usable time. */
export function getRowTiming(row: ArrivalRow): RowTiming | null {
  const scheduledDepartureMs =
    readTimestamp(row.scheduledDepartureTime) ?? readTimestamp(row.scheduledArrivalTime);
  const scheduledArrivalMs = readTimestamp(row.scheduledArrivalTime) ?? scheduledDepartureMs;
  const predictedDepartureMs = readPrediction(
    row,
    row.predictedDepartureTime,
    scheduledDepartureMs,
  );
  const predictedMs = isFirstStop(row)
    ? predictedDepartureMs
    : readPrediction(row, row.predictedArrivalTime, scheduledArrivalMs);

  if (predictedMs !== null) {
    const departureAtMs = Math.max(predictedMs, predictedDepartureMs ?? 0);
    return { expectedAtMs: predictedMs, departureAtMs, freshness: 'realtime' };
  }
  const scheduledMs = isFirstStop(row) ? scheduledDepartureMs : scheduledArrivalMs;
  if (scheduledMs === null) return null;
  const departureAtMs = Math.max(scheduledMs, scheduledDepartureMs ?? 0);
  return { expectedAtMs: scheduledMs, departureAtMs, freshness: 'scheduled' };
}

function isCanceled(row: ArrivalRow): boolean {
  return [row.status, row.tripStatus?.status].some((status) => /^cancell?ed$/i.test(status ?? ''));
}

/** Java servers predict -1 plus the dwell time at a stop that the bus skips. */
function isStopSkipped(row: ArrivalRow): boolean {
  const prediction = getRawPrediction(row);
  return row.predicted === true && prediction !== 0 && prediction < MIN_TIMESTAMP_MS;
}

function isLastStop(row: ArrivalRow): boolean {
  return row.departureEnabled === false || row.stopSequence === (row.totalStopsInTrip ?? 0) - 1;
}

export function isBoardable(row: ArrivalRow): boolean {
  return !isCanceled(row) && !isStopSkipped(row) && !isLastStop(row);
}

export function hasDeparted(row: ArrivalRow, timing: RowTiming, serverTimeMs: number): boolean {
  // A tracked bus loses its predicted time once it has passed.
  const isTracked =
    timing.freshness === 'realtime' || (row.predicted === true && getRawPrediction(row) === 0);
  if (isTracked && (row.numberOfStopsAway ?? 0) < 0) return true;
  return timing.departureAtMs < serverTimeMs - DEPARTURE_GRACE_MS;
}

export function getStopsAway(row: ArrivalRow, timing: RowTiming, minutes: number): number | null {
  if (timing.freshness !== 'realtime') return null;
  if (row.numberOfStopsAway === 0 && minutes > MAX_NEXT_STOP_MINUTES) return null;
  return row.numberOfStopsAway ?? null;
}

export function getHeadwayMin({ frequency }: ArrivalRow, timing: RowTiming): number | null {
  if (!frequency?.headway || frequency.headway < 0) return null;
  if (timing.freshness === 'realtime' || frequency.exactTimes === 1) return null;
  return Math.max(1, Math.round(frequency.headway / 60));
}

/** Among rows for one visit, the highest rank wins: a vehicle position first, then a prediction. */
export function getDuplicateRank(row: ArrivalRow, timing: RowTiming): number {
  const location = row.tripStatus?.lastKnownLocation;
  const hasPosition = Boolean(location?.lat || location?.lon);
  return (hasPosition ? 2 : 0) + (timing.freshness === 'realtime' ? 1 : 0);
}
