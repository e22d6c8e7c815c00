export * from './recognition-report';
export * from './reduce-watch';
export * from './sightings';
export { describeWatchStatus } from './watch-text';
export { listWatchedArrivals } from './watch-trips';
export type { WatchEvent, WatchUpdate } from './watch.types';
