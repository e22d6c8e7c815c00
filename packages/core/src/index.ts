export * from './announcements';
export * from './arrivals';
export * from './camera';
export * from './guidance';
export * from './recognition';
export * from './route-code';
export * from './stops';
export * from './watch';
