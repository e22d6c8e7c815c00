export * from './arrival-text';
export * from './arrival-timing';
export * from './route-options';
