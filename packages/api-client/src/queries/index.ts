export * from './arrivals-feed';
export * from './feed-queries';
export * from './feed.hooks';
export { createFeedQueryClient, getErrorKind } from './query-client';
