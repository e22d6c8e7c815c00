export * from './abbreviations';
export * from './distance';
export * from './location-fix';
export * from './spoken-name';
export * from './stop-format';
export * from './stop-override';
