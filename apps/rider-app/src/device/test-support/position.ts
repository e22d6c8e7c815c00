import type { LocationObject, LocationObjectCoords } from 'expo-location';

export function buildPosition(coords: Partial<LocationObjectCoords> = {}): LocationObject {
  return {
    timestamp: 1000,
    coords: {
      latitude: 47.6,
      longitude: -122.3,
      accuracy: 8,
      heading: 90,
      speed: 1.2,
      altitude: null,
      altitudeAccuracy: null,
      ...coords,
    },
  };
}
