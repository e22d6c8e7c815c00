import * as z from 'zod/mini';

/** Epoch milliseconds. Smaller values in a time field are sentinels, not times. */
export const MIN_TIMESTAMP_MS = 1e12;
export const MAX_TIMESTAMP_MS = 1e13;

/** Display text with single spaces. An absent or invalid value becomes `''`. */
const text = z.pipe(
  z.optional(z.unknown()),
  z.transform((value) => (typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : '')),
);
const id = z.string().check(z.minLength(1));
const timestamp = z.number().check(z.gte(MIN_TIMESTAMP_MS), z.lt(MAX_TIMESTAMP_MS));
const optionalNumber = z.nullish(z.number());
const optionalBoolean = z.nullish(z.boolean());

/** A detail whose invalid value must not discard the record that holds it. */
function ignoreInvalid<Schema extends z.ZodMiniType>(schema: Schema) {
  return z.catch(z.nullish(schema), null);
}

/** Rows are validated one by one with `parseRows`, so that a bad row does not discard the others. */
const rows = z.array(z.unknown());

export function parseRows<Row>(
  values: readonly unknown[] | null | undefined,
  schema: z.ZodMiniType<Row>,
): Row[] {
  return (values ?? []).flatMap((value) => {
    const result = z.safeParse(schema, value);
    return result.success ? [result.data] : [];
  });
}

const references = ignoreInvalid(
  z.object({ routes: ignoreInvalid(rows), situations: ignoreInvalid(rows) }),
);

/** Java servers before 2.7.2 answer `null` in place of an error envelope. */
export const envelopeSchema = z.nullable(z.looseObject({ code: z.number() }));

export const routeSchema = z.object({
  id,
  type: ignoreInvalid(z.number()),
  shortName: text,
  longName: text,
  description: text,
});

export const stopSchema = z.object({
  id,
  name: z.pipe(text, z.string().check(z.minLength(1))),
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
  direction: text,
  locationType: optionalNumber,
  routeIds: ignoreInvalid(z.array(z.string())),
});

export const arrivalRowSchema = z.object({
  routeId: id,
  tripId: id,
  routeShortName: text,
  routeLongName: text,
  tripHeadsign: text,
  status: text,
  serviceDate: optionalNumber,
  stopSequence: optionalNumber,
  totalStopsInTrip: optionalNumber,
  departureEnabled: optionalBoolean,
  scheduledArrivalTime: optionalNumber,
  scheduledDepartureTime: optionalNumber,
  predicted: optionalBoolean,
  predictedArrivalTime: optionalNumber,
  predictedDepartureTime: optionalNumber,
  numberOfStopsAway: ignoreInvalid(z.int()),
  frequency: z.nullish(
    z.object({ /** Seconds. */ headway: optionalNumber, exactTimes: optionalNumber }),
  ),
  tripStatus: ignoreInvalid(
    z.object({
      status: text,
      lastKnownLocation: ignoreInvalid(z.object({ lat: z.number(), lon: z.number() })),
    }),
  ),
  situationIds: ignoreInvalid(z.array(z.string())),
});

const translatedText = ignoreInvalid(z.object({ value: text }));

export const situationSchema = z.object({
  id,
  summary: translatedText,
  description: translatedText,
  activeWindows: z.nullish(z.array(z.object({ from: optionalNumber, to: optionalNumber }))),
  allAffects: ignoreInvalid(z.array(z.object({ routeId: ignoreInvalid(z.string()) }))),
});

export const routeScheduleSchema = z.object({
  routeId: id,
  stopRouteDirectionSchedules: z.array(
    z.object({
      tripHeadsign: text,
      scheduleStopTimes: z.nullish(
        z.array(z.object({ departureTime: optionalNumber, departureEnabled: optionalBoolean })),
      ),
      scheduleFrequencies: z.nullish(
        z.array(z.object({ startTime: optionalNumber, endTime: optionalNumber })),
      ),
    }),
  ),
});

export const stopListResponseSchema = z.object({
  data: z.object({
    list: z.nullish(rows),
    limitExceeded: optionalBoolean,
    outOfRange: optionalBoolean,
    references,
  }),
});

export const stopResponseSchema = z.object({
  data: z.object({ entry: z.object({ id, routeIds: z.nullish(z.array(z.string())) }), references }),
});

export const scheduleResponseSchema = z.object({
  currentTime: timestamp,
  data: z.object({ entry: z.object({ stopRouteSchedules: rows }), references }),
});

export const arrivalsResponseSchema = z.object({
  currentTime: timestamp,
  data: z.object({
    entry: z.object({
      arrivalsAndDepartures: rows,
      situationIds: ignoreInvalid(z.array(z.string())),
    }),
    references,
  }),
});

export type FeedRoute = z.infer<typeof routeSchema>;
export type FeedStop = z.infer<typeof stopSchema>;
export type ArrivalRow = z.infer<typeof arrivalRowSchema>;
export type Situation = z.infer<typeof situationSchema>;
export type RouteSchedule = z.infer<typeof routeScheduleSchema>;
export type References = z.infer<typeof references>;
