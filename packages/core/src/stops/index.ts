export * from './abbreviations';
export * from './distance';
