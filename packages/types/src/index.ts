export * from './location';
export * from './recognition';
export * from './rider';
export * from './service-error';
export * from './speech';
export * from './transit';
