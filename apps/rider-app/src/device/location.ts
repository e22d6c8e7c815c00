import type { CompassHeading, LocationFix } from '@buscue/types';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAvailability, LocationService, Unsubscribe } from './device.types';

const UNKNOWN_TRUE_HEADING = -1;
/** On expo-location's scale of 0 to 3. On iOS, 2 is an uncertainty of at most 35 degrees. */
const MIN_RELIABLE_COMPASS_ACCURACY = 2;

const WATCH_OPTIONS: Record<'nearby' | 'guidance', Location.LocationOptions> = {
  nearby: {
    accuracy: Location.Accuracy.High,
    timeInterval: 5000,
    // iOS ignores `timeInterval`. Android's distance filter would drop a more accurate fix.
    distanceInterval: Platform.OS === 'ios' ? 5 : 0,
  },
  guidance: {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
  },
};

/** For an unknown value, iOS reports a negative number and Android reports 0. */
export function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const { accuracy, heading, speed } = coords;
  const hasCourse = heading !== null && (Platform.OS === 'android' ? heading > 0 : heading >= 0);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : Infinity,
    courseDeg: hasCourse ? heading : null,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    timestampMs: timestamp,
  };
}

function toCompassHeading(heading: Location.LocationHeadingObject): CompassHeading {
  const hasTrueHeading = heading.trueHeading !== UNKNOWN_TRUE_HEADING;
  const headingDeg = hasTrueHeading ? heading.trueHeading : heading.magHeading;
  return {
    // Android's true heading is negative just west of north where the declination is negative.
    headingDeg: (headingDeg + 360) % 360,
    isReliable: hasTrueHeading && heading.accuracy >= MIN_RELIABLE_COMPASS_ACCURACY,
  };
}

/** Makes an asynchronous subscription cancellable before it resolves. */
function subscribeAsync<Value>(
  start: (
    onValue: (value: Value) => void,
    onError: () => void,
  ) => Promise<Location.LocationSubscription>,
  onValue: (value: Value) => void,
  onError?: () => void,
): Unsubscribe {
  let isActive = true;
  const reportValue = (value: Value) => {
    if (isActive) onValue(value);
  };
  const reportError = () => {
    if (isActive) onError?.();
  };
  const pendingSubscription = start(reportValue, reportError).catch(reportError);
  return () => {
    isActive = false;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

async function getAvailability(): Promise<LocationAvailability> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { ios, android } = await Location.getForegroundPermissionsAsync();
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

export const location: LocationService = {
  getAvailability,
  watchPosition(mode, onFix, onError) {
    // Android's settings dialog pauses the activity, and declining it fails a watch that GPS can serve.
    const options = { ...WATCH_OPTIONS[mode], mayShowUserSettingsDialog: false };
    return subscribeAsync<Location.LocationObject>(
      (onPosition, onFailure) => Location.watchPositionAsync(options, onPosition, onFailure),
      (position) => onFix(toLocationFix(position)),
      onError,
    );
  },
  watchHeading(onHeading) {
    return subscribeAsync<Location.LocationHeadingObject>(
      (onValue) => Location.watchHeadingAsync(onValue),
      (heading) => onHeading(toCompassHeading(heading)),
    );
  },
};
