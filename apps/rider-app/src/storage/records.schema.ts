import { DEFAULT_SETTINGS, SPEECH_RATE_RANGE, TEXT_SCALE_RANGE } from '@buscue/core';
import * as z from 'zod/mini';

const dateTimeSchema = z.iso.datetime();
const stringListSchema = z.array(z.string());
const numberListSchema = z.array(z.number());
const freshnessSchema = z.enum(['realtime', 'scheduled']);

function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.number().check(z.gte(min), z.lte(max));
}

/** An unreadable setting takes its default, and the others are kept. */
export const settingsSchema = z.object({
  speechRate: z.catch(createRangeSchema(SPEECH_RATE_RANGE), DEFAULT_SETTINGS.speechRate),
  voiceOn: z.catch(z.boolean(), DEFAULT_SETTINGS.voiceOn),
  hapticsOn: z.catch(z.boolean(), DEFAULT_SETTINGS.hapticsOn),
  textScale: z.catch(createRangeSchema(TEXT_SCALE_RANGE), DEFAULT_SETTINGS.textScale),
  thresholdsMin: z.catch(z.array(z.int().check(z.positive())), DEFAULT_SETTINGS.thresholdsMin),
  currentStopOverrideId: z.catch(z.nullable(z.string()), DEFAULT_SETTINGS.currentStopOverrideId),
  openCameraOnArrival: z.catch(z.boolean(), DEFAULT_SETTINGS.openCameraOnArrival),
  hasCompletedOnboarding: z.catch(z.boolean(), DEFAULT_SETTINGS.hasCompletedOnboarding),
});

const stopSchema = z.object({
  id: z.string(),
  name: z.string(),
  direction: z.nullable(z.string()),
  lat: z.number(),
  lon: z.number(),
  distanceM: z.nullable(z.number()),
});

export const currentStopSchema = z.object({
  stop: stopSchema,
  overrideProgress: z.nullable(
    z.object({ initialDistanceM: z.nullable(z.number()), hasBeenNear: z.boolean() }),
  ),
});

export const favouriteSchema = z.object({
  id: z.string(),
  stopId: z.string(),
  stopName: z.string(),
  routeCode: z.string(),
  createdAt: dateTimeSchema,
  stop: stopSchema,
});

export const stopNoteSchema = z.object({ stopId: z.string(), text: z.string() });

export const recognitionSchema = z.object({
  id: z.string(),
  watchId: z.nullable(z.string()),
  detectedCode: z.nullable(z.string()),
  confidence: z.number(),
  matched: z.boolean(),
  at: dateTimeSchema,
});

export const watchSchema = z.object({
  id: z.string(),
  routeCode: z.string(),
  routeId: z.string(),
  stopId: z.string(),
  state: z.enum(['waiting', 'near', 'arriving', 'confirmed']),
  announced: numberListSchema,
  createdAt: dateTimeSchema,
  stop: stopSchema,
  destination: z.string(),
  excludedDestinations: stringListSchema,
  trip: z.nullable(
    z.object({
      tripKey: z.string(),
      expectedAt: dateTimeSchema,
      freshness: freshnessSchema,
      announcedExpectedAt: dateTimeSchema,
      isTrackingLossAnnounced: z.boolean(),
      isReminderDue: z.boolean(),
    }),
  ),
  previousTrips: z.array(z.object({ tripKey: z.string(), announced: numberListSchema })),
  skippedTripKeys: stringListSchema,
  announcedAlertIds: stringListSchema,
  feedStatus: z.enum(['pending', 'available', 'unavailable']),
  confirmedAt: z.nullable(dateTimeSchema),
  hasVisitedStop: z.boolean(),
});

export const routeListSchema = z.array(
  z.object({ id: z.string(), code: z.string(), destination: z.string(), stopId: z.string() }),
);

export const stopArrivalsSchema = z.object({
  arrivals: z.array(
    z.object({
      routeId: z.string(),
      routeCode: z.string(),
      stopId: z.string(),
      tripId: z.string(),
      tripKey: z.string(),
      destination: z.string(),
      expectedAt: dateTimeSchema,
      minutes: z.number(),
      stopsAway: z.nullable(z.number()),
      freshness: freshnessSchema,
      headwayMin: z.nullable(z.number()),
      fetchedAt: dateTimeSchema,
    }),
  ),
  alerts: z.array(
    z.object({
      id: z.string(),
      summary: z.string(),
      description: z.string(),
      routeIds: stringListSchema,
    }),
  ),
});
