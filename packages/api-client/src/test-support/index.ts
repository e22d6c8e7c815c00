export * from './faults';
export * from './loopback-server';
