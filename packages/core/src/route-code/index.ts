export * from './route-code-key';
export { formatSpokenRouteCode } from './route-code-speech';
export * from './route-order';
export * from './route-search';
export * from './spoken-route-code';
